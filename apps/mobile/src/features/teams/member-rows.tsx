import type { Member, SentInvitation, Team } from '@shellhaul/model/api/teams';
import type { Role } from '@shellhaul/model/roles';
import type { ReactNode } from 'react';
import type { ConfirmRequest } from '../../ui/dialogs/confirm-sheet';
import type { MenuItem } from '../../ui/menu';
import { isManager, ROLE_NAMES } from '@shellhaul/model/roles';
import Crown from 'lucide-react-native/icons/crown';
import Mail from 'lucide-react-native/icons/mail';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserRound from 'lucide-react-native/icons/user-round';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';
import { formatDate } from '../../ui/time';
import { useToast } from '../../ui/toast';
import { useOwnProfile } from '../account/use-own-profile';

const ROLE_LOOKS = {
  member: { icon: UserRound, detail: 'Uses the shared library' },
  admin: { icon: ShieldUser, detail: 'Also changes it, and manages members' },
  owner: { icon: Crown, detail: 'Also provides the seats' },
};

export function MemberRow({ team, member }: { team: Team; member: Member }): ReactNode {
  const { teams } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const isSelf = useOwnProfile()?.userId === member.userId;

  /** For the changes that the user could not take back. */
  function warningBefore(role: Role): ConfirmRequest | undefined {
    if (role === 'owner') {
      const message = 'Their plan must provide the seats from now on. You become an admin.';
      return { title: `Hand ${team.name} to ${member.email}?`, message, confirmLabel: 'Hand over' };
    }
    const message = 'Only the owner or another admin could give you the role back.';
    const warning = { title: 'Stop being an admin?', message, confirmLabel: 'Step down' };
    return isSelf ? warning : undefined;
  }

  async function changeRole(): Promise<void> {
    const roles: Role[] = ['member', 'admin', 'owner'];
    const role = await dialogs.choose({
      title: 'Change role',
      message: member.email,
      current: member.role,
      choices: roles
        .filter(each => each !== 'owner' || team.role === 'owner')
        .map(each => ({ value: each, label: ROLE_NAMES[each], ...ROLE_LOOKS[each] })),
    });
    if (role === undefined || role === member.role) {
      return;
    }
    const warning = warningBefore(role);
    if (!warning || await dialogs.confirm(warning)) {
      await teams.changeRole(team.id, member.userId, role);
      toast('Role changed');
    }
  }

  async function remove(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Remove ${member.email} from ${team.name}?`,
      message: 'They lose the shared library and their seat at once. Their keys still open the '
        + 'hosts that list them: see Public keys for where to take them off.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) {
      await teams.remove(team.id, member.userId);
      toast('Member removed');
    }
  }

  const menu: MenuItem[] = [{ label: 'Change role', onPress: changeRole }];
  if (!isSelf) {
    menu.push({ label: 'Remove from team', destructive: true, onPress: remove });
  }
  const remark = isSelf ? 'you' : `joined ${formatDate(member.joinedAt)}`;
  return (
    <Row
      icon={ROLE_LOOKS[member.role].icon}
      title={member.email}
      subtitle={`${ROLE_NAMES[member.role]} · ${remark}`}
      lines={0}
      menu={isManager(team.role) && member.role !== 'owner' ? menu : undefined}
    />
  );
}

export function InvitedRow(props: { team: Team; invitation: SentInvitation }): ReactNode {
  const { team, invitation } = props;
  const { teams } = useWorkbench();
  const toast = useToast();

  async function withdraw(): Promise<void> {
    await teams.withdraw(team.id, invitation.id);
    toast('Invitation withdrawn');
  }

  return (
    <Row
      icon={Mail}
      iconTone="soft"
      title={invitation.email}
      subtitle={`Expires ${formatDate(invitation.expiresAt)}`}
      lines={0}
      menu={[{ label: 'Withdraw invitation', destructive: true, onPress: withdraw }]}
    />
  );
}
