import type { Host } from '@shellhaul/model/records';
import type { ReactElement, ReactNode } from 'react';
import { addressOf } from '@shellhaul/model/host-list';
import { recordKey } from '@shellhaul/model/records';
import { countOf } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { GroupedList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/leaving';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen, ScrollScreen } from '../../ui/screen';
import { useCredentialActions } from './use-credential-actions';

const TITLE = 'Finish setting up';
const WHY = 'Private keys and passwords never sync and are in no backup, so these hosts need '
  + 'theirs on this phone. Any that you skip will ask when you connect.';

export function FinishSetupScreen(): ReactNode {
  const hosts = useAtomValue(useWorkbench().connections.hostsNeedingCredentials);
  if (hosts.length > 0) {
    return <HostsToSetUp hosts={hosts} />;
  }
  return (
    <ScrollScreen title={TITLE}>
      <EmptyState
        icon={CircleCheck}
        tone="ok"
        title="This phone is ready"
        message="Every host has a key or a password here."
      >
        <Button label="Done" onPress={goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}

function HostsToSetUp({ hosts }: { hosts: Host[] }): ReactNode {
  const { chooseKey, askPassword } = useCredentialActions();
  const [skippedIds, setSkippedIds] = useState(() => new Set<string>());
  const needKey = hosts.filter(host => host.data.authMethod === 'key');
  const needPassword = hosts.filter(host => host.data.authMethod === 'password');
  const ticked = needKey.filter(host => !skippedIds.has(host.id));

  function toggle({ id }: Host): void {
    const next = new Set(skippedIds);
    if (!next.delete(id)) {
      next.add(id);
    }
    setSkippedIds(next);
  }

  function renderRow(host: Host): ReactElement {
    const action = host.data.authMethod === 'key'
      ? { icon: KeyRound, checked: !skippedIds.has(host.id), onPress: () => toggle(host) }
      : { icon: RectangleEllipsis, leadsOn: true, onPress: () => askPassword(host) };
    const words = { title: host.data.label, subtitle: addressOf(host.data) };
    return <Row {...action} {...words} mono="subtitle" lines={3} />;
  }

  const allTicked = ticked.length === needKey.length;
  const selectAll = (
    <IconButton
      icon={ListChecks}
      label={allTicked ? 'Select none' : 'Select all'}
      onPress={() => setSkippedIds(new Set(allTicked ? needKey.map(host => host.id) : []))}
    />
  );
  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" label="Later" onPress={goBack} />
      {needKey.length > 0 && (
        <Button
          grow
          label={`Set key for ${countOf(ticked.length, 'host')}`}
          disabled={ticked.length === 0}
          onPress={() => chooseKey(ticked)}
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen title={TITLE} actions={needKey.length > 1 && selectAll} footer={footer}>
      <GroupedList
        groups={[
          { title: 'Need a key', items: needKey },
          { title: 'Need a password', items: needPassword },
        ]}
        keyOf={recordKey}
        renderRow={renderRow}
        header={<Notice message={WHY} />}
      />
    </Screen>
  );
}
