import type { ReactNode } from 'react';
import { previewOf } from '@shellhaul/model/command-list';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { MenuButton } from '../../ui/menu';

export function DraftMenu(): ReactNode {
  const { drafts } = useWorkbench().composer;
  const earlier = useAtomValue(drafts.earlier);
  const { body, hostIds } = useAtomValue(drafts.current);
  const dialogs = useDialogs();
  const copy = useCopy();

  async function chooseEarlier(): Promise<void> {
    const chosen = await dialogs.choose({
      title: 'Earlier drafts',
      message: 'What you replaced, cleared or sent, newest first.',
      choices: earlier.map(draft => ({ value: draft, label: previewOf(draft.body) })),
    });
    if (chosen) {
      drafts.bringBack(chosen, hostIds);
    }
  }

  async function forgetEarlier(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: 'Delete all earlier drafts?',
      message: 'The current draft and your saved commands stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      drafts.forgetEarlier();
    }
  }

  const isEmpty = body === '';
  const hasNoEarlier = earlier.length === 0;
  return (
    <MenuButton
      label="Draft menu"
      items={[
        { label: 'Copy draft', disabled: isEmpty, onPress: () => copy('Draft', body) },
        { label: 'Clear draft', disabled: isEmpty, onPress: () => drafts.replace({}) },
        { label: 'Earlier drafts', disabled: hasNoEarlier, onPress: chooseEarlier },
        {
          label: 'Delete earlier drafts',
          disabled: hasNoEarlier,
          destructive: true,
          onPress: forgetEarlier,
        },
      ]}
    />
  );
}
