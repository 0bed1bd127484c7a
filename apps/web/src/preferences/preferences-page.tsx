import type { Preferences } from '@shellhaul/model/preferences';
import type { ReactNode } from 'react';
import { parseOrFail } from '@shellhaul/model/parse';
import { PREFERENCES_ID, preferencesSchema } from '@shellhaul/model/preferences';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useAtomValue } from 'jotai';
import { z } from 'zod';
import { useSession } from '../session/context';
import { useWrite } from '../session/undoable-writes';
import { Button } from '../ui/button';
import { checkedBy, useAppForm } from '../ui/form';
import { LiveForm } from '../ui/live-form';
import { Page, Section } from '../ui/page';
import { ShortcutList } from './shortcut-list';

type Fields = Omit<Preferences, 'runTimeoutMinutes'> & { runTimeoutMinutes: string };

const schema = z.custom<Fields>()
  .transform((form): unknown => ({ ...form, runTimeoutMinutes: Number(form.runTimeoutMinutes) }))
  .pipe(preferencesSchema);

const ADDRESS = { id: PREFERENCES_ID, workspaceId: PERSONAL_WORKSPACE };
const TIMEOUT_HINT = 'A run that lasts longer is stopped. A command can have a timeout of its own.';
const FILE_SORTS = [
  { value: 'name', label: 'Name' },
  { value: 'size', label: 'Size' },
  { value: 'time', label: 'Time modified' },
];

export function PreferencesPage(): ReactNode {
  return (
    <Page title="Preferences">
      <div className="relative overflow-auto">
        <div className="grid gap-12 p-6 lg:grid-cols-[26rem_24rem]">
          <PreferencesForm />
          <ShortcutList />
        </div>
      </div>
    </Page>
  );
}

function PreferencesForm(): ReactNode {
  const preferences = useAtomValue(useSession().replica.preferences);
  const write = useWrite();
  const stored = { ...preferences, runTimeoutMinutes: String(preferences.runTimeoutMinutes) };
  const form = useAppForm({ ...checkedBy(schema), defaultValues: stored, onSubmit: submit });

  async function submit({ value }: { value: Fields }): Promise<void> {
    const data = parseOrFail(schema, value);
    await write([{ type: 'preferences', ...ADDRESS, data }], 'Saved your preferences');
    form.setFieldValue('runTimeoutMinutes', String(data.runTimeoutMinutes));
  }

  return (
    <LiveForm form={form} stored={stored}>
      <div className="space-y-7">
        <Section title="Runner">
          <form.AppField name="runTimeoutMinutes">
            {field => <field.Text label="Run timeout in minutes" hint={TIMEOUT_HINT} />}
          </form.AppField>
        </Section>
        <Section title="Files">
          <form.AppField name="fileSort">
            {field => <field.Select label="Sort files by" choices={FILE_SORTS} />}
          </form.AppField>
          <form.AppField name="fileSortDescending">
            {field => <field.Switch label="Sort descending" />}
          </form.AppField>
          <form.AppField name="showHiddenFiles">
            {field => <field.Switch label="Show hidden files" />}
          </form.AppField>
          <form.AppField name="editorWrap">
            {field => <field.Switch label="Wrap lines in the editor" />}
          </form.AppField>
        </Section>
        <Button variant="primary" type="submit">Save</Button>
      </div>
    </LiveForm>
  );
}
