import type { ReactNode } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import { PillSwitch } from '../../ui/pill-switch';
import { useIsCramped } from '../../ui/room';
import { TabScreen, Toolbar } from '../../ui/screen';
import { DraftsNotice } from '../editor/drafts-notice';
import { RunHistory } from '../runner/run-history';
import { TransferList } from '../transfers/transfer-list';
import { useLiveJobs } from './live-jobs';

export function JobsScreen(): ReactNode {
  const { show } = useLocalSearchParams();
  const shown = show === 'transfers' ? 'transfers' : 'runs';
  const live = useLiveJobs();
  const cramped = useIsCramped();

  return (
    <TabScreen title="Jobs">
      {!cramped && (
        <Toolbar>
          <DraftsNotice />
          <PillSwitch
            label="Kind of job"
            options={[
              { value: 'runs', label: withCount('Runs', live.runs) },
              { value: 'transfers', label: withCount('Transfers', live.transfers) },
            ]}
            value={shown}
            onChange={next => router.setParams({ show: next })}
          />
        </Toolbar>
      )}
      {shown === 'runs' ? <RunHistory /> : <TransferList />}
    </TabScreen>
  );
}

function withCount(label: string, count: number): string {
  return count > 0 ? `${label} · ${count}` : label;
}
