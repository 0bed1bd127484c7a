import type { AccountAddress } from '@shellhaul/workbench/cloud/account';
import type { SignInForm } from '@shellhaul/workbench/cloud/sign-in-form';
import type { ReactNode } from 'react';
import { firstSignInForm, typedServer } from '@shellhaul/workbench/cloud/sign-in-form';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { useToast } from '../../ui/toast';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactNode {
  const { account, services: { defaultServerUrl }, store } = useWorkbench();
  const [stateOnOpening] = useState(() => store.get(account.state));
  const [typed, setTyped] = useState(() => firstSignInForm(stateOnOpening, defaultServerUrl));
  const [sentTo, setSentTo] = useState<AccountAddress>();
  const toast = useToast();

  async function sendCode(form: SignInForm): Promise<void> {
    const address = await account.requestCode(form.email, typedServer(form));
    setTyped(form);
    setSentTo(address);
  }

  async function signIn(address: AccountAddress, code: string): Promise<void> {
    await account.signIn(address, code);
    toast('Signed in');
    router.dismissTo('/sync');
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
