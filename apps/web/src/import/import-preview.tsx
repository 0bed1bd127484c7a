import type { HostChoice, LeftOut } from '@shellhaul/model/ssh-config/choice';
import type { ImportPlan } from '@shellhaul/model/ssh-config/plan-import';
import type { Skipped } from '@shellhaul/model/ssh-config/skipped-lines';
import type { ReactNode } from 'react';
import { addressOf } from '@shellhaul/model/host-list';
import { choicesOf, toggled } from '@shellhaul/model/ssh-config/choice';
import { FileInput } from 'lucide-react';
import { memo, useState } from 'react';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Section } from '../ui/page';

const INTRODUCTION = 'Paste or pick your ~/.ssh/config to see its hosts here. Nothing in it is '
  + 'run, and no key is read.';
const FIRST_ROWS = 100;

interface ImportPreviewProps {
  plan: ImportPlan;
  leftOut: LeftOut;
  onLeaveOut: (leftOut: LeftOut) => void;
}

export const ImportPreview = memo((props: ImportPreviewProps): ReactNode => {
  const { plan, leftOut, onLeaveOut } = props;
  const { hosts, skipped } = plan;
  if (hosts.length + skipped.length === 0) {
    return (
      <div className="flex">
        <EmptyState icon={FileInput} title="No hosts yet" message={INTRODUCTION} />
      </div>
    );
  }
  return (
    <section
      aria-label="Preview"
      tabIndex={0}
      className="min-w-0 space-y-6 break-words p-4 !-outline-offset-2 md:overflow-auto"
    >
      <List title="Skipped" items={skipped} keyOf={({ line, subject }) => `${line} ${subject}`}>
        {each => <SkippedRow {...each} />}
      </List>
      <List title="Hosts" items={choicesOf(plan, leftOut)} keyOf={choice => choice.key}>
        {each => <HostRow choice={each} onToggle={() => onLeaveOut(toggled(leftOut, each.host))} />}
      </List>
    </section>
  );
});

interface ListProps<Item> {
  title: string;
  items: Item[];
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactNode;
}

function List<Item>({ title, items, keyOf, children }: ListProps<Item>): ReactNode {
  const [limit, setLimit] = useState(FIRST_ROWS);
  return items.length > 0 && (
    <Section title={title}>
      <ul className="divide-y rounded-xl border">
        {items.slice(0, limit).map(item => <li key={keyOf(item)}>{children(item)}</li>)}
      </ul>
      {items.length > limit && <Button onPress={() => setLimit(limit * 2)}>Show more</Button>}
    </Section>
  );
}

function SkippedRow({ line, subject, reason }: Skipped): ReactNode {
  return (
    <div className="px-3 py-2 text-detail">
      <p className="float-right pl-3 text-faint">Line {line}</p>
      <p className="font-mono text-warn">{subject}</p>
      <p className="text-soft">{reason}</p>
    </div>
  );
}

function HostRow({ choice, onToggle }: { choice: HostChoice; onToggle: () => void }): ReactNode {
  const { host: { data, jumpHostLabel, cautions }, isChosen, fixedBecause } = choice;
  return (
    <label className="flex items-center gap-3 px-3 py-2">
      <input
        type="checkbox"
        className="size-4 shrink-0"
        checked={isChosen}
        disabled={fixedBecause !== undefined}
        onChange={onToggle}
      />
      <span className="min-w-0 flex-1 text-detail">
        <span className="block text-sm font-medium">{data.label}</span>
        <span className="font-mono text-soft">{addressOf(data)}</span>
        {jumpHostLabel !== undefined && <span className="text-faint"> via {jumpHostLabel}</span>}
        <span className="block text-warn">{cautions.join(' ')}</span>
      </span>
      {fixedBecause !== undefined && <Badge label={fixedBecause} />}
    </label>
  );
}
