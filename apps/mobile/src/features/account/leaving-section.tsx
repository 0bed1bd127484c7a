import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast';
import { useWipePhone, WIPE_WARNING } from './use-wipe-phone';

/** Signing out, deleting the account and wiping the phone, each a choice of its own. */
export function LeavingSection(): ReactNode {
  const { account, library, sync, store } = useWorkbench();
  const { kind } = useAtomValue(account.state);
  const dialogs = useDialogs();
  const toast = useToast();
  const wipePhone = useWipePhone();

  async function signOut(): Promise<void> {
    const waiting = store.get(sync.isOn) ? store.get(library.waiting).length : 0;
    const unsent = waiting > 0 ? `, with the ${countOf(waiting, 'change')} not synced yet` : '';
    const confirmed = await dialogs.confirm({
      title: 'Sign out?',
      message: 'Sync and backups stop, and browsers that this phone paired are signed out. '
        + `Your library stays on this phone${unsent}.`,
      confirmLabel: 'Sign out',
    });
    if (!confirmed) {
      return;
    }
    if (await account.signOut()) {
      toast('Signed out');
    } else {
      await dialogs.tell(
        'Signed out on this phone',
        'The server did not answer, so it may still list this phone. You can revoke it under '
        + 'Trusted devices on another one.',
      );
    }
  }

  function describeWhatSurvives(): string {
    if (store.get(library.checkpoint).syncedAt === null) {
      return 'This phone has never synced, so only what is in a backup survives.';
    }
    const unsent = store.get(library.waiting).length + store.get(library.refused).length;
    return unsent > 0
      ? `That includes ${countOf(unsent, 'change')} that the server does not have yet.`
      : 'What has synced stays on the server and your other devices.';
  }

  async function wipe(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: 'Wipe this phone?',
      message: `${WIPE_WARNING} ${describeWhatSurvives()}`,
      confirmLabel: 'Wipe',
      destructive: true,
    });
    if (confirmed) {
      await wipePhone();
    }
  }

  return (
    <Section>
      {kind !== 'signed-out' && <Row icon={LogOut} title="Sign out" onPress={signOut} />}
      {kind === 'signed-in' && (
        <Row
          destructive
          icon={UserRoundX}
          title="Delete account"
          leadsOn
          onPress={() => router.navigate('/account/delete')}
        />
      )}
      <Row destructive icon={Eraser} title="Wipe this phone" onPress={wipe} />
    </Section>
  );
}
