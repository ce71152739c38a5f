import * as records from '../records/index.js';
import { AS_PARENT, Kind } from './kind.js';

/** The version of the database, backups and the feed. Each release that changes a declaration raises it. */
export const FORMAT = 2;

const declared = Object.values(records).filter((value) => value instanceof Kind);

/** Each kind's declaration, by name. */
export const DECLARATIONS = Object.fromEntries(declared.map((kind) => [kind.name, kind]));

const inReferenceOrder = () => {
  const visited = new Set();
  const ordered = [];
  const visit = (name) => {
    if (!DECLARATIONS[name]) throw new Error(`A field refers to ${name}, which is not a kind of record.`);
    if (visited.has(name)) return;
    visited.add(name);
    DECLARATIONS[name].references.forEach(({ kind }) => visit(kind));
    ordered.push(name);
  };
  // A first sync follows this order, and the map can be drawn and searched once it has the sites.
  ['members', 'siteFields', 'locations', ...Object.keys(DECLARATIONS).sort()].forEach(visit);
  return ordered;
};

const ancestorCountOf = (name) =>
  Math.max(0, ...DECLARATIONS[name].parents.map(({ kind }) => 1 + ancestorCountOf(kind)));

/** The names of the kinds, with each parent before its children. */
export const KINDS = inReferenceOrder()
  .map((name, place) => ({ name, place, ancestors: ancestorCountOf(name) }))
  .sort((a, b) => a.ancestors - b.ancestors || a.place - b.place)
  .map(({ name }) => name);

export const perKind = (valueOf) => Object.fromEntries(KINDS.map((kind) => [kind, valueOf(kind)]));

/** For each kind, the `{kind, field}` of every field that names it as parent. */
export const CHILDREN = perKind((parent) =>
  KINDS.flatMap((kind) =>
    DECLARATIONS[kind].parents.filter((link) => link.kind === parent).map(({ field }) => ({ kind, field })),
  ),
);

const siteIdFieldOf = (kind) => {
  const { visibility, parents, fields } = DECLARATIONS[kind];
  if (kind === 'locations') return 'id';
  if (visibility === AS_PARENT) return parents.some((link) => siteIdFieldOf(link.kind)) ? 'siteId' : null;
  return fields.locationId ? 'locationId' : null;
};

/** For each kind whose records belong to a site, the stored field that names it. A `siteId` comes from the parent. */
export const SITE_ID_FIELDS = perKind(siteIdFieldOf);

/** Text that changes whenever stored records of the kind need bringing up to date with its declaration. */
export const shapeOf = (kind) => {
  const { sentToAll, sentToSome, defaults, keys, parents } = DECLARATIONS[kind];
  return JSON.stringify([kind, sentToAll, sentToSome, defaults, Object.keys(keys), parents, SITE_ID_FIELDS[kind]]);
};
