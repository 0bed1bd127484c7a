import type { ReactNode } from 'react';
import Constants from 'expo-constants';
import { ScrollArea, TabScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AccountSection } from '../account/account-section';
import { PreferencesSection } from './preferences-section';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <ScrollArea>
        <AccountSection />
        <PreferencesSection />
        <Text variant="detail" tone="faint" className="text-center">
          Shellhaul {Constants.expoConfig?.version}
        </Text>
      </ScrollArea>
    </TabScreen>
  );
}
