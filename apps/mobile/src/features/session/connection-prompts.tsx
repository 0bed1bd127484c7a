import type { Prompt } from '@shellhaul/workbench/connections/prompts';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { ChallengeSheet } from './prompts/challenge-sheet';
import { ChangedHostKeySheet, HostKeySheet } from './prompts/host-key-sheets';
import { KeySheet, PassphraseSheet } from './prompts/key-sheets';
import { PasswordSheet } from './prompts/password-sheet';

/** Puts the question that a login waits on over whichever screen is showing. */
export function ConnectionPrompts(): ReactNode {
  const prompt = useAtomValue(useWorkbench().connections.prompt);
  const dialogs = useDialogs();

  useEffect(() => {
    if (!prompt) {
      return;
    }
    const withdrawal = new AbortController();
    const options = { signal: withdrawal.signal, closesOnBackdrop: false };
    void dialogs.show(() => <PromptSheet prompt={prompt} />, options).then(() => {
      if (!withdrawal.signal.aborted) {
        prompt.decline();
      }
    });
    return () => withdrawal.abort();
  }, [dialogs, prompt]);

  return null;
}

function PromptSheet({ prompt }: { prompt: Prompt }): ReactNode {
  switch (prompt.kind) {
    case 'host-key':
      return <HostKeySheet prompt={prompt} />;
    case 'changed-host-key':
      return <ChangedHostKeySheet prompt={prompt} />;
    case 'key':
      return <KeySheet prompt={prompt} />;
    case 'passphrase':
      return <PassphraseSheet prompt={prompt} />;
    case 'password':
      return <PasswordSheet prompt={prompt} />;
    case 'challenge':
      return <ChallengeSheet prompt={prompt} />;
  }
}
