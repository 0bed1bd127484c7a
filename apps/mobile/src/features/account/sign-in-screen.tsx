import type { AccountAddress } from '@shellhaul/workbench/cloud/account';
import type { SignInForm } from '@shellhaul/workbench/cloud/sign-in-form';
import type { ReactNode } from 'react';
import { firstSignInForm, typedServer } from '@shellhaul/workbench/cloud/sign-in-form';
import { Redirect, router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { useToast } from '../../ui/toast';
import { useIfStillHere } from '../../ui/use-if-still-here';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

/** From these routes the next step is Sync. Any other goes on once the user is signed in. */
const LEAD_TO_SYNC = ['(tabs)', 'keys/[id]'];

export function SignInScreen(): ReactNode {
  const { account, services: { defaultServerUrl }, store, welcomed } = useWorkbench();
  const [stateOnOpening] = useState(() => store.get(account.state));
  const [typed, setTyped] = useState(() => firstSignInForm(stateOnOpening, defaultServerUrl));
  const [sentTo, setSentTo] = useState<AccountAddress>();
  const toast = useToast();
  const ifStillHere = useIfStillHere();
  const navigation = useNavigation();

  async function sendCode(form: SignInForm): Promise<void> {
    const address = await account.requestCode(form.email, typedServer(form));
    setTyped(form);
    setSentTo(address);
  }

  async function signIn(address: AccountAddress, code: string): Promise<void> {
    await account.signIn(address, code);
    await welcomed.set(true);
    toast('Signed in');
    ifStillHere(moveOn);
  }

  function moveOn(): void {
    const opener = navigation.getState()?.routes.at(-2)?.name;
    if (opener !== undefined && !LEAD_TO_SYNC.includes(opener)) {
      router.back();
    } else {
      router.dismissTo('/sync');
    }
  }

  if (stateOnOpening.kind === 'signed-in') {
    return <Redirect href="/sync" />;
  }
  if (!sentTo) {
    return <EmailStep initial={typed} onSubmit={sendCode} />;
  }
  return (
    <CodeStep
      email={sentTo.email}
      onSubmit={code => signIn(sentTo, code)}
      onResend={() => sendCode(typed)}
      onChangeEmail={() => setSentTo(undefined)}
    />
  );
}
