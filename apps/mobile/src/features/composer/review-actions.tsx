import type { Review } from '@shellhaul/workbench/composer/review';
import type { ReactNode } from 'react';
import { doubtsAboutSending } from '@shellhaul/workbench/composer/review-notes';
import { router, useNavigation } from 'expo-router';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { routeOfStarted } from '../runner/routes';
import { showSession } from '../session/show-session';

export function ReviewActions({ review }: { review: Review }): ReactNode {
  const { composer, terminals } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const navigation = useNavigation();
  const runProblem = review.problem ?? review.optionsProblem;

  /** Closes review and the Composer below it, so that Back leads to where the user began. */
  function closeComposer(): void {
    const below = navigation.getState()?.routes.at(-2);
    if (below) {
      router.dismiss(below.name === 'composer/index' ? 2 : 1);
    }
  }

  async function send(): Promise<void> {
    const target = review.targets[0]!;
    const { label } = target.host.data;
    const doubts = doubtsAboutSending(terminals, target);
    const isWanted = doubts.length === 0 || await dialogs.confirm({
      title: `Send to the terminal of ${label}?`,
      message: doubts.join(' '),
      confirmLabel: 'Send anyway',
    });
    if (!isWanted) {
      return;
    }
    await composer.send(review);
    if (navigation.isFocused()) {
      closeComposer();
      showSession(target.hostId, 'terminal');
    } else {
      toast(`Sent to ${label}`);
    }
  }

  async function run(): Promise<void> {
    const started = await composer.run(review);
    closeComposer();
    router.push(routeOfStarted(started));
  }

  return (
    <>
      {runProblem !== undefined && (
        <Text accessibilityLiveRegion="polite" variant="detail" tone="warn" className="text-center">
          {runProblem}
        </Text>
      )}
      <ButtonRow>
        {review.targets.length <= 1 && (
          <Button
            grow
            variant="secondary"
            label="Send to terminal"
            disabled={review.problem !== undefined}
            onPress={send}
          />
        )}
        <Button grow label="Run in Runner" disabled={runProblem !== undefined} onPress={run} />
      </ButtonRow>
    </>
  );
}
