import type { Destination } from '@shellhaul/workbench/connections/destination';
import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import type { ReactNode } from 'react';
import { describeRoute } from '@shellhaul/workbench/connections/route';
import Server from 'lucide-react-native/icons/server';
import { Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { useHost } from '../hosts/use-hosts';
import { useMove } from '../hosts/use-move';

export function InstallsSection({ record: { installs } }: { record: KeyRecord }): ReactNode {
  return installs.length > 0 && (
    <Section title="Installed on">
      {installs.map(each => <InstallRow key={`${each.hostId} ${each.route}`} install={each} />)}
    </Section>
  );
}

function InstallRow({ install }: { install: Destination }): ReactNode {
  const label = useHost(install.hostId)?.data.label ?? 'A deleted host';
  return (
    <Row
      icon={Server}
      title={useMove(install) ? `Earlier address of ${label}` : label}
      subtitle={install.route && describeRoute(install.route)}
      mono="subtitle"
      lines={0}
    />
  );
}
