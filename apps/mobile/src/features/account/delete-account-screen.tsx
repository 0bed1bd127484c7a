import type { ReactNode } from 'react';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { requireTyped } from '../../ui/dialogs/require-typed';
import { GoneScreen } from '../../ui/gone-screen';
import { goBack } from '../../ui/leaving';
import { Row, ToggleRow } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { useIfStillHere } from '../../ui/use-if-still-here';
import { useWipePhone, WIPE_WARNING } from './use-wipe-phone';

const KEPT = 'Your hosts, commands and keys stay on this phone.';

export function DeleteAccountScreen(): ReactNode {
  const { account, store } = useWorkbench();
  // As it was on opening, so that the screen holds still while the account goes.
  const [state] = useState(() => store.get(account.state));
  return state.kind === 'signed-in'
    ? <DeleteAccount email={state.profile.email} />
    : <GoneScreen noun="account" />;
}

function DeleteAccount({ email }: { email: string }): ReactNode {
  const { account, backups } = useWorkbench();
  const [alsoWipe, setAlsoWipe] = useState(false);
  const dialogs = useDialogs();
  const toast = useToast();
  const ifStillHere = useIfStillHere();
  const wipePhone = useWipePhone();

  async function deleteIfNamed(typed: string): Promise<void> {
    requireTyped(email, typed);
    await account.delete();
    if (alsoWipe) {
      await wipePhone();
    } else {
      toast('Account deleted');
      ifStillHere(goBack);
    }
  }

  async function confirm(): Promise<void> {
    await dialogs.askText({
      title: alsoWipe ? 'Delete the account and wipe this phone?' : 'Delete the account?',
      message: `This cannot be undone. Type ${email} to confirm.`,
      label: 'Email',
      kind: 'email',
      confirmLabel: 'Delete',
      destructive: true,
      submit: deleteIfNamed,
    });
  }

  return (
    <ScrollScreen
      title="Delete account"
      footer={<Button variant="danger" label="Delete account" onPress={confirm} />}
    >
      <Section title="What is deleted">
        <Row
          icon={CloudOff}
          iconTone="danger"
          title="Everything on the server"
          subtitle={`The synced library and every backup of ${email}.`}
          lines={0}
        />
        <Row
          icon={MonitorSmartphone}
          iconTone="danger"
          title="Every sign-in"
          subtitle="Your other phones are signed out, and keep what they have."
          lines={0}
        />
        <Row
          icon={CreditCard}
          iconTone="danger"
          title="The account’s plan"
          subtitle="The server forgets it. Billing elsewhere is not cancelled by this."
          lines={0}
        />
        <Row
          icon={Users}
          iconTone="danger"
          title="Your place in any team"
          subtitle="A team that you own passes to another member, without your plan’s seats."
          lines={0}
        />
      </Section>
      <Section title="This phone" note={alsoWipe ? WIPE_WARNING : KEPT}>
        <ToggleRow title="Also wipe this phone" value={alsoWipe} onChange={setAlsoWipe} />
      </Section>
      <Section>
        <Row icon={Share} title="Export to a file first" onPress={() => backups.exportFile()} />
      </Section>
    </ScrollScreen>
  );
}
