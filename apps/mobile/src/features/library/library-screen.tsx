import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Braces from 'lucide-react-native/icons/braces';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { ScrollArea, TabScreen } from '../../ui/screen';

export function LibraryScreen(): ReactNode {
  const workbench = useWorkbench();
  const keys = useAtomValue(workbench.keys.all);
  const knownHosts = useAtomValue(workbench.connections.knownHosts.all);
  const commands = useAtomValue(workbench.library.all('savedCommand'));
  const variables = useAtomValue(workbench.library.all('variable'));
  const templates = useAtomValue(workbench.library.all('hostTemplate'));

  return (
    <TabScreen title="Library">
      <ScrollArea>
        <Section>
          <Row
            icon={PenLine}
            title="Composer"
            subtitle="For one host or many"
            leadsOn
            onPress={() => router.navigate('/composer')}
          />
        </Section>
        <Section title="To reuse">
          <Row
            icon={SquareTerminal}
            title="Commands"
            value={String(commands.length)}
            leadsOn
            onPress={() => router.navigate('/commands')}
          />
          <Row
            icon={Braces}
            title="Variables"
            value={String(variables.length)}
            leadsOn
            onPress={() => router.navigate('/variables')}
          />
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
