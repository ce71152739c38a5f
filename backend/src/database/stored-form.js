import { ALL_MEMBERS, AS_PARENT, audienceOf, DECLARATIONS, EVERYONE, SITE_ID_FIELDS } from '@field-service/rules';
import { ageFieldOf } from '../models/records.model.js';
import { rowJsonOf } from './record-json.js';

// Beside its own fields, a stored record has what the feed needs to choose and send it without reading any other:
//   audience    the groups that see it, unless all members do
//   closedAt    the instant from which its parent ages, if it ages with its parent
//   parentGone  whether devices have dropped its parent, if it has one
//   siteId      the site that its parent belongs to, if it is seen with its parent
//   json        what the feed sends, as one text that is quick to read, unless that depends on the reader
// and its kind's `keys`.

/** Whether devices drop this stored record. */
export const isGone = (kind, { deleted, parentGone }) =>
  Boolean(parentGone || (deleted && !DECLARATIONS[kind].keptWhenDeleted));

/** What the children of a stored record take from it. */
export const inheritanceOf = (kind, stored) => ({
  audience: DECLARATIONS[kind].visibility === ALL_MEMBERS ? [EVERYONE] : stored.audience,
  closedAt: stored[ageFieldOf(kind)] ?? null,
  parentGone: isGone(kind, stored),
  siteId: stored[SITE_ID_FIELDS[kind]] ?? null,
});

const NO_INHERITANCE = { audience: [], closedAt: null, parentGone: false, siteId: null };

/** The record as it is stored. `findStored(kind, id)` gives its parent's stored form. */
export const storedFormOf = (kind, record, findStored) => {
  const declaration = DECLARATIONS[kind];
  const link = declaration.parentOf(record);
  const parent = link && findStored(link.kind, link.id);
  const inherited = parent ? inheritanceOf(link.kind, parent) : NO_INHERITANCE;

  const stored = { ...record };
  for (const key in declaration.keys) stored[key] = declaration.keys[key](record);
  if (declaration.visibility !== ALL_MEMBERS) stored.audience = audienceOf(kind, record, inherited.audience);
  if (declaration.ageing === AS_PARENT) stored.closedAt = inherited.closedAt;
  if (link) stored.parentGone = inherited.parentGone;
  if (SITE_ID_FIELDS[kind] === 'siteId') stored.siteId = inherited.siteId;
  const isSameForAll = !declaration.sentToSome.length && !declaration.underLimit.view && !isGone(kind, stored);
  stored.json = isSameForAll ? rowJsonOf(kind, record) : null;
  return stored;
};
