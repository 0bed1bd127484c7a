import type { PublicKey } from '@shellhaul/ssh/client';
import type { Prompt } from '@shellhaul/workbench/connections/prompts';
import type { ReactNode } from 'react';
import { machineAddress } from '@shellhaul/workbench/connections/route';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { Button, ButtonRow } from '../../../ui/button';
import { CodeBlock } from '../../../ui/code-block';
import { useDialogs } from '../../../ui/dialogs/dialogs';
import { Sheet } from '../../../ui/dialogs/sheet';
import { Text } from '../../../ui/text';
import { FieldFrame } from '../../../ui/text-field';
import { formatDate } from '../../../ui/time';

export function HostKeySheet({ prompt }: { prompt: Prompt<'host-key'> }): ReactNode {
  const { host, key } = prompt;
  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" label="Reject" onPress={prompt.decline} />
      <Button grow label="Accept" onPress={() => prompt.answer(true)} />
    </ButtonRow>
  );
  const message = `This phone does not know ${machineAddress(host.data)} yet. `
    + 'Accept its key only if the fingerprint is the server’s own.';
  return (
    <Sheet
      icon={ShieldQuestionMark}
      title={`Trust ${host.data.label}?`}
      message={message}
      footer={footer}
    >
      <Fingerprint label="Fingerprint" hostKey={key} />
      <HowToCheck hostKey={key} />
    </Sheet>
  );
}

export function ChangedHostKeySheet({ prompt }: { prompt: Prompt<'changed-host-key'> }): ReactNode {
  const { host, key, known } = prompt;
  const dialogs = useDialogs();

  async function replace(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Replace the key of ${host.data.label}?`,
      message: 'Your login will go to whichever machine holds this key.',
      code: key.fingerprint,
      confirmLabel: 'Replace and connect',
      destructive: true,
    });
    if (confirmed) {
      await prompt.answer(true);
    }
  }

  const footer = (
    <ButtonRow>
      <Button grow variant="caution" label="Replace key" onPress={replace} />
      <Button grow label="Don’t connect" onPress={prompt.decline} />
    </ButtonRow>
  );
  const message = `Someone may be posing as ${known.address}, so the connection is blocked. `
    + 'Replace the key only if you know that the server was reinstalled or given a new one.';
  return (
    <Sheet
      icon={ShieldAlert}
      tone="danger"
      title={`The host key of ${host.data.label} has changed`}
      message={message}
      footer={footer}
    >
      <Fingerprint label={`Accepted on ${formatDate(known.trustedAt)}`} hostKey={known} />
      <Fingerprint label="Offered now" hostKey={key} />
      <HowToCheck hostKey={key} />
    </Sheet>
  );
}

function Fingerprint({ label, hostKey }: { label: string; hostKey: PublicKey }): ReactNode {
  return (
    <FieldFrame label={`${label} · ${hostKey.algorithm}`}>
      <CodeBlock>{hostKey.fingerprint}</CodeBlock>
    </FieldFrame>
  );
}

function HowToCheck({ hostKey }: { hostKey: PublicKey }): ReactNode {
  const [type] = hostKey.algorithm.replace('ssh-', '').split('-');
  return (
    <FieldFrame label="To check, run this at the server’s console:">
      <Text mono selectable variant="detail">
        {`ssh-keygen -lf /etc/ssh/ssh_host_${type}_key.pub`}
      </Text>
    </FieldFrame>
  );
}
