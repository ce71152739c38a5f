import {
  baseOf,
  byPlannedOrder,
  counted,
  dayStart,
  DEFAULT_WORKDAY,
  memoised,
  shiftOf,
  standingPlanOf,
  timetableOf,
} from '@field-service/rules';
import { whyUnavailable } from './away';

// A move is `{seen, place}`: a task as it was stored when the move was decided, and the `assigneeId`, `plannedOn` and
// `plannedOrder` that it is to have. Moves are kept in a Map by task id.

export const cellKeyOf = (userId, day) => `${userId}|${day}`;

/** The open tasks as they stand after any `moves`: those `planned`, by cell and in order, and those `unplanned`. */
export const sortOntoBoard = (openTasks, moves, today) => {
  const planned = new Map();
  const unplanned = [];
  for (const stored of openTasks) {
    const task = moves?.has(stored.id) ? { ...stored, ...moves.get(stored.id).place } : stored;
    const key = standingPlanOf(task, today) && cellKeyOf(task.assigneeId, task.plannedOn);
    if (!key) unplanned.push(task);
    else if (planned.has(key)) planned.get(key).push(task);
    else planned.set(key, [task]);
  }
  planned.forEach((tasks) => tasks.sort(byPlannedOrder));
  return { planned, unplanned };
};

// Time zones are slow to work with, and most of a crew share their hours.
const hoursOn = memoised((key) => {
  const [day, zone, from, to] = key.split('|');
  return { ...shiftOf({ workday: { from, to } }, day, zone), startMs: Date.parse(dayStart(day, zone)) };
});

/** One person's day: its `stops` with their times, its hours, and its `warnings`. Today has only the hours still left. */
export const cellOf = (member, day, tasks, { siteOf, absences, zone, speedKmh, now }) => {
  const away = whyUnavailable(member, absences, day, zone);
  const [base, { from, to }] = [baseOf(member), member.workday ?? DEFAULT_WORKDAY];
  const { startMs, toS, fromS: usualS } = hoursOn([day, zone, from, to].join('|'));
  const fromS = Math.max(usualS, Math.floor((Date.parse(now) - startMs) / 1000));
  const jobs = tasks.flatMap((task) => {
    const site = siteOf(task);
    return site
      ? { id: site.id, name: site.name, lat: site.lat, lng: site.lng, durationS: task.durationMin * 60, task }
      : [];
  });
  const { times, travelS, workS, endS } = timetableOf({ base, fromS }, jobs, speedKmh);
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

/** A day's tasks with more: an urgent one goes first, another follows the work at its site, and the rest go last. */
export const withAdded = (tasks, added) => {
  const addedIds = new Set(added.map(({ id }) => id));
  const day = tasks.filter(({ id }) => !addedIds.has(id));
  for (const task of added.filter(({ urgent }) => !urgent)) {
    day.splice(day.findLastIndex(({ locationId }) => locationId === task.locationId) + 1 || day.length, 0, task);
  }
  return [...added.filter(({ urgent }) => urgent), ...day];
};
