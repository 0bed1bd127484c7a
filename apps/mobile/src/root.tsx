import type { Workbench } from '@shellhaul/workbench/workbench';
import type { ReactNode } from 'react';
import type { AppWorkbench } from './app-workbench';
import type { Services } from './services';
import { describeError } from '@shellhaul/model/failure';
import { ExpoRoot } from 'expo-router';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { AppProvider } from './app-context';
import { WipeContext } from './features/account/use-wipe-phone';
import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';
import { SchemeContext } from './ui/theme';
import '../global.css';

const routes = require.context('./app');

type Startup
  = | { kind: 'opening' }
    | { kind: 'open'; workbench: Workbench }
    | { kind: 'failed'; message: string };

interface RootProps {
  services: Services;
  workbench: AppWorkbench;
}

export function Root(props: RootProps): ReactNode {
  return <SystemScheme><App {...props} /></SystemScheme>;
}

function SystemScheme({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

function App({ services, workbench }: RootProps): ReactNode {
  const [startup, setStartup] = useState<Startup>({ kind: 'opening' });

  useEffect(() => {
    if (startup.kind === 'opening') {
      workbench.get().then(
        opened => setStartup({ kind: 'open', workbench: opened }),
        (error: unknown) => setStartup({ kind: 'failed', message: describeError(error) }),
      );
    }
  }, [startup, workbench]);

  function wipe(): void {
    workbench.wipe();
    setStartup({ kind: 'opening' });
  }

  switch (startup.kind) {
    case 'opening':
      // The splash screen stays until something is drawn.
      return null;
    case 'failed':
      return (
        <View className="flex-1 bg-page">
          <EmptyState
            icon={DatabaseZap}
            tone="danger"
            title="Shellhaul could not open its data"
            message={startup.message}
          >
            <Button label="Try again" onPress={() => setStartup({ kind: 'opening' })} />
          </EmptyState>
        </View>
      );
    case 'open':
      return (
        <AppProvider services={services} workbench={startup.workbench}>
          <WipeContext value={wipe}>
            <ExpoRoot context={routes} />
          </WipeContext>
        </AppProvider>
      );
  }
}
