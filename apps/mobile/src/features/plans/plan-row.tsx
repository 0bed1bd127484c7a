import type { ReactNode } from 'react';
import { Row } from '../../ui/row';
import { showPlans } from './paywall';
import { usePlan } from './use-plan';

export function PlanRow(): ReactNode {
  const { icon, tone, title } = usePlan();
  return (
    <Row
      icon={icon}
      iconTone={tone}
      title="Plan"
      subtitle={title}
      lines={2}
      leadsOn
      onPress={showPlans}
    />
  );
}
