import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { CircleAlert, Info, TriangleAlert } from 'lucide-react';

const TONES = {
  accent: { Icon: Info, colors: 'bg-tint text-accent' },
  warn: { Icon: TriangleAlert, colors: 'bg-warn-tint text-warn' },
  danger: { Icon: CircleAlert, colors: 'bg-danger-tint text-danger' },
};

interface NoticeProps {
  tone?: keyof typeof TONES;
  message: string;
  /** A button. */
  children?: ReactNode;
}

/** A message that stays on the page for as long as it holds. */
export function Notice({ tone = 'accent', message, children }: NoticeProps): ReactNode {
  const { Icon, colors } = TONES[tone];
  return (
    <div
      role={tone === 'accent' ? 'status' : 'alert'}
      className={clsx('flex flex-wrap items-center gap-x-2.5 rounded-xl p-1.5 pl-3', colors)}
    >
      <Icon size={16} className="shrink-0" />
      <p className="min-w-40 flex-1 whitespace-pre-line break-words py-1 text-detail text-ink">
        {message}
      </p>
      <div className="ml-auto empty:hidden">{children}</div>
    </div>
  );
}
