import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';

/** Returns the action that asks for a label and makes a key. */
export function useGenerateKey(onGenerated: (key: KeyRecord) => void): () => Promise<unknown> {
  const { keys, services } = useWorkbench();
  const dialogs = useDialogs();
  return () => dialogs.askText({
    title: 'Generate a key',
    message: 'A new Ed25519 key is made on this phone. Its private half never leaves it.',
    label: 'Label',
    initial: services.deviceName,
    confirmLabel: 'Generate',
    submit: async label => onGenerated(await keys.generate(label)),
  });
}
