import type { Host } from '@shellhaul/model/records';
import type { DraftVariable } from '@shellhaul/workbench/composer/draft-variables';
import type { ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import { placeholderOf } from '@shellhaul/model/placeholders';
import { listNames } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { AnswerButtons } from '../../ui/dialogs/answer-buttons';
import { Sheet } from '../../ui/dialogs/sheet';
import { PillSwitch } from '../../ui/pill-switch';
import { ToggleRow } from '../../ui/row';
import { TextField } from '../../ui/text-field';

type Keeping = 'once' | 'host' | 'global';

interface ValueSheetProps {
  variable: DraftVariable;
  onClose: () => void;
}

/** Gives one of the draft's variables a value: for this once, for its hosts, or for all. */
export function ValueSheet({ variable, onClose }: ValueSheetProps): ReactNode {
  const { drafts, hosts: chosenHosts, values } = useWorkbench().composer;
  const { name } = variable;
  const chosen = useAtomValue(chosenHosts);
  const findSaved = useAtomValue(values.findSaved);
  const lacking = chosen.filter(host => !findSaved(name, host.id));
  const hosts = lacking.length > 0 ? lacking : chosen;

  const once = drafts.get().oneTimeValues.find(each => each.name === name);
  const initial = once?.value ?? (variable.state === 'same' ? variable.value.text : '');
  const [text, setText] = useState(initial);
  const [isSecret, setIsSecret] = useState(once?.isSecret ?? false);
  const [keeping, setKeeping] = useState<Keeping>('once');
  const [error, setError] = useState<string>();

  async function closeAfter(change: () => unknown): Promise<void> {
    try {
      await change();
      onClose();
    } catch (failure) {
      setError(describeError(failure));
    }
  }

  const confirm = (): Promise<void> => closeAfter(() => keeping === 'once'
    ? values.giveOnce(name, text, { isSecret })
    : values.save(name, text, keeping === 'global' ? 'all' : hosts.map(host => host.id)));

  const footer = (
    <AnswerButtons
      label={keeping === 'once' ? 'Use once' : 'Save value'}
      onPress={confirm}
      onCancel={onClose}
    />
  );
  return (
    <Sheet title={`Value of ${name}`} footer={footer}>
      <TextField
        autoFocus
        label="Value"
        kind={isSecret ? 'secret' : 'code'}
        multiline={!isSecret && initial.includes('\n')}
        hint={hintFor(keeping, hosts)}
        error={error}
        value={text}
        onChangeText={setText}
      />
      {!isSecret && (
        <PillSwitch
          label="Keep the value for"
          options={keepingOptions(hosts)}
          value={keeping}
          onChange={setKeeping}
        />
      )}
      {keeping === 'once' && (
        <Card>
          <ToggleRow
            title="Secret"
            subtitle={`History and drafts keep only ${placeholderOf(name)}.`}
            value={isSecret}
            onChange={setIsSecret}
          />
        </Card>
      )}
      {variable.state === 'missing' && (
        <Button
          variant="plain"
          label="Not a variable: keep it as text"
          onPress={() => closeAfter(() => values.keepAsText(name))}
        />
      )}
      {once && (
        <Button
          variant="plain"
          label="Forget this value"
          onPress={() => closeAfter(() => values.forgetOnce(name))}
        />
      )}
    </Sheet>
  );
}

function keepingOptions(hosts: Host[]): { value: Keeping; label: string }[] {
  const label = hosts.length === 1 ? 'This host' : `${hosts.length} hosts`;
  return [
    { value: 'once', label: 'This once' },
    ...hosts.length > 0 ? [{ value: 'host', label } as const] : [],
    { value: 'global', label: 'All hosts' },
  ];
}

function hintFor(keeping: Keeping, hosts: Host[]): string {
  const names = listNames(hosts.map(host => host.data.label));
  const noSecrets = 'Saved values can sync, so keep secrets out.';
  return {
    once: `For ${names || 'this draft'}, until the command is sent.`,
    host: `Saved for ${names}. ${noSecrets}`,
    global: `Saved for every host that has no value of its own. ${noSecrets}`,
  }[keeping];
}
