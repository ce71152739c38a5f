import { addDays, dayOf, isRepeatingTask, nowInstant } from '@field-service/rules';
import { ProgrammeProgress } from '../../models/programmes.model.js';
import { RECORDS } from '../../models/records.model.js';
import { only } from '../reads/projection.js';

// A workspace may have a thousand repeating tasks, and any number of deleted programmes. Keeping each up takes several
// queries, so those that are owed nothing are first found together.

const batchSize = 5000;

const readBy = async (field, { collection }, query, ...fields) => {
  const found = await collection.find(query, { projection: only(field, ...fields), batchSize }).toArray();
  return new Map(found.map((one) => [one[field], one]));
};

/** Those of the repeating tasks whose site is as it was at their last review, and whose next task is made or not due. */
const findIdleRepeats = async (repeats, progress, { id: workspaceId, latest, timeZone }) => {
  const isBehind = ({ id }) => progress.get(id).siteSeq < latest.locations;
  const siteIds = repeats.filter(isBehind).map(({ locationIds }) => locationIds[0]);
  const sites = siteIds.length && (await readBy('id', RECORDS.locations, { workspaceId, id: { $in: siteIds } }, 'seq'));
  const noTask = { workspaceId, programmeId: { $in: repeats.map(({ id }) => id) }, deleted: false, taskId: null };
  const waiting = await readBy('programmeId', RECORDS.programmeSites, noTask, 'nextDueOn');
  const today = dayOf(nowInstant(), timeZone);

  const idle = repeats.filter((repeat) => {
    const { id, locationIds, paused, leadDays } = repeat;
    const hasSiteChanged = isBehind(repeat) && sites.get(locationIds[0])?.seq > progress.get(id).siteSeq;
    const isDue = !paused && waiting.has(id) && waiting.get(id).nextDueOn <= addDays(today, leadDays);
    return !hasSiteChanged && !isDue;
  });
  const passed = { workspaceId, id: { $in: idle.filter(isBehind).map(({ id }) => id) } };
  if (siteIds.length) await ProgrammeProgress.collection.updateMany(passed, { $max: { siteSeq: latest.locations } });
  return idle;
};

/** The workspace's programmes that may be owed something. */
export const findOwed = async (workspace) => {
  const workspaceId = workspace.id;
  const [programmes, progress] = await Promise.all([
    RECORDS.programmes.collection.find({ workspaceId }, { projection: { json: 0 }, batchSize }).toArray(),
    readBy('id', ProgrammeProgress, { workspaceId }, 'programmeSeq', 'siteSeq'),
  ]);
  const reviewed = programmes.filter(
    ({ id, seq, timeZone }) => progress.get(id)?.programmeSeq === seq && timeZone === workspace.timeZone,
  );
  const repeats = reviewed.filter((programme) => !programme.deleted && isRepeatingTask(programme));
  const idleRepeats = repeats.length ? await findIdleRepeats(repeats, progress, workspace) : [];
  const idle = new Set([...reviewed.filter(({ deleted }) => deleted), ...idleRepeats]);
  return programmes.filter((programme) => !idle.has(programme));
};
