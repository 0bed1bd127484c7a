import type { Theme } from 'expo-router';
import type { ReactNode } from 'react';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useWorkbench } from '../../app-context';
import { DialogHost } from '../../ui/dialogs/dialog-host';
import { usePalette, useScheme } from '../../ui/theme';
import { ToastHost, useToast } from '../../ui/toast';
import { usePaywall } from '../plans/paywall';
import { RunToasts } from '../runner/run-toasts';
import { ConnectionPrompts } from '../session/connection-prompts';
import { SyncAnnouncements } from '../sync/sync-announcements';
import { useTransferToasts } from '../transfers/use-transfer-toasts';

export function RootLayout(): ReactNode {
  const palette = usePalette();
  const offerPlans = usePaywall();
  useTransferToasts();
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <DialogHost overlay={<ToastHost />} takeFailure={offerPlans}>
            <Stack
              screenOptions={{
                headerBackButtonDisplayMode: 'minimal',
                headerShadowVisible: false,
                headerTintColor: palette.accent,
                headerTitleAlign: 'center',
                headerTitleStyle: { color: palette.ink, fontSize: 16, fontWeight: '600' },
              }}
            >
              <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Home' }} />
              <Stack.Screen
                name="welcome"
                options={{ headerShown: false, title: 'Welcome', animation: 'none' }}
              />
            </Stack>
            <ConnectionPrompts />
            <BackgroundProblems />
            <SyncAnnouncements />
            <RunToasts />
          </DialogHost>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: useScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.page,
      text: palette.ink,
      border: palette.rule,
      notification: palette.danger,
    },
  };
}

function BackgroundProblems(): null {
  const problem = useAtomValue(useWorkbench().lifetime.problem);
  const toast = useToast();
  useEffect(() => {
    if (problem) {
      toast(problem.message, { tone: 'danger' });
    }
  }, [problem, toast]);
  return null;
}
