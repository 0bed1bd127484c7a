import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { Column } from '../ui/table-row';
import { addressOf, searchHosts } from '@shellhaul/model/host-list';
import { describeHostDeletion, hostDeletions } from '@shellhaul/sync/host-edits';
import { useNavigate } from '@tanstack/react-router';
import { FileInput, Server, Tag, Waypoints } from 'lucide-react';
import { RecordPage } from '../records/record-page';
import { useSession } from '../session/context';
import { Button } from '../ui/button';
import { HostEditor } from './host-editor';
import { useTagHosts } from './tag-dialog';
import { TagList } from './tag-list';
import { useSortedHosts } from './use-hosts';

export function HostsPage(): ReactNode {
  const { replica } = useSession();
  const navigate = useNavigate();
  const tagHosts = useTagHosts();
  const openImport = (): Promise<void> => navigate({ to: '/import' });

  function jumpHostOf({ data: { jumpHostId } }: Host): ReactNode {
    const missing = <span className="text-danger">Deleted</span>;
    return jumpHostId && (replica.get('host', jumpHostId)?.data.label ?? missing);
  }

  const columns: Column<Host>[] = [
    { title: 'Label', share: 4, cell: ({ data }) => data.label },
    { title: 'Address', share: 4, isCode: true, cell: ({ data }) => addressOf(data) },
    { title: 'Jump host', share: 2, isMinor: true, cell: jumpHostOf },
    { title: 'Tags', share: 3, isMinor: true, cell: ({ data }) => <TagList tags={data.tags} /> },
  ];
  return (
    <RecordPage
      type="host"
      title="Hosts"
      items={useSortedHosts()}
      search={searchHosts}
      columns={columns}
      iconOf={host => host.data.jumpHostId ? Waypoints : Server}
      editor={HostEditor}
      emptyMessage="A host is any server that you can reach over SSH."
      actions={<Button icon={FileInput} onPress={openImport}>Import SSH config</Button>}
      bulkActions={hosts => <Button icon={Tag} onPress={() => tagHosts(hosts)}>Tag</Button>}
      describeDeletion={hosts => describeHostDeletion(replica, hosts)}
      deletionsOf={hosts => hostDeletions(replica, hosts)}
    />
  );
}
