import type { ReactNode } from 'react';
import { isBlank, lengthProblem } from '@shellhaul/workbench/composer/draft';
import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { Keyboard } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { Section } from '../../ui/card';
import { ScrollScreen } from '../../ui/screen';
import { showAssistant } from '../assistant/routes';
import { CommandShortcuts } from './command-shortcuts';
import { DisplacedNotice } from './displaced-notice';
import { DraftField } from './draft-field';
import { DraftGate } from './draft-gate';
import { DraftMenu } from './draft-menu';
import { HostRows } from './host-rows';
import { OptionsRow } from './options-row';
import { useSaveDraft } from './use-save-draft';

export function ComposerScreen(): ReactNode {
  const { hostId } = useLocalSearchParams<{ hostId?: string }>();
  return <DraftGate title="Composer" hostId={hostId}><Composer /></DraftGate>;
}

function Composer(): ReactNode {
  return (
    <ScrollScreen title="Composer" actions={<DraftMenu />} footer={<DraftActions />}>
      <CommandShortcuts />
      <DisplacedNotice />
      <DraftField />
      <Section>
        <HostRows />
        <OptionsRow />
      </Section>
    </ScrollScreen>
  );
}

function DraftActions(): ReactNode {
  const draft = useAtomValue(useWorkbench().composer.drafts.current);
  const save = useSaveDraft();
  const disabled = isBlank(draft) || lengthProblem(draft.body) !== undefined;

  function review(): void {
    Keyboard.dismiss();
    router.navigate('/composer/review');
  }

  return (
    <ButtonRow>
      <Button grow variant="secondary" label="Ask AI" onPress={showAssistant} />
      <Button grow variant="secondary" label="Save" disabled={disabled} onPress={save} />
      <Button grow label="Review" disabled={disabled} onPress={review} />
    </ButtonRow>
  );
}
