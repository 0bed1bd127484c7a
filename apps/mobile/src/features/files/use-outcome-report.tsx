import type { Outcome } from '@shellhaul/workbench/files/tally';
import type { ReactNode } from 'react';
import type { Action } from '../../ui/action';
import { countOf } from '@shellhaul/model/wording';
import { showName } from '@shellhaul/workbench/files/remote-name';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast';

const MAX_REFUSALS_SHOWN = 20;

const CUT_SHORT = {
  'user': 'You stopped it before the rest.',
  'lost-connection': 'Then the connection was lost. Reconnect to see what is left.',
};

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
  const { verb, outcome: { done, refused, cutShortBy }, onClose } = props;
  const progress = done === 0
    ? `Nothing was ${verb}.`
    : `${countOf(done, 'item was', 'items were')} ${verb}.`;
  const refusal = `${countOf(refused.length, 'item')} could not be ${verb}`;
  const leftOut = refused.length - MAX_REFUSALS_SHOWN;

  return (
    <Sheet
      icon={TriangleAlert}
      tone="warn"
      title={cutShortBy ? 'Not finished' : refusal}
      message={cutShortBy ? `${progress} ${CUT_SHORT[cutShortBy]}` : progress}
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
