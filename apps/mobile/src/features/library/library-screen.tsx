import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { ScrollArea, TabScreen } from '../../ui/screen';

export function LibraryScreen(): ReactNode {
  const workbench = useWorkbench();
  const keys = useAtomValue(workbench.keys.all);
  const knownHosts = useAtomValue(workbench.connections.knownHosts.all);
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
          <Row
            icon={ShieldCheck}
            title="Known hosts"
            value={String(knownHosts.length)}
            leadsOn
            onPress={() => router.navigate('/known-hosts')}
          />
        </Section>
      </ScrollArea>
    </TabScreen>
  );
}
