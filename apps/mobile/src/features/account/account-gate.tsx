import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { showPlans } from '../plans/paywall';

const showSignIn = (): void => router.navigate('/account/sign-in');

const NEXT_STEPS = {
  'signed-out': { heading: 'Sign in first', label: 'Sign in', onPress: showSignIn },
  'ended': { heading: 'This phone was signed out', label: 'Sign in', onPress: showSignIn },
  'signed-in': { heading: 'This needs a subscription', label: 'See plans', onPress: showPlans },
};

interface AccountGateProps {
  title: string;
  icon: LucideIcon;
  /** What the screen is for, in a sentence. */
  purpose: string;
  needs: 'account' | 'subscription';
  children: ReactNode;
}

/** Stands in for a screen until the user has what it needs, and leads the way there. */
export function AccountGate(props: AccountGateProps): ReactNode {
  const { title, icon, purpose, needs, children } = props;
  const { account } = useWorkbench();
  const { kind } = useAtomValue(account.state);
  const hasServices = useAtomValue(account.hasServices);
  if (needs === 'account' ? kind === 'signed-in' : hasServices) {
    return children;
  }

  const { heading, ...button } = NEXT_STEPS[kind];
  return (
    <ScrollScreen title={title}>
      <EmptyState icon={icon} title={heading} message={purpose}><Button {...button} /></EmptyState>
    </ScrollScreen>
  );
}
