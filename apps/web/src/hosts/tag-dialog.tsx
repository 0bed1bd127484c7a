import type { Host } from '@shellhaul/model/records';
import type { Edit } from '@shellhaul/sync/replica-store';
import type { ReactNode, SyntheticEvent } from 'react';
import { describeError } from '@shellhaul/model/failure';
import { tagsFromText } from '@shellhaul/model/host-form';
import { countOf, listNames } from '@shellhaul/model/wording';
import { tagAdditions, tagRemovals } from '@shellhaul/sync/host-edits';
import { useState } from 'react';
import { useSession } from '../session/context';
import { useWrite } from '../session/undoable-writes';
import { Button } from '../ui/button';
import { Dialog, useShowDialog } from '../ui/dialog';
import { TextField } from '../ui/fields';

export function useTagHosts(): (hosts: Host[]) => Promise<void> {
  const show = useShowDialog();
  return hosts => show<void>(close => <TagDialog hosts={hosts} onClose={close} />);
}

function TagDialog({ hosts, onClose }: { hosts: Host[]; onClose: () => void }): ReactNode {
  const { replica } = useSession();
  const write = useWrite();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const typed = tagsFromText(text);
  const amount = countOf(hosts.length, 'host');

  function retag(edits: Edit[], announcement: string): void {
    write(edits, announcement).then(onClose, failure => setError(describeError(failure)));
  }

  function add(event: SyntheticEvent): void {
    event.preventDefault();
    retag(tagAdditions(replica, hosts, typed), `Tagged ${amount}`);
  }

  function remove(): void {
    retag(tagRemovals(replica, hosts, typed), `Untagged ${amount}`);
  }

  const names = listNames(hosts.map(host => host.data.label));
  return (
    <Dialog title={`Tag ${amount}`} message={names} onCancel={onClose}>
      <form onSubmit={add}>
        <TextField
          label="Tags"
          placeholder="production, web"
          value={text}
          error={error}
          onChange={setText}
        />
        <div className="mt-5 flex justify-end gap-2">
          <Button variant="plain" onPress={onClose}>Cancel</Button>
          <Button disabled={typed.length === 0} onPress={remove}>Remove</Button>
          <Button disabled={typed.length === 0} variant="primary" type="submit">Add</Button>
        </div>
      </form>
    </Dialog>
  );
}
