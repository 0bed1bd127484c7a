import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export interface ItemCardProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ItemCard(props: ItemCardProps): ReactNode {
  const { icon: Icon, title, detail, actions, children } = props;
  return (
    <div className="space-y-3 rounded-xl border p-3">
      <div className="flex flex-wrap items-center gap-2">
        <span className="mr-1 rounded-lg bg-tint p-2.5 text-accent"><Icon size={16} /></span>
        <div className="min-w-40 flex-1 break-words">
          <p className="font-medium">{title}</p>
          <p className="text-detail text-soft">{detail}</p>
        </div>
        {actions}
      </div>
      {children}
    </div>
  );
}
