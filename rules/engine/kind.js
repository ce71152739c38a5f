import { bodyOf } from '../schemas/fields.js';

/** As `visibility` or `ageing`: whatever holds for the record's parent. */
export const AS_PARENT = Symbol('as parent');

/** As `ageing`: devices keep every record. */
export const NEVER = Symbol('never');

/** The fields of a record that can be edited and deleted. `fieldEdits` says when each field last changed, and by whom. */
export const EDIT_FIELDS = { updatedAt: {}, deleted: { default: false }, fieldEdits: { serverOnly: true } };

const namesOf = (fields, test) => Object.keys(fields).filter((name) => test(fields[name]));
const objectOf = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

/** The schema of the fields that a caller may set. A field with a default may be left out. */
export const inputSchemaOf = (fields) => {
  const inputOf = (name) => ('default' in fields[name] ? fields[name].input.optional() : fields[name].input);
  const settable = namesOf(fields, ({ input }) => input);
  return bodyOf(objectOf(settable, inputOf));
};

/**
 * One kind of record. The database, the feed, the cache and the REST routes all follow from this declaration.
 *
 * - `name` is its collection and its key in the feed, and `noun` what people call one record.
 * - `fields` lists all that a record holds besides `id` and `workspaceId`. Nothing else is stored or sent. Each has any of:
 *   - `input`, the schema by which a caller may set it, and `default`, which records stored without it also get;
 *   - `refersTo`, the kind whose id or ids it holds (for members, their `userId`), with `isParent` if that is the
 *     record's parent. Of several parent fields, the first that has a value counts. A record goes with its parent;
 *   - `serverOnly`, or `seenBy(member, record)`, unless all who see the record get it;
 *   - `filter`, true or a schema, if the REST list filters by it.
 * - `visibility` is AS_PARENT or one of access/audiences.js. It has no default.
 * - `underLimit` is for a kind that names sites or regions without belonging to one site. (A kind with a `locationId`,
 *   and its children, need nothing: a limited member sees those at the sites in their scope, and their own.) It has any
 *   of `isSeen` and `view`, which take `(record, member, isInScope)` and give whether the member sees the record and
 *   which fields differ for them, and `siteIdFields` and `regionIdFields`, the paths of the ids that those two read.
 * - `ageing` is NEVER, AS_PARENT or `{from, keepLatestPer?, lookPast?}`: devices drop a record `keptDays` after that
 *   instant. They keep the latest for each value of `keepLatestPer`, and the latest that lacks the values of `lookPast`.
 * - `keptWhenDeleted` leaves a deleted record on devices, because others still name it.
 * - `lookups` are the fields that rules may pass to `where`. `keys` computes look-up values that are no field.
 * - `isFew` says that a workspace has so few that rules may read them `all`, or look them up by any field.
 * - `indexes` are further lists of fields that the server's own queries need.
 * - `operations` maps each `op` to `{needs, schema, run, route?, audit?}`: see engine/decide.js.
 * - `watches` maps other kinds to `(record, before, decision)`, which runs in each operation that changes one of their
 *   records. It may change more records, or refuse the operation.
 * - `reads` chooses the REST reads at `path`: `list`, `one`, and `underParent: {kinds, oldestFirstBy, complete?}`.
 */
export class Kind {
  constructor(declaration) {
    const { name, fields, ageing } = declaration;
    for (const part of ['name', 'noun', 'fields', 'visibility', 'ageing']) {
      if (!declaration[part]) throw new Error(`The kind ${name} must declare its ${part}.`);
    }
    const usual = {
      path: `/${name}`,
      underLimit: {},
      keptDays: 90,
      lookups: [],
      keys: {},
      indexes: [],
      operations: {},
      watches: {},
      reads: {},
    };
    Object.assign(this, usual, declaration);

    const linkOf = (field) => ({ field, kind: fields[field].refersTo });
    this.references = namesOf(fields, ({ refersTo }) => refersTo).map(linkOf);
    this.parents = namesOf(fields, ({ isParent }) => isParent).map(linkOf);
    if ([this.visibility, ageing].includes(AS_PARENT) && !this.parents.length) {
      throw new Error(`The kind ${name} follows a parent, so one of its fields needs isParent.`);
    }
    const defaulted = namesOf(fields, (field) => 'default' in field);
    this.defaults = objectOf(defaulted, (field) => fields[field].default);
    this.sentToAll = ['id', 'workspaceId', ...namesOf(fields, ({ serverOnly, seenBy }) => !serverOnly && !seenBy)];
    this.sentToSome = namesOf(fields, ({ seenBy }) => seenBy);
  }

  /** The record's parent as `{kind, id}`, if it has one. */
  parentOf(record) {
    const link = this.parents.find(({ field }) => record[field]);
    return link && { kind: link.kind, id: record[link.field] };
  }

  /** The fields of the record that leave the server for this member. */
  viewOf(record, member) {
    const view = {};
    for (const field of this.sentToAll) if (field in record) view[field] = record[field];
    for (const field of this.sentToSome) if (this.fields[field].seenBy(member, record)) view[field] = record[field];
    return view;
  }
}
