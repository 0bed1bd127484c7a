import type { HostData } from '@shellhaul/model/host';
import type { ReactNode } from 'react';
import { labelOfCopy } from '@shellhaul/model/host-form';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { GoneScreen } from '../../ui/gone-screen';
import { HostEditor } from './host-editor';
import { useHost } from './use-hosts';

export function NewHostScreen(): ReactNode {
  const { copyOf, templateId } = useLocalSearchParams<{ copyOf?: string; templateId?: string }>();
  const { keys, library } = useWorkbench();
  const original = useHost(copyOf);
  const template = useAtomValue(library.all('hostTemplate')).find(each => each.id === templateId);
  const [firstKey] = useAtomValue(keys.all);

  if (original) {
    return <HostEditor initial={{ ...original.data, label: labelOfCopy(original.data.label) }} />;
  }
  const { port, username, tags, notes } = template?.data ?? {};
  const initial: Partial<HostData> = {
    port,
    username,
    tags,
    templateId: template?.id,
    authMethod: firstKey ? 'key' : 'password',
    keyId: firstKey?.id,
  };
  return <HostEditor initial={initial} templateNotes={notes} />;
}

export function EditHostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // As it was on opening, so that a change from another device cannot wipe the form.
  const [host] = useState(useHost(id));
  return host ? <HostEditor id={host.id} initial={host.data} /> : <GoneScreen noun="host" />;
}
