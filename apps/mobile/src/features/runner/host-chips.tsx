import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { routeOfRun } from './routes';

/** More would bury the rest of the table. */
const MAX_CHIPS = 12;

/** Leads to each of `runs`, by its host. */
export function HostChips({ runs }: { runs: Run[] }): ReactNode {
  const dialogs = useDialogs();

  async function chooseFromAll(): Promise<void> {
    const choices = runs.map(run => ({ value: run.id, label: run.hostLabel }));
    const id = await dialogs.choose({ title: 'Open the run on', choices });
    if (id !== undefined) {
      router.push(routeOfRun(id));
    }
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {runs.slice(0, MAX_CHIPS).map(run => (
        <View key={run.id} className="max-w-full">
          <Chip
            label={run.hostLabel}
            spokenLabel={`Open the run on ${run.hostLabel}`}
            icon={Server}
            onPress={() => router.push(routeOfRun(run.id))}
          />
        </View>
      ))}
      {runs.length > MAX_CHIPS && (
        <Chip label={`All ${countOf(runs.length, 'host')}`} tone="soft" onPress={chooseFromAll} />
      )}
    </View>
  );
}
