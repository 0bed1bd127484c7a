import type { PlannedHost } from '@shellhaul/model/ssh-config/host-planner';
import type { ImportAnswers, ImportPlan } from '@shellhaul/model/ssh-config/plan-import';
import type { ReactNode } from 'react';
import { MAX_CONFIG_BYTES } from '@shellhaul/model/ssh-config/config';
import { NO_ANSWERS, planImport } from '@shellhaul/model/ssh-config/plan-import';
import { countOf } from '@shellhaul/model/wording';
import { importOf } from '@shellhaul/sync/host-edits';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDiscardGuard } from '../../ui/leaving';
import { PasteOrPick } from '../../ui/paste-or-pick';
import { ScrollScreen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useToast } from '../../ui/toast';
import { ImportPreview } from './import-preview';

const NOTE = 'Nothing in it is run, and no key is read.';

export function ImportConfigScreen(): ReactNode {
  const { library, store } = useWorkbench();
  const toast = useToast();
  const [text, setText] = useState('');
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [plan, setPlan] = useState<ImportPlan>();
  const leave = useDiscardGuard(text !== '');

  function type(typed: string): void {
    setText(typed);
    setPlan(undefined);
  }

  function preview(config: string, given: ImportAnswers = answers): void {
    const savedHosts = store.get(library.all('host'));
    setText(config);
    setAnswers(given);
    setPlan(planImport(config, { ...given, savedHosts }));
  }

  async function importHosts(hosts: PlannedHost[]): Promise<void> {
    await library.write(hosts.map(importOf));
    toast(`${countOf(hosts.length, 'host')} imported`);
    leave();
  }

  if (plan && plan.problem === undefined) {
    return (
      <ImportPreview
        plan={plan}
        answers={answers}
        onAnswer={answer => preview(text, { ...answers, ...answer })}
        onEditText={() => setPlan(undefined)}
        onImport={importHosts}
      />
    );
  }
  return (
    <ScrollScreen
      title="Import an SSH config"
      footer={<Button label="Preview" onPress={() => preview(text)} />}
    >
      <Section padded note={NOTE}>
        <TextField
          multiline
          kind="code"
          label="SSH config"
          hint="Such as ~/.ssh/config from your computer."
          value={text}
          error={plan?.problem}
          onChangeText={type}
        />
        <PasteOrPick fileIcon={FileText} maxFileBytes={MAX_CONFIG_BYTES} onText={preview} />
      </Section>
    </ScrollScreen>
  );
}
