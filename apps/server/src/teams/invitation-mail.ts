import type { Services } from '../services';
import { INVITATION_DAYS } from '@shellhaul/model/api/teams';

/**
 * Mails an invitation unless that was done before. The mail grants nothing: signing in with its
 * address does. Resolves to false if it could not be sent.
 */
export async function mailInvitation(
  { database, mailer, settings, logger }: Services,
  id: string,
  from: string,
): Promise<boolean> {
  const [unmailed] = await database.query<{ to: string; teamName: string }>(`
    SELECT email AS "to", name AS "teamName"
    FROM invitations JOIN workspaces ON workspaces.id = workspace_id
    WHERE invitations.id = $1 AND NOT was_mailed
  `, [id]);
  if (!unmailed) {
    return true;
  }
  const { to, teamName } = unmailed;
  const text = [
    `${from} invites you to the team “${teamName}” in Shellhaul.`,
    `Sign in to the app as ${to}, on the server ${settings.PUBLIC_URL}. Then open Settings and `
    + `Teams to answer within ${INVITATION_DAYS} days. You need no subscription of your own.`,
    'A team shares commands and host templates. Your hosts, passwords and private keys stay yours.',
  ].join('\n\n');
  try {
    await mailer.send({ to, subject: 'You are invited to a Shellhaul team', text });
  } catch (error) {
    logger.error({ err: error }, 'An invitation could not be mailed');
    return false;
  }
  await database.query('UPDATE invitations SET was_mailed = true WHERE id = $1', [id]);
  return true;
}
