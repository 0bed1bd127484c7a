import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export function Badge({ icon: Icon, label }: { icon?: LucideIcon; label: string }): ReactNode {
  return (
    <span className="inline-flex min-w-0 items-center gap-1 rounded-md bg-tint px-1.5 text-accent">
      {Icon && <Icon size={12} className="shrink-0" />}
      <span title={label} className="truncate text-xs font-medium leading-5">{label}</span>
    </span>
  );
}
