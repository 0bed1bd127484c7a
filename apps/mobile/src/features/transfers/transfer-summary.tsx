import type { Transfer } from '@shellhaul/workbench/transfers/transfer';
import type { ReactNode } from 'react';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { describeVerdicts, KEPT_IN_APP, titleOf } from '@shellhaul/workbench/transfers/describe';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Tile } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { formatDateTime } from '../../ui/time';
import { useHostLabel } from '../hosts/use-hosts';
import { DIRECTION_ICONS, STATE_TONES, TransferStatus } from './transfer-progress';
import { verdictTone } from './verdict-tone';

export function TransferSummary({ transfer }: { transfer: Transfer }): ReactNode {
  const { direction, state, failure, wasRefused, verdicts } = transfer;
  return (
    <>
      <Card padded>
        <View className="flex-row items-center gap-3">
          <Tile icon={DIRECTION_ICONS[direction]} tone={STATE_TONES[state]} size={44} />
          <View className="flex-1">
            <Text variant="heading">{titleOf(transfer)}</Text>
            <TransferStatus transfer={transfer} />
          </View>
        </View>
      </Card>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      {wasRefused && <Notice tone="warn" message={KEPT_IN_APP} />}
      {verdicts && <Notice tone={verdictTone(verdicts)} message={describeVerdicts(verdicts)} />}
      <Ends transfer={transfer} />
    </>
  );
}

function Ends({ transfer }: { transfer: Transfer }): ReactNode {
  const { direction, remoteFolder, pickedFolder, wasRefused, createdAt } = transfer;
  const host = useHostLabel(transfer.hostId);
  const usesDownloads = direction === 'down' && (pickedFolder === undefined || wasRefused);
  return (
    <Card>
      <Row
        title={direction === 'up' ? `To ${host}` : `From ${host}`}
        subtitle={showName(remoteFolder)}
        mono="subtitle"
        lines={0}
      />
      {pickedFolder !== undefined && <Row title="To folder" value={pickedFolder} />}
      {usesDownloads && (
        <Row leadsOn title="Kept in" value="Downloads" onPress={() => router.push('/downloads')} />
      )}
      <Row title="Started" value={formatDateTime(createdAt)} />
    </Card>
  );
}
