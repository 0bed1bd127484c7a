import type { ReactNode } from 'react';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Badge } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { usePlan } from './use-plan';

const CORE = [
  'Terminal, files and editor',
  'Composer, Runner and AI panel',
  'Works with no account or network',
];

const SUBSCRIPTION = [
  'All of Core',
  'Sync, backups and restore',
  'Web editor and trusted devices',
];

export function Offers(): ReactNode {
  const { plans } = useWorkbench();
  const { ownsCore, hasServices } = usePlan();
  const toast = useToast();

  async function buyCore(): Promise<void> {
    await plans.buyCore();
    toast('Core is yours');
  }

  async function subscribe(): Promise<void> {
    await plans.subscribe();
    toast('Subscribed');
  }

  return (
    <>
      <Offer title="Core" term="Once, for ever" features={CORE} badge={ownsCore && 'Owned'}>
        <Button label="Buy Core" onPress={buyCore} />
      </Offer>
      <Offer
        title="Subscription"
        term="For as long as it runs"
        features={SUBSCRIPTION}
        badge={hasServices && 'Active'}
      >
        <Button label="Subscribe" onPress={subscribe} />
      </Offer>
    </>
  );
}

interface OfferProps {
  title: string;
  term: string;
  features: string[];
  /** Says that the user has it already. */
  badge: string | false;
  /** The button that buys it. */
  children: ReactNode;
}

function Offer({ title, term, features, badge, children }: OfferProps): ReactNode {
  const { canPurchase } = useWorkbench().plans.billing;
  return (
    <Card padded>
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="max-w-full grow">
          <Text role="heading" variant="heading">{title}</Text>
          <Text variant="detail">{term}</Text>
        </View>
        {badge !== false && <Badge tone="ok" icon={Check} label={badge} />}
      </View>
      <View className="gap-2">
        {features.map(feature => (
          <View key={feature} className="flex-row gap-2.5">
            <Icon icon={Check} tone="accent" />
            <Text className="flex-1">{feature}</Text>
          </View>
        ))}
      </View>
      {canPurchase && badge === false && children}
    </Card>
  );
}
