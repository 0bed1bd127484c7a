import type { HostChoice } from '@shellhaul/model/ssh-config/choice';
import type { ImportPlan } from '@shellhaul/model/ssh-config/plan-import';
import type { ReactNode } from 'react';
import { addressOf } from '@shellhaul/model/host-list';
import { choicesOf, toggled } from '@shellhaul/model/ssh-config/choice';
import { clsx } from 'clsx';
import { FileInput } from 'lucide-react';
import { Badge } from '../ui/badge';
import { EmptyState } from '../ui/empty-state';
import { Section } from '../ui/page';

const INTRODUCTION = 'Paste or pick your ~/.ssh/config to see its hosts here. Nothing in it is '
  + 'run, and no key is read.';
/** The browser lays out only the rows in view. */
const ROW = '[contain-intrinsic-size:auto_3.5rem] [content-visibility:auto]';

interface ImportPreviewProps {
  plan: ImportPlan;
  leftOutIds: ReadonlySet<string>;
  onLeaveOut: (ids: ReadonlySet<string>) => void;
}

export function ImportPreview({ plan, leftOutIds, onLeaveOut }: ImportPreviewProps): ReactNode {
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
      {skipped.length > 0 && (
        <Section title="Skipped">
          <ul className="divide-y rounded-xl border">
            {skipped.map(({ line, subject, reason }) => (
              <li key={`${line} ${subject}`} className={clsx(ROW, 'px-3 py-2 text-detail')}>
                <p className="float-right pl-3 text-faint">Line {line}</p>
                <p className="font-mono text-warn">{subject}</p>
                <p className="text-soft">{reason}</p>
              </li>
            ))}
          </ul>
        </Section>
      )}
      {hosts.length > 0 && (
        <Section title="Hosts">
          <ul className="divide-y rounded-xl border">
            {choicesOf(plan, leftOutIds).map(choice => (
              <li key={choice.key} className={ROW}>
                <HostRow
                  choice={choice}
                  onToggle={() => onLeaveOut(toggled(leftOutIds, choice.host.id))}
                />
              </li>
            ))}
          </ul>
        </Section>
      )}
    </section>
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
