import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { decodeTextFile } from '@shellhaul/model/text-file';
import * as Clipboard from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useServices } from '../app-context';
import { Button, ButtonRow } from './button';

interface PasteOrPickProps {
  fileIcon: LucideIcon;
  maxFileBytes: number;
  decodeFile?: typeof decodeTextFile;
  onText: (text: string) => void;
}

/** The two ways to fill a field with a text that is too long to type. */
export function PasteOrPick(props: PasteOrPickProps): ReactNode {
  const { fileIcon, maxFileBytes, decodeFile = decodeTextFile, onText } = props;
  const { documents } = useServices();

  async function paste(): Promise<void> {
    onText(await Clipboard.getStringAsync());
  }

  async function pickFile(): Promise<void> {
    const picked = await documents.pick(maxFileBytes);
    if (picked) {
      onText(decodeFile(picked.name, picked.bytes));
    }
  }

  return (
    <ButtonRow>
      <Button grow variant="secondary" icon={ClipboardPaste} label="Paste" onPress={paste} />
      <Button grow variant="secondary" icon={fileIcon} label="Pick a file" onPress={pickFile} />
    </ButtonRow>
  );
}
