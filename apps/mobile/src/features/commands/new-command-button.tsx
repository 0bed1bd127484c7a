import type { ReactNode } from 'react';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/button';

export function NewCommandButton(): ReactNode {
  return (
    <Button icon={Plus} label="New command" onPress={() => router.navigate('/commands/new')} />
  );
}
