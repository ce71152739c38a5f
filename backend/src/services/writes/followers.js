import { AS_PARENT, CHILDREN, DECLARATIONS, KINDS, perKind } from '@field-service/rules';
import { inheritanceOf, storedFormOf } from '../../database/stored-form.js';
import { RECORDS } from '../../models/records.model.js';

// Devices may have dropped what had begun to age, so its children are sent again when that start moves.
const mustSendChildren = (before, after) =>
  String(before.audience) !== String(after.audience) ||
  before.parentGone !== after.parentGone ||
  before.siteId !== after.siteId ||
  (before.closedAt !== null && before.closedAt !== after.closedAt);

// Of a record's parent fields, only the first that has a value counts.
const noEarlierParent = ({ kind, field }) => {
  const fields = DECLARATIONS[kind].parents.map((link) => link.field);
  return Object.fromEntries(fields.slice(0, fields.indexOf(field)).map((earlier) => [earlier, null]));
};

/** Passes an edit on to the record's children. Returns the `[kind, field, parent id]` of those to be written again. */
const passOn = (tx, kind, { before, after }) => {
  const [was, is] = [inheritanceOf(kind, before), inheritanceOf(kind, after)];
  const links = CHILDREN[kind].filter((link) => tx.hasEverStored(link.kind));
  const lookupOf = (link) => [link.kind, link.field, after.id];
  if (mustSendChildren(was, is)) return links.map(lookupOf);
  if (was.closedAt === is.closedAt) return [];

  // Devices see for themselves that a parent has begun to age, so childless children need not be read or sent.
  const ageing = links.filter((link) => DECLARATIONS[link.kind].ageing === AS_PARENT);
  for (const link of ageing.filter(({ kind: child }) => !CHILDREN[child].length)) {
    const filter = { workspaceId: after.workspaceId, ...noEarlierParent(link), [link.field]: after.id };
    tx.write(RECORDS[link.kind], 'updateMany', { filter, update: { $set: { closedAt: is.closedAt } } });
  }
  return ageing.filter((link) => CHILDREN[link.kind].length).map(lookupOf);
};

/**
 * The transaction's changed records, and those that follow them into or out of anyone's view. Per kind, a Map from id
 * to `{before, after}` in stored form. A new record has no `before`.
 */
export const changesWithFollowers = async (tx) => {
  const { tables, originals } = tx;
  const ids = perKind((kind) => new Set(originals[kind].keys()));
  const changes = perKind(() => new Map());
  const findStored = (kind, id) => changes[kind].get(id)?.after ?? tables[kind].get(id);

  for (const kind of KINDS) {
    if (!ids[kind].size) continue;
    const records = Array.from(ids[kind], (id) => tables[kind].get(id));
    for (const record of records) {
      const parent = DECLARATIONS[kind].parentOf(record);
      if (parent) tx.get(parent.kind, parent.id);
    }
    await tx.loadWanted();

    const lookups = [];
    for (const record of records) {
      const before = originals[kind].has(record.id) ? originals[kind].get(record.id) : record;
      const change = { before, after: storedFormOf(kind, record, findStored) };
      changes[kind].set(record.id, change);
      if (before && CHILDREN[kind].length) lookups.push(...passOn(tx, kind, change));
    }
    lookups.forEach((lookup) => tx.want(...lookup));
    await tx.loadWanted();
    for (const [childKind, field, parentId] of lookups) {
      tx.where(childKind, field, parentId).forEach(({ id }) => ids[childKind].add(id));
    }
  }
  return changes;
};
