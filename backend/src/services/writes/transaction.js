import { randomUUID } from 'node:crypto';
import {
  actorOfKey,
  decide,
  DECLARATIONS,
  LIMITS,
  memoised,
  nowInstant,
  RecordSet,
  Refusal,
} from '@field-service/rules';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { RECORDS } from '../../models/records.model.js';

// The kinds that are read whole seldom change. A key names the kind's last change, so it cannot go stale.
const wholeKinds = new LRUCache({ maxSize: 20_000, sizeCalculation: (records) => records.length + 1 });

// Checking a payload is otherwise most of the work of deciding it.
const compiled = memoised(z.compile);

/** The part of a workspace that one transaction has read, and the changes that it has laid over that. */
export class Transaction extends RecordSet {
  constructor(workspace, session) {
    super();
    Object.assign(this, { workspace, session, now: nowInstant(), liveLocations: workspace.liveLocations });
    this.asked = new Set();
    this.wanted = new Map();
    this.newIds = new Set();
    this.madeIds = [];
    this.idsUsed = 0;
    /** Set this to change the workspace's own fields, such as `name` or `timeZone`. */
    this.workspaceChanges = null;
    /** New pushes, which take their places in the feed with the records. */
    this.notices = [];
    this.writes = [];
  }

  /** Adds a write, in the driver's form for `MongoClient.bulkWrite`, to the one command that ends the transaction. */
  write({ collection }, name, details) {
    this.writes.push({ namespace: `${collection.conn.name}.${collection.name}`, name, ...details });
  }

  /** Whether this run of the rules has asked for records that are not loaded, and so will be repeated. */
  get isMissingRecords() {
    return this.wanted.size > 0;
  }

  hasEverStored(kind) {
    return this.workspace.latest?.[kind] > 0;
  }

  /** Notes that the next `loadWanted` must bring the records whose field has this value. */
  want(kind, field, value) {
    const { isFew } = DECLARATIONS[kind];
    if (!this.hasEverStored(kind)) return;
    if (!isFew && (value === null || value === undefined || this.newIds.has(value))) return;
    const lookup = isFew ? kind : `${kind} ${field}`;
    const question = isFew ? kind : `${lookup} ${value}`;
    if (this.asked.has(question)) return;
    this.asked.add(question);
    if (!this.wanted.has(lookup)) this.wanted.set(lookup, { kind, field, values: [] });
    this.wanted.get(lookup).values.push(value);
  }

  /** Has the record count as absent, without looking for it. */
  presumeAbsent(kind, id) {
    this.asked.add(`${kind} id ${id}`);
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

  all(kind) {
    if (!DECLARATIONS[kind].isFew) throw new Error(`There may be too many ${kind} to read them all.`);
    this.want(kind);
    return super.all(kind);
  }

  find(kind, query, session = this.session) {
    const options = { session, projection: { _id: 0, json: 0 }, batchSize: LIMITS.pageSize };
    return RECORDS[kind].collection.find({ workspaceId: this.workspace.id, ...query }, options).toArray();
  }

  async findWhole(kind) {
    const { id, epoch, latest } = this.workspace;
    const key = `${id} ${epoch} ${kind} ${latest?.[kind]}`;
    const records = wholeKinds.get(key) ?? (await this.find(kind));
    wholeKinds.set(key, records);
    return records;
  }

  async load({ kind, field, values }) {
    const finding = DECLARATIONS[kind].isFew ? this.findWhole(kind) : this.find(kind, { [field]: { $in: values } });
    this.provide(kind, await finding);
  }

  /** Takes in records as they are stored. The workspace's count of sites has them already. */
  provide(kind, records) {
    const { liveLocations } = this;
    for (const record of records) if (!this.tables[kind].has(record.id)) this.set(kind, record.id, record);
    this.liveLocations = liveLocations;
  }

  async loadWanted() {
    // A session runs one command at a time.
    if (this.session) for (const lookup of this.wanted.values()) await this.load(lookup);
    else await Promise.all(Array.from(this.wanted.values(), (lookup) => this.load(lookup)));
    this.wanted.clear();
  }

  /**
   * Runs `work`, which reads and applies changes synchronously. While it asks for records that are not loaded,
   * its changes are taken off, the records are loaded together, and it runs again. Call this once per transaction.
   */
  async runRules(work) {
    const { idsUsed } = this;
    for (;;) {
      let outcome;
      this.idsUsed = idsUsed;
      try {
        outcome = work();
      } catch (error) {
        // It may have failed only for want of a record.
        if (!this.isMissingRecords) throw error;
      }
      if (!this.isMissingRecords) return outcome;
      this.rollBack();
      await this.loadWanted();
    }
  }

  /** The member or API key as it is now, so that a role change or a revocation bites at once. Use inside `runRules`. */
  actor(userId) {
    const [member] = this.where('members', 'userId', userId);
    if (member && !member.removedAt) return member;
    const key = this.get('apiKeys', userId);
    if (!key) throw new Refusal('no_workspace');
    if (key.deleted) throw new Refusal('key_invalid');
    if (key.readOnly) throw new Refusal('key_read_only');
    return actorOfKey(key);
  }

  // Such an id is not looked for. Each run of the rules gets the same ones, or it might never stop asking for records.
  newId() {
    const id = (this.madeIds[this.idsUsed] ??= randomUUID());
    this.idsUsed += 1;
    this.newIds.add(id);
    return id;
  }

  /** Decides one operation, and changes nothing. Use inside `runRules`. */
  decide(actor, item) {
    const { now } = this;
    return decide({ at: now, ...item }, { actor, records: this, now, newId: () => this.newId(), compiled });
  }

  /** Decides one operation and applies it. Use inside `runRules`. */
  perform(actor, item) {
    const outcome = this.decide(actor, item);
    this.apply(outcome.changes);
    return outcome;
  }
}
