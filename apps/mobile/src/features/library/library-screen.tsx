import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { ScrollArea, TabScreen } from '../../ui/screen';

export function LibraryScreen(): ReactNode {
  const workbench = useWorkbench();
  const keys = useAtomValue(workbench.keys.all);
  const templates = useAtomValue(workbench.library.all('hostTemplate'));

  return (
    <TabScreen title="Library">
      <ScrollArea>
        <Section title="To reuse">
          <Row
            icon={LayoutTemplate}
            title="Host templates"
            value={String(templates.length)}
            leadsOn
            onPress={() => router.navigate('/templates')}
          />
        </Section>
        <Section title="Only on this phone" note="Private keys and known hosts never sync.">
          <Row
            icon={KeyRound}
            title="Keys"
            value={String(keys.length)}
            leadsOn
            onPress={() => router.navigate('/keys')}
          />
        </Section>
      </ScrollArea>
    </TabScreen>
  );
}
