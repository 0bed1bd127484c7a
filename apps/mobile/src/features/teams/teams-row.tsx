import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useWorkbench } from '../../app-context';
import { Badge } from '../../ui/chip';
import { Row } from '../../ui/row';

/** The way in from Settings. It looks for invitations whenever the account is read. */
export function TeamsRow(): ReactNode {
  const { account, teams } = useWorkbench();
  const state = useAtomValue(account.state);
  const count = useAtomValue(teams.list)?.invitations.length ?? 0;
  useEffect(() => {
    if (state.kind === 'signed-in') {
      teams.loadQuietly();
    }
  }, [state, teams]);
  return (
    <Row
      icon={Users}
      title="Teams"
      trailing={count > 0 && <Badge tone="accent" label={countOf(count, 'invitation')} />}
      leadsOn
      onPress={() => router.navigate('/teams')}
    />
  );
}
