import type { HostTemplate } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { sortByName } from '@shellhaul/model/name-order';
import { recordKey } from '@shellhaul/model/records';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Screen, ScrollArea } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { TeamMark } from '../teams/team-mark';
import { useSharing } from '../teams/use-sharing';

export function TemplatesScreen(): ReactNode {
  const templates = useAtomValue(useWorkbench().library.all('hostTemplate'));
  const footer = (
    <Button icon={Plus} label="New template" onPress={() => router.navigate('/templates/new')} />
  );

  return (
    <Screen title="Host templates" footer={footer}>
      {templates.length === 0 && (
        <ScrollArea>
          <EmptyState
            icon={LayoutTemplate}
            title="No templates yet"
            message="A template fills in the port, username and tags of a new host."
          />
        </ScrollArea>
      )}
      {templates.length > 0 && (
        <CardList
          items={sortByName(templates, template => template.data.name)}
          keyOf={recordKey}
          header={<Text variant="detail" className="px-4">Tap one to add a host from it.</Text>}
          renderRow={template => <TemplateRow template={template} />}
        />
      )}
    </Screen>
  );
}

function TemplateRow({ template }: { template: HostTemplate }): ReactNode {
  const { library } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const sharing = useSharing();
  const { name, username, port, tags } = template.data;
  const addHost = (): void => router.navigate(`/hosts/new?templateId=${template.id}`);

  async function confirmDelete(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: `Delete the template ${name}?`,
      message: sharing.deletionMessage(template, 'Hosts that were made from it stay as they are.'),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await library.delete(template);
      toast('Template deleted');
    }
  }

  return (
    <Row
      icon={LayoutTemplate}
      title={name}
      subtitle={[username, `port ${port}`, tags.join(', ')].filter(Boolean).join(' · ')}
      mark={<TeamMark record={template} />}
      onPress={addHost}
      menu={[
        { label: 'Add a host from it', onPress: addHost },
        ...sharing.menuOf(template, [
          { label: 'Edit', onPress: () => router.navigate(`/templates/${template.id}`) },
          { label: 'Delete', destructive: true, onPress: confirmDelete },
        ]),
      ]}
    />
  );
}
