import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next step: a button or two. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <div className="m-auto flex w-full max-w-md flex-col items-center p-6 text-center">
      <span className="rounded-2xl bg-tint p-4 text-accent"><Icon size={28} /></span>
      <h2 className="mt-4 text-base font-semibold">{title}</h2>
      <p className="mt-1 max-w-full break-words text-soft">{message}</p>
      <div className="mt-5 flex flex-wrap justify-center gap-2 empty:hidden">{children}</div>
    </div>
  );
}
