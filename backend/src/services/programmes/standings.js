import { complianceOn, dayOf, nowInstant } from '@field-service/rules';
import { RECORDS } from '../../models/records.model.js';
import { findVisible } from '../reads/lists.js';
import { pageOf } from '../reads/paging.js';
import { visibleTo } from '../reads/visibility.js';
import { catchUp } from './scheduler.js';

/** A page of a programme's sites, each with its state today. With `state`, only those in it. */
export const readStandings = async (member, programmeId, { state, limit, after }) => {
  const programme = await findVisible(member, 'programmes', programmeId);
  const { timeZone } = await catchUp(member.workspaceId);
  const stateOf = complianceOn(dayOf(nowInstant(), timeZone), programme);
  const query = {
    $and: [visibleTo(member, 'programmeSites'), { programmeId, deleted: false, locationId: { $gt: after } }],
  };
  const projection = { _id: 0, locationId: 1, lastDoneOn: 1, nextDueOn: 1 };
  const found = [];
  for await (const site of RECORDS.programmeSites.collection.find(query, {
    projection,
    sort: { locationId: 1 },
    batchSize: 2 * limit,
  })) {
    if (!state || stateOf(site) === state) found.push({ ...site, state: stateOf(site) });
    if (found.length > limit) break;
  }
  return pageOf(found, limit, ({ locationId }) => locationId);
};
