import type { LeftOut } from '@shellhaul/model/ssh-config/choice';
import type { ChangeEvent, ReactNode } from 'react';
import { Failure } from '@shellhaul/model/failure';
import { chosenHosts } from '@shellhaul/model/ssh-config/choice';
import { MAX_CONFIG_BYTES } from '@shellhaul/model/ssh-config/config';
import { planImport } from '@shellhaul/model/ssh-config/plan-import';
import { decodeTextFile } from '@shellhaul/model/text-file';
import { countOf } from '@shellhaul/model/wording';
import { importOf } from '@shellhaul/sync/host-edits';
import { useNavigate } from '@tanstack/react-router';
import { FolderOpen } from 'lucide-react';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useWrite } from '../session/changes';
import { useRecords } from '../session/context';
import { attempt } from '../ui/action';
import { Button } from '../ui/button';
import { useDiscardGuard } from '../ui/discard-guard';
import { TextField } from '../ui/fields';
import { Page } from '../ui/page';
import { ImportPreview } from './import-preview';

export function ImportPage(): ReactNode {
  const savedHosts = useRecords('host');
  const navigate = useNavigate();
  const write = useWrite();
  // Absent until something is typed or picked, so that an empty file gets its message.
  const [text, setText] = useState<string>();
  const [username, setUsername] = useState('');
  const [leftOut, setLeftOut] = useState<LeftOut>(() => new Set());
  // A long config is slow to plan, so the preview trails the typing.
  const plannedText = useDeferredValue(text);
  const plannedUsername = useDeferredValue(username);
  const plan = useMemo(() => {
    return planImport(plannedText ?? '', { savedHosts, defaultUsername: plannedUsername });
  }, [plannedText, savedHosts, plannedUsername]);
  const chosen = chosenHosts(plan, leftOut);
  const amount = countOf(chosen.length, 'host');
  const canImport = chosen.length > 0 && plannedText === text && plannedUsername === username;
  useDiscardGuard(Boolean(text));

  async function importChosen(): Promise<void> {
    await write(chosen.map(importOf), `Imported ${amount}`);
    await navigate({ to: '/', ignoreBlocker: true });
  }

  return (
    <Page title="Import an SSH config">
      <div className="grid min-h-0 flex-1 max-md:overflow-auto md:grid-cols-[2fr_3fr] md:divide-x">
        <div className="space-y-4 p-4 md:overflow-auto">
          <TextField
            isCode
            rows={18}
            label="SSH config"
            placeholder={'Host web-1\n  HostName web-1.example.org\n  User deploy'}
            hint="It is read in this browser. Only the hosts that you import are sent."
            error={plannedText === undefined ? undefined : plan.problem}
            value={text ?? ''}
            onChange={setText}
          />
          <ConfigPicker onRead={setText} />
          {plan.usesDefaultUsername && (
            <TextField
              isCode
              label="Username for hosts with no User"
              hint="ssh would take your username on this computer."
              value={username}
              onChange={setUsername}
            />
          )}
        </div>
        <ImportPreview plan={plan} leftOut={leftOut} onLeaveOut={setLeftOut} />
      </div>
      <div className="flex justify-end gap-2 border-t p-2.5">
        <Button variant="plain" onPress={() => navigate({ to: '/' })}>Cancel</Button>
        <Button variant="primary" disabled={!canImport} onPress={importChosen}>
          Import {amount}
        </Button>
      </div>
    </Page>
  );
}

function ConfigPicker({ onRead }: { onRead: (text: string) => void }): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  async function read({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    // Otherwise picking the same file again is not a change.
    target.value = '';
    if (file && file.size > MAX_CONFIG_BYTES) {
      const limit = countOf(MAX_CONFIG_BYTES, 'byte');
      throw new Failure('too-large', `${file.name} is too large. The limit is ${limit}.`);
    }
    if (file) {
      onRead(decodeTextFile(file.name, new Uint8Array(await file.arrayBuffer())));
    }
  }

  return (
    <div>
      <Button icon={FolderOpen} onPress={() => inputRef.current?.click()}>Pick a file</Button>
      <input ref={inputRef} hidden type="file" onChange={event => attempt(() => read(event))} />
    </div>
  );
}
