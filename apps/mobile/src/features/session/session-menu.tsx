import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { listNames } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { MenuButton } from '../../ui/menu';
import { useForgetPassword } from '../hosts/use-forget-password';
import { FontSizeRow } from '../terminal/font-size-row';

export function SessionMenu({ host }: { host: Host }): ReactNode {
  const { connections, terminals } = useWorkbench();
  const terminal = terminals.of(host.id);
  const connected = useAtomValue(connections.state(host.id)).kind === 'connected';
  const hasShell = useAtomValue(terminal.state).kind === 'open';
  const hasPassword = useAtomValue(connections.passwords.saved).has(host.id);
  const dialogs = useDialogs();
  const forgetPassword = useForgetPassword();

  function edit(): void {
    router.navigate({ pathname: '/hosts/[id]/edit', params: { id: host.id } });
  }

  function showFontSize(): Promise<void> {
    return dialogs.show(close => (
      <Sheet title="Terminal" footer={<Button label="Done" onPress={close} />}>
        <Card><FontSizeRow /></Card>
      </Sheet>
    ));
  }

  async function disconnect(): Promise<void> {
    const behind = connections.hostsBehind(host.id).map(each => each.data.label);
    const confirmed = behind.length === 0 || await dialogs.confirm({
      title: `Disconnect ${host.data.label}?`,
      message: `It is the jump host of ${listNames(behind)}, which will be disconnected too.`,
      confirmLabel: 'Disconnect',
      destructive: true,
    });
    if (confirmed) {
      connections.disconnect(host.id);
    }
  }

  const items = [
    { label: 'Font size', onPress: showFontSize },
    { label: 'Edit host', onPress: edit },
    hasPassword && { label: 'Forget password', onPress: () => forgetPassword(host.id) },
    hasShell && { label: 'Close shell', onPress: () => terminal.close() },
    connected && { label: 'Disconnect', destructive: true, onPress: disconnect },
  ];
  return <MenuButton label="Session menu" items={items.filter(item => item !== false)} />;
}
