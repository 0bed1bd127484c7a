import type { ReactNode } from 'react';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { BottomEdgeContext } from '../../ui/bottom-clearance';
import { Button } from '../../ui/button';
import { Footer } from '../../ui/screen';
import { routeOfNewRun } from './routes';
import { RunHistory } from './run-history';

export function RunsPane({ hostId }: { hostId: string }): ReactNode {
  return (
    <View className="flex-1">
      <BottomEdgeContext value="footer">
        <View className="flex-1"><RunHistory hostId={hostId} /></View>
      </BottomEdgeContext>
      <Footer>
        <Button label="New run" icon={Plus} onPress={() => router.push(routeOfNewRun(hostId))} />
      </Footer>
    </View>
  );
}
