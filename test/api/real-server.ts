import type { Entitlement } from '@shellhaul/model/access';
import type { VerifyAnswer } from '@shellhaul/model/api/sign-in';
import type { Actor } from '@shellhaul/server/activity/sql';
import type { ServerOptions } from '@shellhaul/server/server';
import type { CaughtMail, MailCatcher } from '../../dev/server/mail-catcher';
import type { ServerInstance } from './server-instance';
import type { TestServer } from './test-server';
import { randomBytes } from 'node:crypto';
import { ensureUser, grant } from '@shellhaul/server/accounts/sql';
import { Database } from '@shellhaul/server/database/database';
import { findCaller } from '@shellhaul/server/devices/admit';
import { addPhone } from '@shellhaul/server/devices/sql';
import { purge } from '@shellhaul/server/purge/purge';
import { newCode, sealCode, storeCode } from '@shellhaul/server/sign-in/codes';
import { invite } from '@shellhaul/server/teams/invitations';
import { lockTeam } from '@shellhaul/server/teams/teams';
import { pino } from 'pino';
import { startMailCatcher } from '../../dev/server/mail-catcher';
import { startAsChild, startInThisProcess } from './server-instance';
import { TestDatabase } from './test-database';

export interface RealServerOptions extends Pick<ServerOptions, 'now' | 'buildApp'> {
  /** Runs it as a child process, which `kill` ends at once. That takes no `now` or `buildApp`. */
  process?: boolean;
  environment?: NodeJS.ProcessEnv;
}

/** The production server on a free loopback port, with a database and mail catcher of its own. */
export class RealServer implements TestServer {
  url = '';
  readonly logLines: string[] = [];
  readonly environment: NodeJS.ProcessEnv;
  /** A pool on the server's database. */
  readonly backDoor: Database;
  private readonly instances: ServerInstance[] = [];

  constructor(
    readonly database: TestDatabase,
    readonly mails: CaughtMail[],
    readonly mailCatcher: MailCatcher,
    private readonly options: RealServerOptions,
  ) {
    this.backDoor = new Database(database.url, pino({ level: 'silent' }));
    this.environment = {
      DATABASE_URL: database.url,
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'Shellhaul <codes@shellhaul.test>',
      PUBLIC_URL: 'https://sync.shellhaul.test',
      AUTH_SECRET: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      ...options.environment,
    };
  }

  /** Starts it, or after `kill` starts it again on the same port. */
  async restart(changes: Pick<RealServerOptions, 'process'> = {}): Promise<void> {
    await this.kill();
    const port = this.url === '' ? '0' : new URL(this.url).port;
    const instance = await this.launch(port, { ...this.options, ...changes });
    this.url = instance.url;
  }

  /** Starts one more server on the same database, and resolves to its address. */
  async startAnother(): Promise<string> {
    const instance = await this.launch('0', this.options);
    return instance.url;
  }

  /** Ends every server and keeps the database. Resolves to their exit codes. */
  kill(signal: 'SIGTERM' | 'SIGKILL' = 'SIGKILL'): Promise<(number | null)[]> {
    return Promise.all(this.instances.splice(0).map(instance => instance.end(signal)));
  }

  async stop(): Promise<void> {
    await this.kill();
    await Promise.all([this.backDoor.close(), this.mailCatcher.stop()]);
    await this.database.drop();
  }

  async readCode(email: string): Promise<string> {
    const code = this.mails.findLast(mail => mail.to.includes(email))?.code;
    if (code === undefined) {
      throw new Error(`No code was sent to ${email}`);
    }
    await this.forgetRateLimits();
    return code;
  }

  async issueCode(email: string): Promise<string> {
    const code = newCode();
    const sealed = sealCode(this.environment.AUTH_SECRET!, email, code);
    await storeCode(this.backDoor, sealed, this.now());
    await this.forgetRateLimits();
    return code;
  }

  /** Invites without mailing, and resolves to the invitation's id. */
  issueInvitation(teamId: string, actor: Actor, email: string): Promise<string> {
    return this.backDoor.transaction(async (queries) => {
      await lockTeam(queries, teamId);
      return invite({ queries, teamId, actor, now: this.now() }, email);
    });
  }

  purge(): Promise<void> {
    return purge(this.backDoor, this.now());
  }

  async grant(email: string, changes: Partial<Entitlement>): Promise<void> {
    await grant(this.backDoor, email, changes, this.now());
  }

  addPhone(email: string, name: string = 'Test phone'): Promise<VerifyAnswer> {
    const phone = { name, publicIdentityKey: randomBytes(32).toString('base64') };
    return this.backDoor.transaction(async (queries) => {
      const userId = await ensureUser(queries, email, this.now());
      const token = await addPhone(queries, userId, phone, this.now());
      const { account } = await findCaller(queries, token, this.now());
      return { token, account };
    });
  }

  dump(): Promise<string> {
    return this.database.dump();
  }

  restore(dump: string): Promise<void> {
    return this.database.restore(dump);
  }

  empty(): Promise<void> {
    return this.database.restore('');
  }

  dropConnections(): Promise<void> {
    return this.database.dropConnections();
  }

  /** Every device of a test has one address. */
  private async forgetRateLimits(): Promise<void> {
    await this.backDoor.query('DELETE FROM rate_limits');
  }

  private now(): Date {
    return this.options.now?.() ?? new Date();
  }

  private async launch(port: string, options: RealServerOptions): Promise<ServerInstance> {
    const environment = { ...this.environment, PORT: port };
    const start = options.process ? startAsChild : startInThisProcess;
    const instance = await start(environment, line => this.logLines.push(line), options);
    this.instances.push(instance);
    return instance;
  }
}

export async function startRealServer(options: RealServerOptions = {}): Promise<RealServer> {
  const database = await TestDatabase.create();
  const mails: CaughtMail[] = [];
  const mailCatcher = await startMailCatcher(mail => mails.push(mail));
  const server = new RealServer(database, mails, mailCatcher, options);
  try {
    await server.restart();
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
