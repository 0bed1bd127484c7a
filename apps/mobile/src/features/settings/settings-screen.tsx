import type { ReactNode } from 'react';
import Constants from 'expo-constants';
import { Section } from '../../ui/card';
import { ScrollArea, TabScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AccountSection } from '../account/account-section';
import { LeavingSection } from '../account/leaving-section';
import { AiSetupRow } from '../assistant/setup-row';
import { PlanRow } from '../plans/plan-row';
import { FontSizeRow } from '../terminal/font-size-row';
import { PreferencesSection } from './preferences-section';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <ScrollArea>
        <Section>
          <PlanRow />
        </Section>
        <AccountSection />
        <Section title="Assistant">
          <AiSetupRow />
        </Section>
        <Section title="Terminal">
          <FontSizeRow />
        </Section>
        <PreferencesSection />
        <LeavingSection />
        <Text variant="detail" tone="faint" className="text-center">
          Shellhaul {Constants.expoConfig?.version}
        </Text>
      </ScrollArea>
    </TabScreen>
  );
}
