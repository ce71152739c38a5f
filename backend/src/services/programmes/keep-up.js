import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, coverageOf, dayOf, importedDoneOf, nowInstant, sharesOf } from '@field-service/rules';
import { ProgrammeProgress } from '../../models/programmes.model.js';
import { RECORDS } from '../../models/records.model.js';
import { only } from '../reads/projection.js';
import { actAsProgramme, reviewSites } from './reviews.js';

const batchSize = 5000;
// Time for a waiting write, which takes several turns of the event loop, to finish.
const PAUSE_MS = 25;

const findStandings = ({ workspaceId, id }, condition) =>
  RECORDS.programmeSites.collection
    .find(
      { workspaceId, programmeId: id, deleted: false, ...condition },
      { projection: { _id: 0, locationId: 1 }, batchSize },
    )
    .toArray();

const findSitesAfter = ({ workspaceId, lastDoneFieldId }, seq, ids) => {
  const lastDone = lastDoneFieldId ? [`fields.${lastDoneFieldId}`] : [];
  const fields = ['id', 'lat', 'lng', 'regionId', 'type', 'deleted', ...lastDone];
  const projection = only(...fields);
  const query = { workspaceId, seq: { $gt: seq }, ...(ids && { id: { $in: ids } }) };
  return RECORDS.locations.collection.find(query, { projection, batchSize }).toArray();
};

const findJoinedIds = async (programme, condition) =>
  (await findStandings(programme, condition)).map(({ locationId }) => locationId);

/** The `sites` changed after `seq` that may concern the programme, and the ids of at least those that have joined it. */
const findChanged = async (programme, seq) => {
  if (programme.locationIds.length) {
    const joinedIds = new Set(await findJoinedIds(programme));
    const ids = [...new Set([...programme.locationIds, ...joinedIds])];
    return { sites: await findSitesAfter(programme, seq, ids), joinedIds };
  }
  const sites = await findSitesAfter(programme, seq);
  const amongThem = seq ? { locationId: { $in: sites.map(({ id }) => id) } } : {};
  return { sites, joinedIds: new Set(await findJoinedIds(programme, amongThem)) };
};

/** Those of the sites changed after `seq` that are in the programme, or should be, with the first turn of each newcomer. */
const sitesToReview = async (programme, seq, isFirstTime, today) => {
  const { sites, joinedIds } = await findChanged(programme, seq);
  const covers = coverageOf(programme);
  const concerned = sites.filter((site) => covers(site) || joinedIds.has(site.id));
  // A first review that was cut short is spread over all its sites again, so that each gets the turn that it would have.
  const newcomers = concerned.filter(
    (site) => covers(site) && !importedDoneOf(programme, site) && (isFirstTime || !joinedIds.has(site.id)),
  );
  // With 100,000 sites, each of these steps takes long enough that other requests should not wait for all three.
  const letOthersFinish = () => sites.length > batchSize && sleep(PAUSE_MS);
  await letOthersFinish();
  sharesOf(newcomers).forEach((share, n) => (newcomers[n].share = share));
  await letOthersFinish();
  // A site that joins later gets its whole lead time.
  const joinedOn = isFirstTime ? undefined : addDays(today, programme.leadDays);
  return concerned.map(({ id, share }) => ({ locationId: id, share, joinedOn }));
};

const reviewChanges = async (programme, workspace, today, signal) => {
  const key = { workspaceId: workspace.id, id: programme.id };
  const reached = { programmeSeq: programme.seq, siteSeq: workspace.latest.locations ?? 0 };
  const progress = await ProgrammeProgress.collection.findOne(key);
  const isUnchanged = progress?.programmeSeq === reached.programmeSeq;
  if (isUnchanged && (programme.deleted || progress.siteSeq >= reached.siteSeq)) return;
  const sites = await sitesToReview(programme, isUnchanged ? progress.siteSeq : 0, !progress, today);
  await reviewSites(programme, sites, today, signal);
  await ProgrammeProgress.collection.updateOne(key, { $set: reached }, { upsert: true });
};

/** Does all that one programme is owed by now. Any number of processes may run it, at once or after any downtime. */
export const keepUp = async (programme, workspace, signal) => {
  const { timeZone } = workspace;
  if (programme.timeZone !== timeZone) {
    await actAsProgramme(programme, () => [{ op: 'programme.zone', payload: { id: programme.id, timeZone } }]);
    const corrected = await RECORDS.programmes.collection.findOne({ workspaceId: workspace.id, id: programme.id });
    return keepUp({ ...corrected, timeZone }, workspace, signal);
  }
  const today = dayOf(nowInstant(), timeZone);
  await reviewChanges(programme, workspace, today, signal);
  if (programme.deleted || programme.paused) return;
  const isDue = { taskId: null, nextDueOn: { $lte: addDays(today, programme.leadDays) } };
  await reviewSites(programme, await findStandings(programme, isDue), today, signal);
};
