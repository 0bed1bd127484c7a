import type { Workbench } from '@shellhaul/workbench/workbench';
import type { TestServer } from '../api/test-server';
import { newEmail } from '../api/client';
import { SUBSCRIBED } from '../api/test-server';

/** The email of a new account that has a subscription. */
export async function subscribe(server: TestServer): Promise<string> {
  const email = newEmail();
  await server.grant(email, SUBSCRIBED);
  return email;
}

/** Signs in as a user does, with the code from the mail. */
export async function signIn(
  { account }: Pick<Workbench, 'account'>,
  server: TestServer,
  email: string,
): Promise<void> {
  const address = await account.requestCode(email);
  await account.signIn(address, await server.readCode(email));
}
