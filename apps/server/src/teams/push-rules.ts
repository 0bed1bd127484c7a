import type { Conflict, Held, Offer } from '@shellhaul/model/api/settle-push';
import type { Rejection, Workspace } from '@shellhaul/model/api/sync';
import type { LibraryRecord } from '@shellhaul/model/records';
import type { Actor, NewEvent } from '../activity/sql';
import { recordKey } from '@shellhaul/model/records';
import { isManager } from '@shellhaul/model/roles';
import { eventsOfWrite } from '../activity/record-events';

/** The rules of teams, for one push. A personal workspace has none. */
export class PushRules {
  private readonly stored: Map<string, LibraryRecord>;

  /** `held` is what the server holds under the pushed records' keys. */
  constructor(private readonly actor: Actor, private readonly teams: Workspace[], held: Held[]) {
    this.stored = new Map(held.map(({ record }) => [recordKey(record), record]));
  }

  screen(offers: Offer[]): { offers: Offer[]; rejected: Rejection[] } {
    const allowed: Offer[] = [];
    const rejected: Rejection[] = [];
    for (const offer of offers) {
      const { workspaceId, id } = offer.record;
      const team = this.teamOf(offer.record);
      const reason = team && this.objectionTo(offer.record, team);
      if (reason === undefined) {
        allowed.push(offer);
      } else {
        rejected.push({ workspaceId, id, code: 'forbidden', reason });
      }
    }
    return { offers: allowed, rejected };
  }

  eventsOf(writes: Held[]): NewEvent[] {
    const { stored } = this;
    return writes.flatMap(({ record }) => eventsOfWrite(stored.get(recordKey(record)), record));
  }

  /** A tombstone remembers what it replaced in a conflict, which may be another member's key. */
  mayBeTold({ loser }: Conflict): boolean {
    const team = this.teamOf(loser);
    return !team || isManager(team.role) || !this.isKeyOfAnother(loser);
  }

  private objectionTo(record: LibraryRecord, { name, role }: Workspace): string | undefined {
    if (record.type === 'savedCommand' || record.type === 'hostTemplate') {
      return isManager(role) ? undefined : `Only the owner and admins of ${name} may change this`;
    }
    if (record.type !== 'publishedKey') {
      return 'A team shares only commands, host templates and public keys';
    }
    const isRemovalByManager = !record.data && isManager(role);
    const isAnothers = this.isKeyOfAnother(record)
      || this.isKeyOfAnother(this.stored.get(recordKey(record)));
    return isAnothers && !isRemovalByManager ? 'You may publish only your own keys' : undefined;
  }

  private isKeyOfAnother(record: LibraryRecord | undefined): boolean {
    if (!record?.data || record.type !== 'publishedKey') {
      return false;
    }
    return record.data.userId !== this.actor.userId || record.data.publishedBy !== this.actor.email;
  }

  private teamOf({ workspaceId }: LibraryRecord): Workspace | undefined {
    return this.teams.find(team => team.id === workspaceId);
  }
}
