import type { Device } from '@shellhaul/model/api/devices';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../ui/menu';
import { deviceNameField } from '@shellhaul/model/api/devices';
import { parseRequest } from '@shellhaul/model/api/request';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCallback } from 'react';
import { useWorkbench } from '../../app-context';
import { IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { NotLoaded } from '../../ui/not-loaded';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { timeAgo, useNow } from '../../ui/time';
import { useToast } from '../../ui/toast';
import { useLoaded } from '../../ui/use-loaded';
import { AccountGate } from '../account/account-gate';
import { OtherPhonesKeys } from './other-phones-keys';

const TITLE = 'Trusted devices';
const PURPOSE = 'See the phones and browsers that use your account, and revoke a lost one.';
const LOST_PHONE_ADVICE = 'Lost a phone? Revoking stops its sync but cannot erase it, so also '
  + 'remove its keys from your hosts and change the passwords that it kept.';

const AFTER_REVOKING: Record<Device['kind'], string> = {
  phone: 'It stops syncing at once, and so do the browsers that it paired. It keeps what it has.',
  browser: 'Its web editor is signed out at once.',
};

export function DevicesScreen(): ReactNode {
  return (
    <AccountGate title={TITLE} icon={MonitorSmartphone} purpose={PURPOSE} needs="subscription">
      <Devices />
    </AccountGate>
  );
}

function Devices(): ReactNode {
  const { account } = useWorkbench();
  const load = useCallback(async () => account.api().listDevices(), [account]);
  const [devices, reload] = useLoaded(load);
  return (
    <ScrollScreen
      title={TITLE}
      actions={<IconButton icon={RefreshCw} label="Refresh" onPress={reload} />}
    >
      <NotLoaded noun="your devices" state={devices} onRetry={reload} />
      {devices.kind === 'loaded' && (
        <Section note={LOST_PHONE_ADVICE}>
          {devices.value.map(each => <DeviceRow key={each.id} device={each} onChange={reload} />)}
        </Section>
      )}
      {devices.kind !== 'loading' && <OtherPhonesKeys />}
    </ScrollScreen>
  );
}

interface DeviceRowProps {
  device: Device;
  onChange: () => Promise<void>;
}

function DeviceRow({ device, onChange }: DeviceRowProps): ReactNode {
  const { account } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const now = useNow();

  async function rename(): Promise<void> {
    await dialogs.askText({
      title: 'Rename device',
      label: 'Name',
      initial: device.name,
      confirmLabel: 'Rename',
      submit: async (name) => {
        await account.api().renameDevice(device.id, parseRequest(deviceNameField, name));
        await onChange();
      },
    });
  }

  async function revoke(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Revoke ${device.name}?`,
      message: AFTER_REVOKING[device.kind],
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (confirmed) {
      await account.api().revokeDevice(device.id);
      toast('Device revoked');
      await onChange();
    }
  }

  const menu: MenuItem[] = [{ label: 'Rename', onPress: rename }];
  if (!device.isCurrent) {
    menu.push({ label: 'Revoke', destructive: true, onPress: revoke });
  }
  return (
    <Row
      icon={device.kind === 'phone' ? Smartphone : Monitor}
      title={device.name}
      subtitle={device.isCurrent ? 'This phone' : `Last seen ${timeAgo(device.lastSeenAt, now)}`}
      lines={2}
      menu={menu}
    />
  );
}
