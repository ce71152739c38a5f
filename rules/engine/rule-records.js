import { DECLARATIONS } from './kinds.js';
import { keyOf } from './record-set.js';

/**
 * The records as a rule reads them, with its operation's changes so far. The server loads only what a rule asks for, so
 * a question that it could not answer in full is a fault, on the phone too.
 */
export class RuleRecords {
  constructor(records) {
    this.source = records;
    this.changed = {};
  }

  change(kind, record) {
    (this.changed[kind] ??= new Map()).set(record.id, record);
  }

  withChanges(kind, found, matches) {
    const changed = this.changed[kind];
    if (!changed) return found;
    return [...found.filter(({ id }) => !changed.has(id)), ...Array.from(changed.values()).filter(matches)];
  }

  get liveLocations() {
    return this.source.liveLocations;
  }

  get(kind, id) {
    return this.changed[kind]?.get(id) ?? this.source.get(kind, id);
  }

  where(kind, field, value) {
    const { isFew, lookups, parents } = DECLARATIONS[kind];
    if (!isFew && !lookups.includes(field) && !parents.some((link) => link.field === field)) {
      throw new Error(`A rule looks up ${kind} by ${field}, which is not among that kind's lookups.`);
    }
    const matches = (record) => value !== null && keyOf(kind, record, field) === value;
    return this.withChanges(kind, this.source.where(kind, field, value), matches);
  }

  all(kind) {
    if (!DECLARATIONS[kind].isFew) throw new Error(`A rule reads all ${kind}, which is not declared with isFew.`);
    return this.withChanges(kind, this.source.all(kind), () => true);
  }
}
