import type { Access, Plan } from '@shellhaul/model/access';
import type { PlanWords } from '@shellhaul/workbench/plans/plan-words';
import type { LucideIcon } from 'lucide-react-native';
import { accessOf } from '@shellhaul/model/access';
import { describePlan } from '@shellhaul/workbench/plans/plan-words';
import { useAtomValue } from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useWorkbench } from '../../app-context';
import { useNow } from '../../ui/time';

interface PlanLook {
  icon: LucideIcon;
  tone: 'accent' | 'ok' | 'warn';
}

const LOOKS: Record<Plan, PlanLook> = {
  trial: { icon: Hourglass, tone: 'accent' },
  core: { icon: BadgeCheck, tone: 'ok' },
  subscribed: { icon: BadgeCheck, tone: 'ok' },
  expired: { icon: Lock, tone: 'warn' },
};

export function usePlan(): Access & PlanWords & PlanLook & { ownsCore: boolean } {
  const standing = useAtomValue(useWorkbench().gate.standing.atom);
  const now = useNow();
  const access = accessOf(standing, now);
  const ownsCore = standing.entitlement.core;
  return { ...access, ...describePlan(standing, now), ...LOOKS[access.plan], ownsCore };
}
