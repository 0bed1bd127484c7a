import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import type { ReactNode } from 'react';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useIsSignedIn } from '../account/use-own-profile';

export function PublishSection({ record }: { record: KeyRecord }): ReactNode {
  const { library, publishedKeys, sync } = useWorkbench();
  const isPublished = useAtomValue(library.all('publishedKey'))
    .some(({ id, workspaceId }) => id === record.id && workspaceId === PERSONAL_WORKSPACE);
  const isSignedIn = useIsSignedIn();
  const isSyncing = useAtomValue(sync.isAllowed);
  const toast = useToast();

  async function publish(): Promise<void> {
    if (!isSignedIn) {
      router.navigate('/account/sign-in');
      return;
    }
    await publishedKeys.publish(record);
    toast('Public key published');
  }

  async function unpublish(): Promise<void> {
    await publishedKeys.unpublish(record);
    toast('Public key unpublished');
  }

  const publishLabel = isSignedIn ? 'Publish' : 'Sign in to publish';
  return (
    <Section
      padded
      title={isPublished ? 'Published to your account' : 'Publish to your account'}
      note={isPublished && !isSyncing ? 'Nothing is sent while sync is off.' : undefined}
    >
      <Text variant="detail">
        A published key’s public half syncs, with the hosts that it was installed on. Its private
        half stays on this phone.
      </Text>
      <Button
        variant="secondary"
        label={isPublished ? 'Unpublish' : publishLabel}
        onPress={isPublished ? unpublish : publish}
      />
    </Section>
  );
}
