import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function showAssistant(): void {
  Keyboard.dismiss();
  router.navigate('/assistant');
}

export function showAiSetup(): void {
  router.navigate('/assistant/setup');
}
