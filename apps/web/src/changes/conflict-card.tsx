import type { Edit, HistoryEntry } from '@shellhaul/sync/replica-store';
import type { ReactNode } from 'react';
import type { Action } from '../ui/action';
import { listDifferences } from '@shellhaul/sync/record-words';
import { useAtomValue } from 'jotai';
import { useSession } from '../session/context';
import { Button } from '../ui/button';
import { RecordCard } from './record-card';

export function ConflictCard({ losing }: { losing: HistoryEntry }): ReactNode {
  const { replica } = useSession();
  useAtomValue(replica.revision);
  const current = replica.get(losing.type, losing.id, losing.workspaceId);
  const inUse = current?.data ?? null;
  return (
    <RecordCard record={current ?? losing} detail="Two devices changed it. The later one won.">
      <div className="grid gap-2 sm:grid-cols-2">
        <Side
          title="In use now"
          data={inUse}
          against={losing.data}
          onUse={() => replica.settle([losing], 'current')}
        />
        <Side
          title="The other change"
          data={losing.data}
          against={inUse}
          onUse={() => replica.settle([losing], 'losing')}
        />
      </div>
    </RecordCard>
  );
}

interface SideProps {
  title: string;
  data: Edit['data'];
  against: Edit['data'];
  onUse: Action;
}

function Side({ title, data, against, onUse }: SideProps): ReactNode {
  const { replica } = useSession();
  const differences = listDifferences(data, against, id =>
    replica.get('host', id)?.data.label
    ?? replica.get('hostTemplate', id)?.data.name
    ?? replica.get('publishedKey', id)?.data.label
    ?? 'One that is not known here');
  return (
    <div
      role="group"
      aria-label={title}
      className="flex min-w-0 flex-col gap-2 rounded-lg bg-page p-3"
    >
      <h3 className="font-medium">{title}</h3>
      {!data && <p className="text-danger">Deleted</p>}
      {data && differences.map(({ name, left }) => (
        <div key={name}>
          <p className="text-xs text-faint">{name}</p>
          <p className="whitespace-pre-wrap break-words font-mono text-detail">{left}</p>
        </div>
      ))}
      <Button className="mt-auto" onPress={onUse}>Use this one</Button>
    </div>
  );
}
