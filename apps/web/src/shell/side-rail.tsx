import type { RecordType } from '@shellhaul/model/records';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatCount } from '@shellhaul/model/wording';
import { Link } from '@tanstack/react-router';
import { clsx } from 'clsx';
import { useSyncStatus } from '../changes/sync-status';
import { RECORD_ICONS } from '../records/icons';
import { useRecords } from '../session/context';
import { Account } from './account';

export function SideRail(): ReactNode {
  const status = useSyncStatus();
  return (
    <nav className="-m-1 flex shrink-0 flex-col gap-0.5 overflow-y-auto p-1 xl:w-60">
      <p className="flex h-14 shrink-0 items-center gap-2.5 px-1.5 text-base font-semibold">
        <img src="/icon.svg" alt="" className="size-7" />
        <span className="max-xl:sr-only">Shellhaul</span>
      </p>
      <ShelfLink to="/" label="Hosts" type="host" />
      <ShelfLink to="/commands" label="Commands" type="savedCommand" />
      <ShelfLink to="/variables" label="Variables" type="variable" />
      <ShelfLink to="/templates" label="Templates" type="hostTemplate" />
      <ShelfLink to="/keys" label="Public keys" type="publishedKey" />
      <RailLink to="/preferences" label="Preferences" icon={RECORD_ICONS.preferences} />
      <div className="flex-1" />
      <RailLink to="/changes" label={status.label} icon={status.icon} iconColor={status.color} />
      <Account />
    </nav>
  );
}

interface RailLinkProps {
  to: string;
  label: string;
  icon: LucideIcon;
  iconColor?: string;
  count?: number;
}

function ShelfLink(props: Pick<RailLinkProps, 'to' | 'label'> & { type: RecordType }): ReactNode {
  const { type, ...link } = props;
  return <RailLink {...link} icon={RECORD_ICONS[type]} count={useRecords(type).length} />;
}

function RailLink({ to, label, icon: Icon, iconColor, count = 0 }: RailLinkProps): ReactNode {
  return (
    <Link
      to={to}
      title={label}
      className={clsx(
        'flex h-9 shrink-0 items-center gap-2.5 rounded-lg px-3 font-medium text-soft',
        'hover:bg-ink/5 aria-[current=page]:bg-tint aria-[current=page]:text-accent',
      )}
    >
      <Icon size={16} className={clsx('shrink-0', iconColor)} />
      <span className="flex-1 truncate max-xl:sr-only">{label}</span>
      {count > 0 && (
        <span className="text-xs font-normal max-xl:hidden">{formatCount(count)}</span>
      )}
    </Link>
  );
}
