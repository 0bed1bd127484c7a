import type { AccountState } from './account';
import { emailField } from '@shellhaul/model/api/sign-in';
import { z } from 'zod';
import { serverAddressField, withoutTrailingSlash } from './server-address';

export interface SignInForm {
  email: string;
  usesOwnServer: boolean;
  server: string;
}

export const signInFormSchema: z.ZodType<SignInForm, SignInForm> = z.discriminatedUnion(
  'usesOwnServer',
  [
    z.object({ email: emailField, usesOwnServer: z.literal(false), server: z.string() }),
    z.object({ email: emailField, usesOwnServer: z.literal(true), server: serverAddressField }),
  ],
);

/** After the server ended a session, the form starts as that session's. */
export function firstSignInForm(state: AccountState, defaultServerUrl: string = ''): SignInForm {
  if (state.kind === 'signed-out') {
    return { email: '', usesOwnServer: defaultServerUrl === '', server: '' };
  }
  const usesOwnServer = state.serverUrl !== withoutTrailingSlash(defaultServerUrl);
  const server = usesOwnServer ? state.serverUrl : '';
  return { email: state.profile.email, usesOwnServer, server };
}

export function typedServer({ usesOwnServer, server }: SignInForm): string | undefined {
  return usesOwnServer ? server : undefined;
}
