import { dayOf, dayStart } from '@field-service/rules';
import { listsBy } from '../grouping.js';
import { readFields } from '../reads/look-ups.js';

// Other requests get their turn between pages.
const PAGE_SITES = 500;

const TASK_FIELDS = ['id', 'locationId', 'createdBy', 'dueAt', 'completedAt', 'completedBy', 'completedDistanceM'];

const readEvidence = async ({ member, programme, from, zone }, sites) => {
  const locationId = { $in: sites.map(({ id }) => id) };
  const since = { $gte: dayStart(from, zone) };
  const isRound = {
    locationId,
    programmeId: programme.id,
    status: 'completed',
    $or: [{ completedAt: since }, { dueAt: since }],
  };
  const tasks = await readFields(member, 'tasks', isRound, TASK_FIELDS);
  tasks.sort((a, b) => Date.parse(a.completedAt) - Date.parse(b.completedAt));
  const taskId = { $in: tasks.map(({ id }) => id) };
  const [moves, failures, defects] = await Promise.all([
    readFields(member, 'history', { taskId, action: 'rescheduled' }, ['taskId', 'actorId', 'from', 'to'], { at: 1 }),
    readFields(member, 'answers', { taskId, failed: true, deleted: false }, ['taskId', 'label'], { place: 1 }),
    readFields(member, 'defects', { locationId, status: 'open' }, ['locationId']),
  ]);
  return {
    tasksAt: listsBy(tasks, ({ locationId }) => locationId),
    movesOf: listsBy(moves, ({ taskId }) => taskId),
    failuresOf: listsBy(failures, ({ taskId }) => taskId),
    defectsAt: listsBy(defects, ({ locationId }) => locationId),
  };
};

/** The day that the programme set for a round. A person who gives its task a later date does not make it on time. */
const dueDayOf = ({ programme, zone }, standing, task, moves) => {
  if (standing.lastTaskId === task.id) return standing.lastDueOn;
  const own = moves.findLast(({ actorId }) => actorId === programme.id);
  if (own) return dayOf(own.to, zone);
  return task.createdBy === programme.id ? dayOf(moves[0]?.from ?? task.dueAt, zone) : programme.startOn;
};

const roundsAt = (request, site, standing, { tasksAt, movesOf, failuresOf, defectsAt }) => {
  const { from, to, today, zone } = request;
  const tasks = tasksAt(site.id);
  const rounds = tasks
    .map((task) => ({
      task,
      dueOn: dueDayOf(request, standing, task, movesOf(task.id)),
      doneOn: dayOf(task.completedAt, zone),
      failures: failuresOf(task.id),
    }))
    .filter(({ dueOn, doneOn }) => (dueOn <= to || doneOn <= to) && (dueOn >= from || doneOn >= from))
    .map((round) => ({ ...round, outcome: round.doneOn > to ? 'afterwards' : 'done' }));
  // The open task may have been completed since the standings were read.
  if (!standing.deleted && !rounds.some(({ task }) => task.id === standing.taskId)) {
    const dueOn = standing.nextDueOn;
    if (dueOn <= to) rounds.push({ dueOn, outcome: dueOn < today ? 'missed' : 'coming' });
    else if (!rounds.length) rounds.push({ dueOn, outcome: 'notDue' });
  }
  return rounds.map((round) => ({ ...round, site, standing, openDefects: defectsAt(site.id).length }));
};

/**
 * Resolves to a function that goes through a programme's rounds in a period, a page at a time, by site name. A round
 * counts if it was due, overdue or done in the period. Every covered site has at least one, and a site that has left
 * the programme has only those that were done.
 */
export const roundsIn = async (request) => {
  const { member, programme } = request;
  const fields = ['locationId', 'deleted', 'taskId', 'nextDueOn', 'lastTaskId', 'lastDueOn', 'lastDoneOn'];
  const found = await readFields(member, 'programmeSites', { programmeId: programme.id }, fields);
  const standings = new Map(found.map((standing) => [standing.locationId, standing]));
  const covered = { id: { $in: [...standings.keys()] } };
  const sites = await readFields(member, 'locations', covered, ['id', 'name', 'code', 'regionId'], { name: 1, id: 1 });
  return async function* () {
    for (let start = 0; start < sites.length; start += PAGE_SITES) {
      const page = sites.slice(start, start + PAGE_SITES);
      const evidence = await readEvidence(request, page);
      yield page.flatMap((site) => roundsAt(request, site, standings.get(site.id), evidence));
    }
  };
};
