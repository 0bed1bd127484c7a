import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { formatDateTime } from '../../ui/time';
import { useToast } from '../../ui/toast';
import { useLoaded } from '../../ui/use-loaded';
import { useIsSignedIn } from '../account/use-own-profile';
import { showPlans } from '../plans/paywall';
import { ServerBackups } from './server-backups';

export function BackupsScreen(): ReactNode {
  const { account, backups, restore } = useWorkbench();
  const hasServices = useAtomValue(account.hasServices);

  async function importFile(): Promise<void> {
    if (await restore.openFile()) {
      router.navigate('/backups/restore');
    }
  }

  return (
    <ScrollScreen title="Backups and restore">
      <UndoRestore />
      <Section
        title="In a file"
        note="Needs no account. No backup holds a private key or a password."
      >
        <Row icon={Share} title="Export to a file" onPress={() => backups.exportFile()} />
        <Row icon={FolderOpen} title="Import from a file" onPress={importFile} />
      </Section>
      {hasServices ? <ServerBackups /> : <NoServerBackups />}
    </ScrollScreen>
  );
}

function NoServerBackups(): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <Section padded title="On the server">
      <Text variant="detail">
        {isSignedIn
          ? 'Backups on the server need an active subscription.'
          : 'Sign in to keep backups on the server, and to restore from them.'}
      </Text>
      <Button
        variant="secondary"
        label={isSignedIn ? 'See plans' : 'Sign in'}
        onPress={() => isSignedIn ? showPlans() : router.navigate('/account/sign-in')}
      />
    </Section>
  );
}

function UndoRestore(): ReactNode {
  const { library, restore } = useWorkbench();
  const load = useCallback(() => restore.last(), [restore]);
  const [{ value: last }, reload] = useLoaded(load, useAtomValue(library.revision));
  const dialogs = useDialogs();
  const toast = useToast();

  async function undo(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: 'Undo the restore?',
      message: 'What it added is removed, and what it changed or removed comes back. Anything '
        + 'edited since then stays as it is.',
      confirmLabel: 'Undo restore',
    });
    if (confirmed) {
      await restore.undo();
      await reload();
      toast('Restore undone');
    }
  }

  return last && (
    <Section>
      <Row
        icon={Undo2}
        title="Undo restore"
        subtitle={`${countOf(last.count, 'item')} · ${formatDateTime(last.restoredAt)}`}
        onPress={undo}
      />
    </Section>
  );
}
