import type { Variable } from '@shellhaul/model/records';
import type { VariableForm } from '@shellhaul/model/variable-form';
import type { ReactNode } from 'react';
import type { EditorProps } from '../records/record-panel';
import { parseOrFail } from '@shellhaul/model/parse';
import { variableEdits, variableFormSchema, variableToForm } from '@shellhaul/model/variable-form';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useHostChoices } from '../hosts/use-hosts';
import { EditorForm } from '../records/editor-form';
import { useSave } from '../records/use-save';
import { useRecords } from '../session/context';
import { checkedBy, useAppForm } from '../ui/form';

const VALUE_HINT = 'It goes in as it is, unquoted. Variables sync, so keep secrets out.';

export function VariableEditor({ record, original }: EditorProps<Variable>): ReactNode {
  const scopes = [{ value: '', label: 'All hosts' }, ...useHostChoices()];
  const save = useSave();

  const stored = variableToForm((record ?? original)?.data ?? {});
  const schema = variableFormSchema(useRecords('variable'), record?.id);
  const form = useAppForm({ ...checkedBy(schema), defaultValues: stored, onSubmit: submit });

  function submit({ value }: { value: VariableForm }): Promise<void> {
    return save(...variableEdits(parseOrFail(schema, value), PERSONAL_WORKSPACE, record?.id));
  }

  return (
    <EditorForm form={form} stored={stored}>
      <form.AppField name="name">
        {field => <field.Text isCode label="Name" placeholder="LINES" />}
      </form.AppField>
      <form.AppField name="value">
        {field => <field.Text isCode rows={4} label="Value" hint={VALUE_HINT} />}
      </form.AppField>
      <form.AppField name="hostId">
        {field => (
          <field.Picker
            label="For"
            hint="A host’s own value beats the one for all hosts."
            missingLabel="A deleted host"
            choices={scopes}
          />
        )}
      </form.AppField>
    </EditorForm>
  );
}
