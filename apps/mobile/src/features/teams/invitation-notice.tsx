import type { ReactNode } from 'react';
import { listNames } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Users from 'lucide-react-native/icons/users';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useInvitations } from './use-teams';

/** For the screens that ask for a subscription, which someone who is invited need not get. */
export function InvitationNotice(): ReactNode {
  const hasServices = useAtomValue(useWorkbench().account.hasServices);
  const teamNames = useInvitations().map(invitation => invitation.teamName);
  return !hasServices && teamNames.length > 0 && (
    <Notice
      icon={Users}
      title={`You are invited to ${listNames(teamNames)}`}
      message="A seat in a team includes the subscription."
    >
      <Button grow label="Open Teams" onPress={() => router.navigate('/teams')} />
    </Notice>
  );
}
