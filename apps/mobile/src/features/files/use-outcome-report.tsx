import type { Outcome } from '@shellhaul/workbench/files/tally';
import type { ReactNode } from 'react';
import type { Action } from '../../ui/action';
import { countOf } from '@shellhaul/model/wording';
import { describeOutcome } from '@shellhaul/workbench/files/file-words';
import { showName } from '@shellhaul/workbench/files/remote-name';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast';

const MAX_REFUSALS_SHOWN = 20;

type Verb = 'deleted' | 'moved' | 'changed';
type Report = (
  verb: Verb,
  outcome: Outcome,
  next?: { label: string; onPress: Action },
) => Promise<void>;

/** Tells how an action on many entries ended: in a toast if all went well, or else in a sheet. */
export function useOutcomeReport(): Report {
  const dialogs = useDialogs();
  const toast = useToast();
  return async (verb, outcome, next) => {
    if (outcome.refused.length === 0 && !outcome.cutShortBy) {
      toast(`${countOf(outcome.done, 'item')} ${verb}`, { action: next });
    } else {
      await dialogs.show(close => <OutcomeSheet verb={verb} outcome={outcome} onClose={close} />);
    }
  };
}

function OutcomeSheet(props: { verb: Verb; outcome: Outcome; onClose: () => void }): ReactNode {
  const { verb, outcome, onClose } = props;
  const { refused, cutShortBy } = outcome;
  const refusal = `${countOf(refused.length, 'item')} could not be ${verb}`;
  const leftOut = refused.length - MAX_REFUSALS_SHOWN;

  return (
    <Sheet
      icon={TriangleAlert}
      tone="warn"
      title={cutShortBy ? 'Not finished' : refusal}
      message={describeOutcome(verb, outcome)}
      footer={<Button label="OK" onPress={onClose} />}
    >
      {refused.length > 0 && (
        <Section note={leftOut > 0 ? `And ${countOf(leftOut, 'other')}.` : undefined}>
          {refused.slice(0, MAX_REFUSALS_SHOWN).map(({ name, failure }) => (
            <Row key={name} title={showName(name)} subtitle={failure.message} lines={0} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
