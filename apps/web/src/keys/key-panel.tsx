import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { recordName } from '@shellhaul/sync/record-words';
import { Copy, Server } from 'lucide-react';
import { toast } from 'sonner';
import { usePanel } from '../records/panel-request';
import { Button } from '../ui/button';
import { Section } from '../ui/page';
import { Panel } from '../ui/panel';

const CODE = 'select-all break-all rounded-lg bg-page p-3 font-mono text-detail';

interface KeyPanelProps {
  record: PublishedKey;
  member: string;
  hosts: string[];
}

export function KeyPanel({ record, member, hosts }: KeyPanelProps): ReactNode {
  const panel = usePanel();
  const { fingerprint, publicKey } = record.data;

  async function copy(): Promise<void> {
    await navigator.clipboard.writeText(publicKey);
    toast.success('Public key copied');
  }

  return (
    <Panel title={recordName(record)} onClose={() => panel.show({})}>
      <div className="space-y-6 overflow-auto break-words p-4">
        <Section title="Published by"><p>{member}</p></Section>
        <Section title="Fingerprint"><p className={CODE}>{fingerprint}</p></Section>
        <Section title="Public key">
          <p className={CODE}>{publicKey}</p>
          <Button icon={Copy} onPress={copy}>Copy public key</Button>
        </Section>
        <Section title="Provisioned on">
          {hosts.length === 0 && <p>No host yet. Install it from the phone that holds it.</p>}
          <ul className="space-y-2">
            {Array.from(new Set(hosts), host => (
              <li key={host} className="flex gap-2">
                <Server size={14} className="mt-0.5 shrink-0 text-accent" />
                <span className="min-w-0">{host}</span>
              </li>
            ))}
          </ul>
        </Section>
      </div>
    </Panel>
  );
}
