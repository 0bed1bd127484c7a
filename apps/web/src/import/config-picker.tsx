import type { ChangeEvent, ReactNode } from 'react';
import { Failure } from '@shellhaul/model/failure';
import { MAX_CONFIG_BYTES } from '@shellhaul/model/ssh-config/config';
import { decodeTextFile } from '@shellhaul/model/text-file';
import { countOf } from '@shellhaul/model/wording';
import { FolderOpen } from 'lucide-react';
import { useRef } from 'react';
import { attempt } from '../ui/action';
import { Button } from '../ui/button';

export function ConfigPicker({ onRead }: { onRead: (text: string) => void }): ReactNode {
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
