import type { Core } from '../core';
import type { Keys } from '../keys/keys';
import { Teams } from '../teams/teams';
import { Account } from './account';
import { Backups } from './backups';
import { DailyBackup } from './daily-backup';
import { Ownership } from './ownership';
import { PublishedKeys } from './published-keys';
import { Restore } from './restore';
import { Sync } from './sync';
import { watchTriggers } from './triggers';

/** All that involves the server. The rest of the workbench works without it. */
export interface Cloud {
  account: Account;
  ownership: Ownership;
  sync: Sync;
  backups: Backups;
  dailyBackup: DailyBackup;
  restore: Restore;
  publishedKeys: PublishedKeys;
  teams: Teams;
}

export async function openCloud(core: Core, keys: Keys): Promise<Cloud> {
  const account = await Account.open(core);
  const ownership = await Ownership.open(core, account);
  const sync = await Sync.open(core, account, ownership);
  const backups = new Backups(core, account, ownership);
  const cloud = {
    account,
    ownership,
    sync,
    backups,
    dailyBackup: await DailyBackup.open(core, backups),
    restore: new Restore(core, account, sync),
    publishedKeys: new PublishedKeys(core, account, keys),
    teams: new Teams(core, account, sync),
  };
  watchTriggers(core, cloud);
  return cloud;
}
