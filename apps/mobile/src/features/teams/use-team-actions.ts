import type { Team } from '@shellhaul/model/api/teams';
import { router } from 'expo-router';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { requireTyped } from '../../ui/dialogs/require-typed';
import { useToast } from '../../ui/toast';
import { useIfStillHere } from '../../ui/use-if-still-here';

type TeamActions = Record<'invite' | 'rename' | 'leave' | 'remove', () => Promise<void>>;

export function useTeamActions(team: Team, onLeaving: (isLeaving: boolean) => void): TeamActions {
  const { teams } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const ifStillHere = useIfStillHere();

  async function invite(): Promise<void> {
    const invitation = await dialogs.askText({
      title: `Invite to ${team.name}`,
      message: 'They join as a member, and need no subscription of their own.',
      label: 'Email',
      kind: 'email',
      confirmLabel: 'Send',
      submit: email => teams.invite(team.id, email),
    });
    if (invitation?.wasMailed) {
      toast('Invitation sent');
    } else if (invitation) {
      const advice = 'Tell them to sign in with that address, and to open Teams in Settings.';
      await dialogs.tell('Invited, but the email could not be sent', advice);
    }
  }

  async function rename(): Promise<void> {
    await dialogs.askText({
      title: 'Rename team',
      label: 'Name',
      initial: team.name,
      confirmLabel: 'Rename',
      submit: name => teams.rename(team.id, name),
    });
  }

  async function closeAfter(departure: Promise<void>, outcome: string): Promise<void> {
    onLeaving(true);
    await departure.catch((error: unknown) => {
      onLeaving(false);
      throw error;
    });
    toast(outcome);
    ifStillHere(() => router.dismissTo('/teams'));
  }

  async function leave(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Leave ${team.name}?`,
      message: 'You lose its commands and templates, and the subscription that its seat lends you. '
        + 'Your own library and keys stay.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (confirmed) {
      await closeAfter(teams.leave(team.id), `You left ${team.name}`);
    }
  }

  async function deleteIfNamed(typed: string): Promise<void> {
    requireTyped(team.name, typed);
    await closeAfter(teams.delete(team.id), 'Team deleted');
  }

  async function remove(): Promise<void> {
    await dialogs.askText({
      title: `Delete ${team.name}?`,
      message: 'Everyone loses its commands, templates, activity and seats, and this cannot be '
        + 'undone. Type its name to confirm.',
      label: 'Name',
      confirmLabel: 'Delete',
      destructive: true,
      submit: deleteIfNamed,
    });
  }

  return { invite, rename, leave, remove };
}
