import type { ReactNode } from 'react';
import { isBlank } from '@shellhaul/workbench/composer/draft';
import { groupAlike } from '@shellhaul/workbench/composer/review';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button, IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { CardStack } from '../../ui/card-list';
import { CodeBlock } from '../../ui/code-block';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Screen, ScrollScreen } from '../../ui/screen';
import { showAssistant } from '../assistant/routes';
import { DisplacedNotice } from './displaced-notice';
import { DraftGate } from './draft-gate';
import { HostRows } from './host-rows';
import { OptionsRow } from './options-row';
import { ReviewActions } from './review-actions';
import { ReviewNotes } from './review-notes';
import { SharedNotice } from './shared-notice';
import { TargetCard } from './target-card';
import { useHeldReview } from './use-held-review';
import { VariableChips } from './variable-chips';

export function ReviewScreen(): ReactNode {
  return <DraftGate title="Review"><ReviewOfDraft /></DraftGate>;
}

/** Goes back to the Composer, or opens it in place of a review that something else led to. */
function showDraft(): void {
  router.dismissTo('/composer');
}

function ReviewOfDraft(): ReactNode {
  const { review, isOutdated, update } = useHeldReview();
  const { source, targets, variables } = review;
  if (isBlank(source)) {
    return <NothingToReview />;
  }

  const lacksValues = variables.some(variable => variable.state === 'missing');
  const chips = <Section padded><VariableChips variables={variables} /></Section>;
  const header = (
    <>
      {isOutdated && (
        <Notice
          tone="warn"
          title="A variable or host has changed"
          message="This review still shows what was there when you opened it."
        >
          <Button variant="secondary" label="Update review" onPress={update} />
        </Notice>
      )}
      <SharedNotice />
      {lacksValues && chips}
    </>
  );
  const footer = (
    <>
      {!lacksValues && variables.length > 0 && chips}
      <ReviewNotes review={review} />
      <Section>
        <HostRows />
        <OptionsRow />
      </Section>
      <DisplacedNotice onRestored={showDraft} />
    </>
  );
  return (
    <Screen
      title="Review"
      actions={(
        <>
          <IconButton icon={Sparkles} label="Ask AI" onPress={showAssistant} />
          <IconButton icon={PenLine} label="Edit command" onPress={showDraft} />
        </>
      )}
      footer={<ReviewActions review={review} />}
    >
      <CardStack
        items={groupAlike(targets)}
        keyOf={alike => alike[0]!.hostId}
        renderRow={alike => <TargetCard targets={alike} />}
        header={header}
        empty={<Section padded><CodeBlock>{source.body}</CodeBlock></Section>}
        footer={footer}
      />
    </Screen>
  );
}

function NothingToReview(): ReactNode {
  return (
    <ScrollScreen title="Review">
      <EmptyState icon={PenLine} title="Nothing to review" message="Write a command first.">
        <Button label="Open the Composer" onPress={showDraft} />
      </EmptyState>
    </ScrollScreen>
  );
}
