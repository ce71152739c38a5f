import { Refusal } from '../errors.js';

const NOUNS = { regions: 'region', locations: 'site', tasks: 'task', routes: 'route' };

/** What one operation reads, and the changes that it collects. */
export class Decision {
  constructor({ at, base }, { actor, records, now, newId }) {
    Object.assign(this, { at, base: base ?? {}, actor, records, now, newId });
    this.changes = [];
    this.conflicts = [];
    /** Changes that stand even when the operation is refused. */
    this.evidence = [];
  }

  /** The record, deleted or not. */
  findEver(kind, id) {
    const record = this.records.get(kind, id);
    if (!record) throw new Refusal('not_found', { what: NOUNS[kind] });
    return record;
  }

  find(kind, id) {
    const record = this.findEver(kind, id);
    if (!record.deleted) return record;
    throw kind === 'locations'
      ? new Refusal('location_deleted', record)
      : new Refusal('not_found', { what: NOUNS[kind] });
  }

  memberOf(userId) {
    return this.records.where('members', 'userId', userId)[0];
  }

  put(kind, record) {
    this.changes.push({ kind, record });
    return record;
  }

  create(kind, id, fields) {
    if (this.records.get(kind, id)) throw new Refusal('id_taken');
    return this.put(kind, { id, workspaceId: this.actor.workspaceId, ...fields });
  }

  update(kind, record, fields) {
    const updatedAt = record.updatedAt > this.at ? record.updatedAt : this.at;
    return this.put(kind, { ...record, ...fields, updatedAt });
  }

  /** A history entry about `subject`, which is `{taskId}`, `{locationId}` or `{regionId}`. */
  entry(subject, action, details) {
    const { workspaceId, userId } = this.actor;
    const record = { id: this.newId(), workspaceId, ...subject, action, actorId: userId, at: this.at };
    return { kind: 'history', record: { ...record, receivedAt: this.now, ...details } };
  }

  log(subject, action, details) {
    this.changes.push(this.entry(subject, action, details));
  }
}
