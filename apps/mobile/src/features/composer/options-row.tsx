import type { RunOptions } from '@shellhaul/model/saved-command';
import type { ReactNode } from 'react';
import { optionsToForm, runOptionsFormSchema } from '@shellhaul/model/command-form';
import { describeOptions } from '@shellhaul/workbench/runner/run-options';
import { useAtomValue } from 'jotai';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { AnswerButtons } from '../../ui/dialogs/answer-buttons';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { RunOptionsFields } from '../commands/run-options-fields';

/** Sums up the draft's run options, and opens their form. */
export function OptionsRow(): ReactNode {
  const { composer: { drafts }, library } = useWorkbench();
  const { options } = useAtomValue(drafts.current);
  const { runTimeoutMinutes } = useAtomValue(library.preferences);
  const timeoutMinutes = options.timeoutMinutes ?? runTimeoutMinutes;
  const dialogs = useDialogs();

  async function edit(): Promise<void> {
    const edited = await dialogs.show<RunOptions>(
      close => <OptionsSheet initial={options} onClose={close} />,
      { closesOnBackdrop: false },
    );
    if (edited) {
      drafts.edit({ options: edited });
    }
  }

  return (
    <Row
      icon={SlidersHorizontal}
      title="Run options"
      subtitle={describeOptions({ ...options, timeoutMinutes })}
      lines={3}
      leadsOn
      onPress={edit}
    />
  );
}

interface OptionsSheetProps {
  initial: RunOptions;
  onClose: (options?: RunOptions) => void;
}

function OptionsSheet({ initial, onClose }: OptionsSheetProps): ReactNode {
  const [form, setForm] = useState(() => optionsToForm(initial));
  const { data: options } = runOptionsFormSchema.safeParse(form);
  const footer = (
    <AnswerButtons
      label="Done"
      disabled={!options}
      onPress={() => onClose(options)}
      onCancel={onClose}
    />
  );
  return (
    <Sheet title="Run options" message="For the Runner. The terminal ignores them." footer={footer}>
      <RunOptionsFields value={form} onChange={setForm} />
    </Sheet>
  );
}
