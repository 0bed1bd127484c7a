import type { HostChoice, LeftOut } from '@shellhaul/model/ssh-config/choice';
import type { PlannedHost } from '@shellhaul/model/ssh-config/host-planner';
import type { Skipped } from '@shellhaul/model/ssh-config/skipped-lines';
import type { ReactNode } from 'react';
import type { Group } from '../../ui/card-list';
import type { QuestionsProps } from './import-questions';
import { addressOf } from '@shellhaul/model/host-list';
import { choicesOf, chosenHosts, toggled } from '@shellhaul/model/ssh-config/choice';
import { countOf } from '@shellhaul/model/wording';
import { useState } from 'react';
import { Button, ButtonRow } from '../../ui/button';
import { GroupedList } from '../../ui/card-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ImportQuestions } from './import-questions';

type Line = HostChoice | Skipped;

const keyOf = (line: Line): string => 'host' in line ? line.key : `${line.line} ${line.subject}`;

interface ImportPreviewProps extends QuestionsProps {
  onEditText: () => void;
  onImport: (hosts: PlannedHost[]) => Promise<void>;
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { plan, onEditText, onImport, ...questions } = props;
  const hasQuestions = plan.usesDefaultUsername || plan.generalIncludes.length > 0;
  const [leftOut, setLeftOut] = useState<LeftOut>(() => new Set());
  const chosen = chosenHosts(plan, leftOut);
  const groups: Group<Line>[] = [
    { title: 'Skipped', items: plan.skipped },
    { title: 'Hosts', items: choicesOf(plan, leftOut) },
  ];

  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" label="Edit text" onPress={onEditText} />
      <Button
        grow
        label={`Import ${countOf(chosen.length, 'host')}`}
        disabled={chosen.length === 0}
        onPress={() => onImport(chosen)}
      />
    </ButtonRow>
  );
  return (
    <Screen title="Import an SSH config" footer={footer}>
      <GroupedList
        groups={groups}
        keyOf={keyOf}
        header={hasQuestions ? <ImportQuestions plan={plan} {...questions} /> : undefined}
        renderRow={line => 'host' in line
          ? <HostRow choice={line} onToggle={() => setLeftOut(toggled(leftOut, line.host))} />
          : <SkippedRow {...line} />}
      />
    </Screen>
  );
}

function HostRow({ choice, onToggle }: { choice: HostChoice; onToggle: () => void }): ReactNode {
  const { host: { data, jumpHostLabel, cautions }, isChosen, fixedBecause } = choice;
  const subtitle = (
    <>
      <Text mono variant="detail">{addressOf(data)}</Text>
      {jumpHostLabel !== undefined && <Text variant="detail">via {jumpHostLabel}</Text>}
      {cautions.length > 0 && <Text variant="detail" tone="warn">{cautions.join(' ')}</Text>}
      {fixedBecause !== undefined && <Text variant="detail" tone="accent">{fixedBecause}</Text>}
    </>
  );
  return (
    <Row
      title={data.label}
      subtitle={subtitle}
      checked={choice.host.isSaved ? undefined : isChosen}
      onPress={fixedBecause === undefined ? onToggle : undefined}
    />
  );
}

function SkippedRow({ line, subject, reason }: Skipped): ReactNode {
  return <Row mono="title" lines={0} title={subject} subtitle={`Line ${line}. ${reason}`} />;
}
