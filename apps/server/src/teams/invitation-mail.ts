import type { Services } from '../services';
import { INVITATION_DAYS } from '@shellhaul/model/api/teams';

interface Invitation {
  to: string;
  from: string;
  teamName: string;
}

/** The mail grants nothing: signing in with its address does. Resolves to whether it was sent. */
export async function mailInvitation(
  { mailer, settings, logger }: Services,
  { to, from, teamName }: Invitation,
): Promise<boolean> {
  const text = [
    `${from} invites you to the team “${teamName}” in Shellhaul.`,
    `Sign in to the app as ${to}, on the server ${settings.PUBLIC_URL}. Then open Settings and `
    + `Teams to answer within ${INVITATION_DAYS} days. You need no subscription of your own.`,
    'A team shares commands and host templates. Your hosts, passwords and private keys stay yours.',
  ].join('\n\n');
  try {
    await mailer.send({ to, subject: 'You are invited to a Shellhaul team', text });
    return true;
  } catch (error) {
    logger.error({ err: error }, 'An invitation could not be mailed');
    return false;
  }
}
