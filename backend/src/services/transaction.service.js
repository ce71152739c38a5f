import { randomUUID } from 'node:crypto';
import { decide, LIMITS, nowInstant, RecordSet, Refusal } from '@field-service/rules';
import { LRUCache } from 'lru-cache';
import { RECORDS } from '../models/records.model.js';

// Every transaction needs members, and they seldom change. The key names their last change, so it cannot go stale.
const teams = new LRUCache({ maxSize: 20_000, sizeCalculation: (team) => team.length + 1 });

/** The part of a workspace that one transaction has read, and the changes that it has laid over that. */
export class Transaction extends RecordSet {
  constructor(workspace, session) {
    super();
    Object.assign(this, { workspace, session, now: nowInstant(), liveLocations: workspace.liveLocations });
    this.asked = new Set();
    this.wanted = new Map();
    /** Set this to change the workspace's own `name` or `timeZone`. */
    this.workspaceChanges = null;
    /** New pushes, which take their places in the feed with the records. */
    this.notices = [];
    this.writes = [];
  }

  /** Adds a write, in the driver's form for `MongoClient.bulkWrite`, to the one command that ends the transaction. */
  write({ collection }, name, details) {
    this.writes.push({ namespace: `${collection.conn.name}.${collection.name}`, name, ...details });
  }

  want(kind, field, value) {
    const lookup = `${kind} ${field}`;
    if (this.asked.has(`${lookup} ${value}`)) return;
    this.asked.add(`${lookup} ${value}`);
    if (!this.wanted.has(lookup)) this.wanted.set(lookup, []);
    this.wanted.get(lookup).push(value);
  }

  get(kind, id) {
    const record = super.get(kind, id);
    if (!record) this.want(kind, 'id', id);
    return record;
  }

  where(kind, field, value) {
    this.want(kind, field, value);
    return super.where(kind, field, value);
  }

  find(kind, query) {
    const options = { session: this.session, projection: { _id: 0, json: 0 }, batchSize: LIMITS.pageSize };
    return RECORDS[kind].collection.find({ workspaceId: this.workspace.id, ...query }, options).toArray();
  }

  async members() {
    const { id, epoch, counter, latest } = this.workspace;
    const key = `${id} ${epoch} ${latest?.members ?? counter}`;
    const team = teams.get(key) ?? (await this.find('members'));
    teams.set(key, team);
    return team;
  }

  async loadWanted() {
    const { liveLocations } = this;
    for (const [lookup, values] of this.wanted) {
      const [kind, field] = lookup.split(' ');
      const found = await (kind === 'members' ? this.members() : this.find(kind, { [field]: { $in: values } }));
      for (const record of found) if (!this.tables[kind].has(record.id)) this.set(kind, record.id, record);
    }
    this.wanted.clear();
    this.liveLocations = liveLocations;
  }

  /**
   * Runs `work`, which reads and applies changes synchronously. While it asks for records that are not loaded,
   * its changes are taken off, the records are loaded together, and it runs again. Call this once per transaction.
   */
  async settle(work) {
    for (;;) {
      let outcome;
      try {
        outcome = work();
      } catch (error) {
        if (!(error instanceof Refusal) || !this.wanted.size) throw error;
      }
      if (!this.wanted.size) return outcome;
      this.rollBack();
      await this.loadWanted();
    }
  }

  /** The member as they are now, so that a role change bites at once. Use inside `settle`. */
  actor(userId) {
    const [member] = this.where('members', 'userId', userId);
    if (!member || member.removedAt) throw new Refusal('no_workspace');
    return member;
  }

  /** Decides one operation and applies it. Use inside `settle`. */
  perform(actor, item) {
    const { now } = this;
    const outcome = decide({ at: now, ...item }, { actor, records: this, now, newId: randomUUID });
    this.apply(outcome.changes);
    return outcome;
  }
}
