import { dayStart } from '@field-service/rules';
import { inWorkspace } from '../../models/define.model.js';
import { RECORDS } from '../../models/records.model.js';
import { REPORT_INDEXES } from '../../models/report-indexes.model.js';
import { siteConditionOf } from '../reads/look-ups.js';
import { visibleTo } from '../reads/visibility.js';
import { by, creditsTo } from '../reports/credit.js';

// Each search follows an order that edits leave alone, so a record that changes during a long download comes once.

const MOST_SORTED = 50_000;

// A task's date moves as it is worked on, so tasks go by id. A few are found by date and sorted, and many are read
// straight from the index of ids.
const tasksSearch = async (where, range) => {
  const live = (dates) => where((userId) => ({ $or: creditsTo(userId) }), { deleted: false, ...dates });
  const byId = { sort: { id: 1 }, hint: inWorkspace('id') };
  if (!range) return { query: live(), ...byId };
  const datings = [
    { completedAt: range },
    { completedAt: null, dueAt: range },
    { completedAt: null, dueAt: null, createdAt: range },
  ];
  const [query, hint] = [{ $or: datings.map(live) }, REPORT_INDEXES.tasks];
  const count = await RECORDS.tasks.collection.countDocuments(query, { hint, limit: MOST_SORTED });
  return { query, ...byId, ...(count < MOST_SORTED && { hint, allowDiskUse: true }) };
};

const SEARCHES = {
  tasks: tasksSearch,
  visits: (where, range) => ({
    query: where(by('userId'), { ...(range && { at: range }) }),
    sort: { at: 1 },
    hint: REPORT_INDEXES.visits,
  }),
  answers: (where, range) => ({
    query: where(by('answeredBy'), {
      deleted: false,
      parentGone: false,
      ...(range && { answeredAt: range }),
    }),
    hint: inWorkspace('locationId', 'kind', 'answeredAt'),
  }),
  defects: (where, range) => ({
    query: where(by('createdBy'), { deleted: false, ...(range && { createdAt: range }) }),
    sort: { createdAt: 1 },
  }),
};

/** The `query`, with its options, for the records of a kind that a member's export holds. */
export const searchFor = async (member, kind, { from, to, regionId, locationId, userId }, zone) => {
  const atSites = await siteConditionOf(member, { regionId, locationId });
  const where = (ofUser, condition) => ({
    $and: [visibleTo(member, kind), atSites, { ...(userId && ofUser(userId)), ...condition }],
  });
  const range = { ...(from && { $gte: dayStart(from, zone) }), ...(to && { $lt: dayStart(to, zone, 1) }) };
  return SEARCHES[kind](where, from || to ? range : null);
};
