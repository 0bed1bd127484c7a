import type { ReactNode } from 'react';
import { serverName } from '@shellhaul/workbench/cloud/server-address';
import { NOT_FOR_SALE } from '@shellhaul/workbench/plans/billing';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Activity from 'lucide-react-native/icons/activity';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { useIsSignedIn } from '../account/use-own-profile';
import { InvitationNotice } from '../teams/invitation-notice';
import { Offers } from './offers';
import { usePlan } from './use-plan';

export function PlanScreen(): ReactNode {
  const { canPurchase } = useWorkbench().plans.billing;
  const { icon, tone, title, detail, hasCore, ownsCore, hasServices } = usePlan();
  const hasEverything = ownsCore && hasServices;
  return (
    <ScrollScreen title="Plan" footer={<RestoreButton />}>
      <Card><Row icon={icon} iconTone={tone} title={title} subtitle={detail} lines={0} /></Card>
      <InvitationNotice />
      {!canPurchase && !hasEverything && <HowToGetAPlan />}
      <Offers />
      {!hasCore && <StillYours />}
    </ScrollScreen>
  );
}

function HowToGetAPlan(): ReactNode {
  const state = useAtomValue(useWorkbench().account.state);
  const message = state.kind === 'signed-in'
    ? `Ask the operator of ${serverName(state.serverUrl)} to grant a plan to `
    + `${state.profile.email}, then tap Restore.`
    : 'Sign in, have the operator of your server grant you a plan, then tap Restore.';
  return <Notice title={NOT_FOR_SALE} message={message} />;
}

function RestoreButton(): ReactNode {
  const { plans } = useWorkbench();
  const isSignedIn = useIsSignedIn();
  const { canPurchase } = plans.billing;
  const dialogs = useDialogs();
  const toast = useToast();

  async function restore(): Promise<void> {
    if (await plans.restore()) {
      toast('Plan restored');
    } else {
      void dialogs.tell('Nothing to restore', 'Neither Core nor a running subscription was found.');
    }
  }

  if (!isSignedIn && !canPurchase) {
    return <Button label="Sign in" onPress={() => router.navigate('/account/sign-in')} />;
  }
  const variant = canPurchase ? 'secondary' : 'primary';
  return <Button variant={variant} label="Restore" onPress={restore} />;
}

function StillYours(): ReactNode {
  return (
    <Section title="Yours without a plan">
      <Row
        icon={Share}
        title="Export your library"
        leadsOn
        onPress={() => router.navigate('/backups')}
      />
      <Row
        icon={Activity}
        title="Runs, transfers and unsaved edits"
        leadsOn
        onPress={() => router.dismissTo('/jobs')}
      />
      <Row
        icon={Download}
        title="Downloads"
        leadsOn
        onPress={() => router.navigate('/downloads')}
      />
    </Section>
  );
}
