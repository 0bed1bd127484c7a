import type { Attachment } from '@shellhaul/workbench/assistant/question';
import type { ReactNode } from 'react';
import type { Choice } from '../../ui/dialogs/choice-sheet';
import { previewOf } from '@shellhaul/model/command-list';
import { Failure } from '@shellhaul/model/failure';
import * as Clipboard from 'expo-clipboard';
import { useAtomValue } from 'jotai';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useAssistant } from '../../app-context';
import { IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';

/** What the Composer has to offer. It is called only when the user taps Attach. */
export type ListContext = () => Choice<Attachment>[];

const CLIPBOARD: Choice<'clipboard'> = {
  value: 'clipboard',
  icon: ClipboardPaste,
  label: 'Text on the clipboard',
};

export function Attachments({ listContext }: { listContext: ListContext }): ReactNode {
  const assistant = useAssistant();
  const { attachments } = useAtomValue(assistant.question);
  const dialogs = useDialogs();

  async function attach(): Promise<void> {
    const chosen = await dialogs.choose<Attachment | 'clipboard'>({
      title: 'Attach context',
      message: 'A host’s open folder, and text selected in its terminal, are offered here.',
      choices: [...listContext(), CLIPBOARD],
    });
    if (chosen) {
      assistant.attach(chosen === 'clipboard' ? await readClipboard() : chosen);
    }
  }

  return (
    <Section>
      {attachments.map(attachment => (
        <Row
          key={attachment.text}
          icon={Paperclip}
          iconTone="soft"
          title={attachment.label}
          subtitle={previewOf(attachment.text)}
          mono="subtitle"
          control={(
            <IconButton
              icon={X}
              tone="faint"
              label={`Remove ${attachment.label}`}
              onPress={() => assistant.detach(attachment)}
            />
          )}
        />
      ))}
      <Row icon={Plus} title="Attach context" onPress={attach} />
    </Section>
  );
}

async function readClipboard(): Promise<Attachment> {
  const text = await Clipboard.getStringAsync();
  if (text.trim() === '') {
    throw new Failure('nothing-to-paste', 'The clipboard holds no text. Copy some first.');
  }
  return { label: 'Pasted text', text };
}
