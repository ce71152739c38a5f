import {
  baseOf,
  byPlannedOrder,
  counted,
  dayStart,
  DEFAULT_WORKDAY,
  distanceM,
  memoised,
  shiftOf,
  standingPlanOf,
  timetableOf,
  travelSeconds,
  whyUnavailable,
} from '@field-service/rules';
import { addTo } from '../lists';

// A move is `{seen, place}`: a task as it was stored when the move was decided, and the `assigneeId`, `plannedOn` and
// `plannedOrder` that it is to have. Moves are kept in a Map by task id.

export const cellKeyOf = (userId, day) => `${userId}|${day}`;

/**
 * The open tasks as they stand after any `moves`: those `planned`, by cell and in order, and those `unplanned`. A task
 * that has only been moved here has no `updatedAt`.
 */
export const sortOntoBoard = (openTasks, moves, today) => {
  const planned = new Map();
  const unplanned = [];
  for (const stored of openTasks) {
    const task = moves?.has(stored.id) ? { ...stored, ...moves.get(stored.id).place, updatedAt: null } : stored;
    if (task.plannedOn && standingPlanOf(task, today)) addTo(planned, cellKeyOf(task.assigneeId, task.plannedOn), task);
    else unplanned.push(task);
  }
  planned.forEach((tasks) => tasks.sort(byPlannedOrder));
  return { planned, unplanned };
};

// Time zones are slow to work with, and most of a crew share their hours.
const hoursOn = memoised((key) => {
  const [day, zone, from, to] = key.split('|');
  return { ...shiftOf({ workday: { from, to } }, day, zone), startMs: Date.parse(dayStart(day, zone)) };
});

/**
 * When someone whose shift has begun reaches their next `job`, in ms. They are there if they have started it. Otherwise
 * they set off from the last task that they finished, or else from their base, once they had been given the job.
 */
const arrivalAt = (job, { base, shiftMs, lastDone }, { siteOf, speedKmh, now }) => {
  const [nowMs, { status, startedAt, updatedAt }] = [Date.parse(now), job.task];
  if (status === 'active' && startedAt) return Math.max(Date.parse(startedAt), nowMs - job.durationS * 1000);
  const setOffMs = Math.max(shiftMs, Date.parse(updatedAt ?? now), lastDone ? Date.parse(lastDone.completedAt) : 0);
  return Math.max(nowMs, setOffMs + travelSeconds(lastDone ? siteOf(lastDone) : base, job, speedKmh) * 1000);
};

/**
 * One person's day: its `stops` with their times, its hours, and its `warnings`. Today has only the hours, the work and
 * the travel still left. `lastDoneBy` holds the task that each person finished last today.
 */
export const cellOf = (member, day, tasks, setting) => {
  const { siteOf, absences, zone, speedKmh, now, lastDoneBy } = setting;
  const away = whyUnavailable(member, absences, day, zone);
  const [base, { from, to }] = [baseOf(member), member.workday ?? DEFAULT_WORKDAY];
  const { startMs, toS, fromS: usualS } = hoursOn([day, zone, from, to].join('|'));
  const secondsAt = (ms) => Math.floor((ms - startMs) / 1000);
  const fromS = Math.max(usualS, secondsAt(Date.parse(now)));
  const jobs = tasks.flatMap((task) => {
    const site = siteOf(task);
    return site
      ? { id: site.id, name: site.name, lat: site.lat, lng: site.lng, durationS: task.durationMin * 60, task }
      : [];
  });
  const shift = { base, shiftMs: startMs + usualS * 1000, lastDone: lastDoneBy.get(member.userId) };
  const isUnderWay = jobs.length > 0 && fromS > usualS;
  const leavesBaseS = isUnderWay
    ? secondsAt(arrivalAt(jobs[0], shift, setting)) - travelSeconds(base, jobs[0], speedKmh)
    : fromS;
  const { times, workS: wholeWorkS, endS } = timetableOf({ base, fromS: leavesBaseS }, jobs, speedKmh);
  const workS = wholeWorkS - (isUnderWay ? Math.max(0, fromS - times[0].arriveS) : 0);
  const travelS = endS - fromS - workS;
  const stops = jobs.map((job, at) => ({
    ...job,
    ...times[at],
    // No plan can meet a deadline that has passed already.
    isLate: job.task.dueAt > now && Date.parse(job.task.dueAt) < startMs + times[at].leaveS * 1000,
  }));
  const late = stops.filter(({ isLate }) => isLate).length;
  const warnings = [
    stops.length && away && 'Work on a day off',
    stops.length && !away && endS > toS && 'Overfull',
    late && `${counted(late, 'deadline')} missed`,
  ].filter(Boolean);
  const availableS = away ? 0 : Math.max(0, toS - fromS);
  return {
    key: cellKeyOf(member.userId, day),
    member,
    day,
    away,
    base,
    tasks,
    stops,
    workS,
    travelS,
    availableS,
    warnings,
  };
};

/** The places that make these tasks a person's day, in this order, as `[taskId, place]`. */
export const placesInDay = (taskIds, assigneeId, plannedOn) =>
  taskIds.map((id, at) => [id, { assigneeId, plannedOn, plannedOrder: at + 1 }]);

export const planSlotOf = ({ assigneeId, plannedOn, plannedOrder }) => ({ assigneeId, plannedOn, plannedOrder });

export const offThePlan = (assigneeId) => ({ assigneeId, plannedOn: null, plannedOrder: null });

export const isRealMove = ({ seen, place }) => Object.keys(place).some((field) => place[field] !== seen[field]);

// No real day has more stops, and fitting a lasso's thousands one by one would freeze the screen.
const MOST_FITTED = 100;

/** Where in a `day` a task adds the least travel, after any work that is urgent or started. The latest wins a tie. */
const cheapestPlace = (day, task, base, siteOf) => {
  const [points, site] = [[base, ...day.map(siteOf), base], siteOf(task)];
  const metres = (from, to) => (from && to ? distanceM(from, to) : 0);
  const detourAt = (at) => metres(points[at], site) + metres(site, points[at + 1]) - metres(points[at], points[at + 1]);
  const earliest = day.findLastIndex(({ urgent, status }) => urgent || status === 'active') + 1;
  let best = day.length;
  for (let at = best - 1; at >= earliest; at -= 1) if (detourAt(at) < detourAt(best) - 1) best = at;
  return best;
};

/** A cell's tasks with more: an urgent one goes first, another follows the work at its site, or else fits the route. */
export const withAdded = ({ tasks, base }, added, siteOf) => {
  const addedIds = new Set(added.map(({ id }) => id));
  const day = [...added.filter(({ urgent }) => urgent), ...tasks.filter(({ id }) => !addedIds.has(id))];
  for (const task of added.filter(({ urgent }) => !urgent)) {
    const afterSameSite = day.findLastIndex(({ locationId }) => locationId === task.locationId) + 1;
    day.splice(
      afterSameSite || (day.length < MOST_FITTED ? cheapestPlace(day, task, base, siteOf) : day.length),
      0,
      task,
    );
  }
  return day;
};
