import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Badge } from '../../ui/chip';
import { Row } from '../../ui/row';
import { useInvitations } from './use-teams';

export function TeamsRow(): ReactNode {
  const count = useInvitations().length;
  const badge = <Badge tone="accent" label={countOf(count, 'invitation')} />;
  return (
    <Row
      icon={Users}
      title="Teams"
      mark={count > 0 && <View className="mt-1 flex-row">{badge}</View>}
      leadsOn
      onPress={() => router.navigate('/teams')}
    />
  );
}
