import type { ReactNode } from 'react';
import { teamOf } from '@shellhaul/sync/sharing';
import { isSameCommand } from '@shellhaul/workbench/composer/draft';
import { useAtomValue } from 'jotai';
import Users from 'lucide-react-native/icons/users';
import { useWorkbench } from '../../app-context';
import { Notice } from '../../ui/notice';
import { useSyncedTeams } from '../teams/use-teams';

/** Says in review that someone else may have written this. A sync never changes the draft. */
export function SharedNotice(): ReactNode {
  const { composer, library } = useWorkbench();
  const { command, origin } = useAtomValue(composer.drafts.current);
  const team = teamOf(useSyncedTeams(), command?.workspaceId ?? '');
  const latest = useAtomValue(library.all('savedCommand'))
    .find(each => each.id === command?.id && each.workspaceId === command.workspaceId)
    ?.data;
  if (!team || !origin) {
    return null;
  }
  const isCurrent = latest && isSameCommand(origin, { body: latest.body, options: latest });
  const message = isCurrent
    ? 'Its admins can change it at any time, so read it before you run it.'
    : 'It was changed or deleted after you picked it. What you see here is what runs.';
  return (
    <Notice
      icon={Users}
      tone={isCurrent ? 'accent' : 'warn'}
      title={`Shared by ${team.name}`}
      message={message}
    />
  );
}
