import { Refusal } from '../errors.js';
import { DECLARATIONS } from './kinds.js';
import { RuleRecords } from './rule-records.js';

/** Copies the values that are given onto the record. One that is not declared would never reach another device. */
const fill = (kind, record, values) => {
  const { fields } = DECLARATIONS[kind];
  for (const field in values) {
    if (field !== 'id' && !fields[field]) throw new Error(`${field} is not a declared field of ${kind}.`);
    if (values[field] !== undefined) record[field] = values[field];
  }
  return record;
};

/** What one operation reads, and the changes that it collects. */
export class Decision {
  constructor({ op, at, seenAt, base }, { actor, records, now, newId, isPreview = false }) {
    Object.assign(this, { op, at, seenAt, base: base ?? {}, actor, records: new RuleRecords(records), now, newId });
    /** Whether a device is only showing what the server will decide. */
    this.isPreview = isPreview;
    /** When the actor says that they acted. `at` may be moved later, to keep a record's history in order. */
    this.madeAt = at;
    this.knownUntil = seenAt ?? at;
    /** Whether the actor is taken to know all that the server does, as a REST caller is. */
    this.isFresh = this.knownUntil >= now;
    this.changes = [];
    this.conflicts = [];
    /** Changes that stand even when the operation is refused. */
    this.evidence = [];
  }

  /** Whether the actor cannot have known of what the server stored at this instant. */
  isUnseen(instant) {
    return instant > this.knownUntil && instant <= this.now;
  }

  /** The later of `at` and a stored instant. One that lies in the future counts as now. */
  laterOf(instant) {
    const stored = instant > this.now ? this.now : instant;
    return stored > this.at ? stored : this.at;
  }

  dateNoEarlierThan(instant) {
    this.at = this.laterOf(instant);
  }

  /** Lets the changes so far stand, though the operation is then refused. */
  keepIfRefused() {
    this.evidence = [...this.changes];
  }

  /** A record that this operation, or an earlier one of the same transaction, has created. */
  findUnsaved(kind, matches) {
    for (const [id, stored] of this.records.source.originals[kind]) {
      if (!stored && matches(this.records.get(kind, id))) return this.records.get(kind, id);
    }
    return Array.from(this.records.changed[kind]?.values() ?? []).find(matches);
  }

  /** The record, deleted or not. */
  findEver(kind, id) {
    const record = this.records.get(kind, id);
    if (!record) throw new Refusal('not_found', { what: DECLARATIONS[kind].noun });
    return record;
  }

  find(kind, id) {
    const record = this.findEver(kind, id);
    if (!record.deleted) return record;
    throw kind === 'locations'
      ? new Refusal('location_deleted', { name: record.name })
      : new Refusal('not_found', { what: DECLARATIONS[kind].noun });
  }

  memberOf(userId) {
    return this.records.where('members', 'userId', userId)[0];
  }

  put(kind, record) {
    this.changes.push({ kind, record, before: this.records.get(kind, record.id) });
    this.records.change(kind, record);
    return record;
  }

  /** A new record with these values, `id` among them, and the defaults of the other fields. */
  create(kind, values) {
    if (this.records.get(kind, values.id)) throw new Refusal('id_taken');
    const { defaults, fields } = DECLARATIONS[kind];
    const record = { id: values.id, workspaceId: this.actor.workspaceId, ...defaults };
    if (fields.updatedAt) record.updatedAt = this.at;
    return this.put(kind, fill(kind, record, values));
  }

  update(kind, record, values) {
    return this.put(kind, fill(kind, { ...record, updatedAt: this.laterOf(record.updatedAt) }, values));
  }

  /** A history entry about `subject`, which is one of history's parent fields, such as `{taskId}`. */
  entry(subject, action, details) {
    const { workspaceId, userId } = this.actor;
    const values = { ...subject, action, actorId: userId, at: this.at, receivedAt: this.now, ...details };
    return { kind: 'history', record: fill('history', { id: this.newId(), workspaceId }, values) };
  }

  log(subject, action, details) {
    const change = this.entry(subject, action, details);
    this.changes.push(change);
    this.records.change(change.kind, change.record);
  }
}
