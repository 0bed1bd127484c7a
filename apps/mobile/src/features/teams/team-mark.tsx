import type { RecordRef } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { recordKey } from '@shellhaul/model/records';
import { teamOf } from '@shellhaul/sync/sharing';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useAtomValue } from 'jotai';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Badge } from '../../ui/chip';
import { useSyncedTeams } from './use-teams';

/** The team that a row's record belongs to. A personal record has no mark. */
export function TeamMark({ record }: { record: RecordRef }): ReactNode {
  const team = teamOf(useSyncedTeams(), record.workspaceId);
  const isRefused = useAtomValue(useWorkbench().library.refused)
    .some(edit => recordKey(edit.record) === recordKey(record));
  return record.workspaceId !== PERSONAL_WORKSPACE && (
    <View className="mt-1 flex-row">
      {team && !isRefused
        ? <Badge icon={Users} tone="accent" label={team.name} />
        : <Badge tone="warn" label="Not synced" />}
    </View>
  );
}
