import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAssistant } from '../../app-context';
import { Row } from '../../ui/row';
import { showAiSetup } from './routes';

export function AiSetupRow(): ReactNode {
  const endpoint = useAtomValue(useAssistant().setup.endpoint);
  const subtitle = endpoint?.model ?? 'Not set up';
  return <Row icon={Sparkles} title="AI key" subtitle={subtitle} leadsOn onPress={showAiSetup} />;
}
