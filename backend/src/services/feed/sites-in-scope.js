import { DECLARATIONS, KINDS, nowInstant, seesAll, scopeGroupsOf } from '@field-service/rules';
import { changesIndexOf, RECORDS } from '../../models/records.model.js';
import { allowedByRole, visibilityCheckFor } from '../reads/visibility.js';
import { findAtSites, findBy } from '../scope/records-at-sites.js';
import { KINDS_WITH_SITE_NAME, withSiteNames } from '../scope/site-names.js';
import { addOldLatest, notAged } from './held-records.js';
import { AS_JSON } from './page.js';

// Nothing is rewritten when a site enters or leaves a limited member's scope. Their feed adds or removes its records.

/** When more sites than this have changed since a device last asked, starting it afresh is quicker. */
export const MOST_SCOPE_CHANGES = 250;

const scopeChangesOf = (member) => ({ workspaceId: member.workspaceId, audience: { $in: scopeGroupsOf(member) } });

/** Up to one more than `MOST_SCOPE_CHANGES` of the member's changes of scope that are numbered after `from`. */
export const findScopeChanges = async (member, { latest }, from) => {
  if (!(latest.scopeChanges > from)) return [];
  const options = { hint: changesIndexOf({ byAudience: true }), limit: MOST_SCOPE_CHANGES + 1 };
  return RECORDS.scopeChanges.collection.find({ ...scopeChangesOf(member), seq: { $gt: from } }, options).toArray();
};

/** Adds the sites, which are in scope, and all that a device holds because of them. */
export const addSites = async (page, workspace, siteIds) => {
  const now = nowInstant();
  const options = { conditionOf: (kind) => ({ ...notAged(kind, now), seq: { $gt: 0 } }), projection: AS_JSON };
  const rows = await findAtSites(page.actor, workspace, siteIds, options);
  for (const kind of KINDS) rows[kind].forEach(({ found }) => page.add(kind, found));
  await addOldLatest(page, workspace, 'locations', siteIds, now);
};

// What has aged is removed too: a device may not have dropped it yet, and could not once its parent had gone.
const removeSites = async (page, workspace, siteIds) => {
  const rows = await findAtSites(page.actor, workspace, siteIds);
  for (const kind of KINDS) rows[kind].forEach(({ id }) => page.addRemoval(kind, id));
};

// It gains or loses its site's name.
const addOwnWork = async (page, siteIds) => {
  const { workspaceId, userId } = page.actor;
  for (const kind of KINDS_WITH_SITE_NAME) {
    const own = { workspaceId, audience: userId, ...notAged(kind, nowInstant()) };
    for (const { found } of await findBy(kind, 'locationId', siteIds, own, AS_JSON)) page.add(kind, found);
  }
};

// Routes and the like, which belong to no one site.
const reviewMentions = async (page, { latest }, siteIds) => {
  for (const kind of KINDS.filter((one) => latest[one] && DECLARATIONS[one].underLimit.siteIdFields)) {
    const mentions = DECLARATIONS[kind].underLimit.siteIdFields.map((field) => ({ [field]: { $in: siteIds } }));
    const isVisible = visibilityCheckFor(page.actor, kind);
    for await (const record of RECORDS[kind].collection.find({ ...allowedByRole(page.actor, kind), $or: mentions })) {
      if (isVisible(record)) page.add(kind, record);
      else page.addRemoval(kind, record.id);
    }
  }
};

/** Brings a limited member's device into line at the sites that these changes of scope name. */
export const addScopeChanges = async (page, workspace, scopeChanges) => {
  if (!scopeChanges.length) return;
  const { has } = page.actor.scope;
  const siteIds = [...new Set(scopeChanges.map(({ siteId }) => siteId))];
  const lostIds = siteIds.filter((id) => !has(id));
  await Promise.all([
    addSites(page, workspace, siteIds.filter(has)),
    removeSites(page, workspace, lostIds),
    addOwnWork(page, siteIds),
    reviewMentions(page, workspace, siteIds),
  ]);
  page.dropRepeats();
};

/** Those of a limited member's departures that may concern their device, so that it hears nothing of other sites. */
export const departuresInScope = async (member, departures) => {
  const elsewhere = departures.map(({ siteId }) => siteId).filter((id) => id && !member.scope.has(id));
  const onceSeen = { ...scopeChangesOf(member), siteId: { $in: elsewhere } };
  const lostIds = new Set(elsewhere.length ? await RECORDS.scopeChanges.collection.distinct('siteId', onceSeen) : []);
  const isKnown = ({ siteId }) => !siteId || member.scope.has(siteId) || lostIds.has(siteId);
  return departures.filter(isKnown).map(({ ids, wasPrivate }) => {
    const seen = Object.entries(ids).filter(([kind]) => !wasPrivate || seesAll(member, kind));
    return { ids: Object.fromEntries(seen) };
  });
};

export const addSiteNames = async (page) => {
  const { actor, changes } = page;
  for (const kind of KINDS_WITH_SITE_NAME) {
    const records = page.recordsOf(kind);
    const named = await withSiteNames(actor, kind, records);
    if (named !== records) changes[kind] = named.map((record) => JSON.stringify(record));
  }
};
