import type { HostData } from '@shellhaul/model/host';
import type { HostForm } from '@shellhaul/model/host-form';
import type { Host, HostTemplate } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { EditorProps } from '../records/record-panel';
import type { Choice } from '../ui/fields';
import { fieldsFromAddress, hostFormSchema, hostToForm, labelOfCopy } from '@shellhaul/model/host-form';
import { parseOrFail } from '@shellhaul/model/parse';
import { recordKey } from '@shellhaul/model/records';
import { recordName } from '@shellhaul/sync/record-words';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useStore } from '@tanstack/react-form';
import { v4 as randomId } from 'uuid';
import { EditorForm } from '../records/editor-form';
import { usePanel } from '../records/panel-request';
import { useSave } from '../records/use-save';
import { useRecords } from '../session/context';
import { checkedBy, useAppForm } from '../ui/form';
import { Notice } from '../ui/notice';
import { LoginFields } from './login-fields';
import { useHostChoices } from './use-hosts';

const AUTH_METHODS = [{ value: 'key', label: 'Key' }, { value: 'password', label: 'Password' }];
const NO_JUMP_HOST = { value: '', label: 'None', detail: 'Connect directly' };
const SECRETS_HINT = 'Passwords and private keys are given on the phone, and stay there.';

export function HostEditor({ record, original }: EditorProps<Host>): ReactNode {
  const hosts = useRecords('host');
  const startKey = usePanel().record;
  const template = useRecords('hostTemplate').find(each => recordKey(each) === startKey);
  const keys = useKeyChoices();
  const jumpHosts = [NO_JUMP_HOST, ...useHostChoices().filter(({ value }) => value !== record?.id)];
  const save = useSave();

  const stored = hostToForm(record?.data ?? startingData(original, template));
  const schema = hostFormSchema(hosts, record?.id);
  const form = useAppForm({ ...checkedBy(schema), defaultValues: stored, onSubmit: submit });
  const usesKey = useStore(form.store, state => state.values.authMethod === 'key');

  function submit({ value }: { value: HostForm }): Promise<void> {
    const { id = randomId(), workspaceId = PERSONAL_WORKSPACE } = record ?? {};
    return save({ type: 'host', id, workspaceId, data: parseOrFail(schema, value) });
  }

  function spreadAddress(): void {
    const fields = fieldsFromAddress(form.getFieldValue('hostname'), hosts);
    for (const [name, value] of Object.entries(fields)) {
      form.setFieldValue(name as keyof HostForm, value);
    }
  }

  return (
    <EditorForm form={form} stored={stored} onBeforeSubmit={spreadAddress}>
      {template?.data.notes ? <Notice message={template.data.notes} /> : null}
      <form.AppField name="hostname">
        {field => (
          <field.Text
            isCode
            label="Hostname"
            placeholder="example.org"
            hint="Or paste a whole ssh command."
            onPasted={spreadAddress}
            onBlur={spreadAddress}
          />
        )}
      </form.AppField>
      <LoginFields form={form} fields={{ username: 'username', port: 'port' }} />
      <form.AppField name="label">
        {field => <field.Text label="Label" placeholder="The hostname" />}
      </form.AppField>
      <form.AppField name="tags">
        {field => <field.Text label="Tags" placeholder="production, web" />}
      </form.AppField>
      <form.AppField name="jumpHostId">
        {field => <field.Picker label="Jump host" missingLabel="Deleted" choices={jumpHosts} />}
      </form.AppField>
      <form.AppField name="authMethod">
        {field => <field.Select label="Log in with" hint={SECRETS_HINT} choices={AUTH_METHODS} />}
      </form.AppField>
      <form.AppField name="keyId">
        {field => usesKey && (
          <field.Picker label="Key" missingLabel="One that is not published" choices={keys} />
        )}
      </form.AppField>
    </EditorForm>
  );
}

function startingData(original?: Host, template?: HostTemplate): Partial<HostData> {
  if (original) {
    return { ...original.data, label: labelOfCopy(original.data.label) };
  }
  return { ...template?.data, templateId: template?.id };
}

/** A published key has the id that its private half has on the phone. */
function useKeyChoices(): Choice[] {
  const published = useRecords('publishedKey')
    .filter(key => key.workspaceId === PERSONAL_WORKSPACE)
    .map(key => ({ value: key.id, label: recordName(key), detail: key.data.fingerprint }));
  return [{ value: '', label: 'Choose on the phone' }, ...published];
}
