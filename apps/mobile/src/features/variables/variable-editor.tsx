import type { Variable } from '@shellhaul/model/records';
import type { VariableForm } from '@shellhaul/model/variable-form';
import type { ReactNode } from 'react';
import { keepUntouched } from '@shellhaul/model/merge-form';
import { variableEdits, variableFormSchema, variableToForm } from '@shellhaul/model/variable-form';
import { PERSONAL_WORKSPACE } from '@shellhaul/workbench/library/library';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useAppForm, useChecking, useFormGuard } from '../../ui/form';
import { GoneScreen } from '../../ui/gone-screen';
import { ScrollScreen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { hostChoice, useSortedHosts } from '../hosts/use-hosts';

const NO_SECRETS = 'Variables can sync, so keep secrets out. Give a secret in the Composer, for '
  + 'that once.';

export function NewVariableScreen(): ReactNode {
  return <VariableEditor />;
}

export function EditVariableScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { library } = useWorkbench();
  // As it was on opening, so that a change from another device cannot wipe the form.
  const [variable] = useState(() => library.get('variable', id));
  return variable ? <VariableEditor variable={variable} /> : <GoneScreen noun="variable" />;
}

function VariableEditor({ variable }: { variable?: Variable }): ReactNode {
  const { library } = useWorkbench();
  const hosts = useSortedHosts();
  const toast = useToast();
  const schema = variableFormSchema(useAtomValue(library.all('variable')), variable?.id);
  const [opened] = useState(() => variableToForm(variable?.data ?? {}));
  const form = useAppForm({ ...useChecking(schema), defaultValues: opened, onSubmit: save });
  const leave = useFormGuard(form);

  async function save({ value }: { value: VariableForm }): Promise<void> {
    const latest = variable && library.get('variable', variable.id);
    const merged = latest ? keepUntouched(opened, value, variableToForm(latest.data)) : value;
    await library.write(variableEdits(schema.parse(merged), PERSONAL_WORKSPACE, variable?.id));
    toast('Variable saved');
    leave();
  }

  return (
    <ScrollScreen
      title={variable ? 'Edit variable' : 'New variable'}
      footer={<Button label="Save" onPress={() => form.handleSubmit()} />}
    >
      <Section padded note={NO_SECRETS}>
        <form.AppField name="name">
          {field => (
            <field.Text label="Name" kind="code" autoCapitalize="characters" placeholder="LINES" />
          )}
        </form.AppField>
        <form.AppField name="value">
          {field => (
            <field.Text multiline label="Value" kind="code" hint="It goes in as it is, unquoted." />
          )}
        </form.AppField>
        <form.AppField name="hostId">
          {field => (
            <field.Choice
              label="For"
              hint="A host’s own value beats the one for all hosts."
              placeholder="A deleted host"
              choices={[{ value: '', label: 'All hosts' }, ...hosts.map(hostChoice)]}
            />
          )}
        </form.AppField>
      </Section>
    </ScrollScreen>
  );
}
