import type { HostData } from '@shellhaul/model/host';
import type { HostForm } from '@shellhaul/model/host-form';
import type { ReactNode } from 'react';
import { fieldsFromAddress, hostFormSchema, hostToForm } from '@shellhaul/model/host-form';
import { keepUntouched } from '@shellhaul/model/merge-form';
import { parseOrFail } from '@shellhaul/model/parse';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useAppForm, useChecking, useFormGuard } from '../../ui/form';
import { goBack } from '../../ui/leaving';
import { Notice } from '../../ui/notice';
import { PillSwitch } from '../../ui/pill-switch';
import { ScrollScreen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { KeyField, PasswordNote } from './login-fields';
import { hostChoice, useSortedHosts } from './use-hosts';

const AUTH_METHODS = [{ value: 'key', label: 'Key' }, { value: 'password', label: 'Password' }];
const NO_JUMP_HOST = { value: '', label: 'None', detail: 'Connect directly' };

interface HostEditorProps {
  /** Absent for a new host. */
  id?: string;
  initial: Partial<HostData>;
  templateNotes?: string;
}

export function HostEditor({ id, initial, templateNotes }: HostEditorProps): ReactNode {
  const { library } = useWorkbench();
  const hosts = useSortedHosts();
  const toast = useToast();
  const [opened] = useState(() => hostToForm(initial));
  const schema = hostFormSchema(hosts, id);
  const form = useAppForm({ ...useChecking(schema), defaultValues: opened, onSubmit: save });
  const leave = useFormGuard(form);
  const usesKey = useStore(form.store, state => state.values.authMethod === 'key');
  const jumpHosts = [NO_JUMP_HOST, ...hosts.filter(host => host.id !== id).map(hostChoice)];

  async function save({ value }: { value: HostForm }): Promise<void> {
    const latest = id === undefined ? undefined : library.get('host', id);
    const merged = latest ? keepUntouched(opened, value, hostToForm(latest.data)) : value;
    await library.save('host', parseOrFail(schema, merged), { id });
    toast('Host saved');
    leave(id === undefined ? () => router.dismissTo('/') : goBack);
  }

  function fillFrom(address: string): void {
    for (const [name, value] of Object.entries(fieldsFromAddress(address, hosts))) {
      form.setFieldValue(name as keyof HostForm, value);
    }
  }

  function changeHostname(text: string): void {
    const pasted = text.length > form.getFieldValue('hostname').length + 1;
    form.setFieldValue('hostname', text);
    if (pasted) {
      fillFrom(text);
    }
  }

  function submit(): Promise<void> {
    fillFrom(form.getFieldValue('hostname'));
    return form.handleSubmit();
  }

  return (
    <ScrollScreen
      title={id === undefined ? 'New host' : 'Edit host'}
      footer={<Button label="Save" onPress={submit} />}
    >
      {Boolean(templateNotes) && <Notice title="From the template" message={templateNotes!} />}
      <Section padded title="Address">
        <form.AppField name="hostname">
          {field => (
            <field.Text
              label="Hostname"
              kind="code"
              placeholder="example.org"
              hint="Or paste a whole ssh command."
              onChangeText={changeHostname}
              onBlur={() => fillFrom(field.state.value)}
            />
          )}
        </form.AppField>
        <View className="flex-row gap-3">
          <View className="flex-[3]">
            <form.AppField name="username">
              {field => <field.Text label="Username" kind="code" />}
            </form.AppField>
          </View>
          <View className="flex-[2]">
            <form.AppField name="port">
              {field => <field.Text label="Port" kind="number" />}
            </form.AppField>
          </View>
        </View>
      </Section>
      <Section padded title="Log in with">
        <form.AppField name="authMethod">
          {field => (
            <PillSwitch
              label="Log in with"
              options={AUTH_METHODS}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="keyId">
          {field => usesKey
            ? <KeyField keyId={field.state.value} onChange={field.handleChange} />
            : <PasswordNote hostId={id} />}
        </form.AppField>
      </Section>
      <Section padded title="Optional">
        <form.AppField name="label">
          {field => <field.Text label="Label" placeholder="The hostname" autoCapitalize="none" />}
        </form.AppField>
        <form.AppField name="tags">
          {field => <field.Text label="Tags" placeholder="production, web" autoCapitalize="none" />}
        </form.AppField>
        <form.AppField name="jumpHostId">
          {field => <field.Choice label="Jump host" placeholder="Deleted" choices={jumpHosts} />}
        </form.AppField>
      </Section>
    </ScrollScreen>
  );
}
