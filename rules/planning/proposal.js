import { z } from 'zod';
import { isInRegionsOf } from '../access/scope.js';
import { declareRefusals } from '../errors.js';
import { LIMITS } from '../limits.js';
import { memoised } from '../memoised.js';
import { bodyOf, dayField, idField } from '../schemas/fields.js';
import { formatCount } from '../text.js';
import { DAY_MS, dayOf, dayStart, toInstant } from '../time.js';
import { timetableOf } from './timetable.js';
import { secondsInto, shiftOf, whyUnavailable } from './workdays.js';

declareRefusals({
  too_many_people: [413, `Plan a day for at most ${LIMITS.plannedPeople} people at a time.`],
  too_many_tasks: [413, `A day is planned from at most ${formatCount(LIMITS.plannedTasks)} tasks. Narrow the choice.`],
});

export const proposalSchema = bodyOf({
  day: dayField('Day'),
  userIds: z.array(idField('Member'), { error: 'Choose who to plan for.' }).min(1, 'Choose who to plan for.'),
  taskIds: z.array(idField('Task'), { error: 'Tasks must be a list.' }).nullish(),
});

/** Why a proposal leaves a task out. */
export const LEFT_OUT_REASONS = {
  no_room: 'There is no room left in the day',
  out_of_reach: 'Too far or too long for one working day',
  due_too_soon: 'Nobody can finish it by its due time',
  nobody: 'Nobody in this plan can take it',
  assignee_away: 'Its assignee is not working that day',
  other_assignee: 'It is assigned to someone outside this plan',
  other_day: 'It is planned for another day',
  not_open: 'It is not an open task',
};

/** A plan for a day that has gone holds no more. */
export const standingPlanOf = ({ plannedOn, assigneeId }, today) =>
  assigneeId && plannedOn >= today ? plannedOn : null;

export const byPlannedOrder = (a, b) => (a.plannedOrder ?? Number.MAX_VALUE) - (b.plannedOrder ?? Number.MAX_VALUE);

/**
 * What `planDay` needs, and the tasks that are `left` out before it starts. Each of the open `tasks` has its site's
 * `lat`, `lng` and `regionId`. Nobody is given a task outside their regions. Today's plan starts `now`, and during
 * someone's hours it starts at the site where they last finished a task today, if `lastSites` has one by their id.
 */
export const problemOf = ({ day, members, absences, tasks, zone, speedKmh, now, lastSites = new Map() }) => {
  const today = dayOf(now, zone);
  const [start, end] = [day === today ? now : dayStart(day, zone), dayStart(day, zone, 1)];
  const working = members.filter((member) => !whyUnavailable(member, absences, day, zone));
  const people = working.map((member) => {
    const shift = shiftOf(member, day, zone);
    const fromS = day === today ? Math.max(shift.fromS, secondsInto(day, now, zone)) : shift.fromS;
    const start = fromS > shift.fromS ? lastSites.get(member.userId) : undefined;
    return { id: member.userId, ...shift, start, fromS };
  });

  const [chosenIds, workingIds] = [members, working].map((list) => new Set(list.map(({ userId }) => userId)));
  const isPlanned = (task) => Boolean(task.assigneeId) && task.plannedOn === day;
  const obstacleOf = (task) => {
    if (task.assigneeId && !chosenIds.has(task.assigneeId)) return 'other_assignee';
    if (task.assigneeId && !workingIds.has(task.assigneeId)) return 'assignee_away';
    return !isPlanned(task) && standingPlanOf(task, today) ? 'other_day' : null;
  };

  // Urgent first, then what is due by that day, then each later day in turn, and undated work last.
  const laterRankOf = memoised((dueAt) => (dueAt ? Date.parse(dayOf(dueAt, zone)) / DAY_MS + 2 : 2 ** 29));
  const rankOf = ({ urgent, dueAt }) => {
    if (urgent) return 0;
    return dueAt && dueAt < end ? 1 : laterRankOf(dueAt);
  };
  const personIdsOf = (task) => {
    if (task.assigneeId) return [task.assigneeId];
    const takers = working.filter((member) => isInRegionsOf(member, task));
    return takers.length < working.length ? takers.map(({ userId }) => userId) : undefined;
  };
  const jobOf = (task) => ({
    id: task.id,
    locationId: task.locationId,
    lat: task.lat,
    lng: task.lng,
    durationS: task.durationMin * 60,
    dueS: task.dueAt && task.dueAt >= start && task.dueAt < end ? secondsInto(day, task.dueAt, zone) : undefined,
    rank: rankOf(task),
    goesFirst: task.urgent && !task.dueAt,
    personIds: personIdsOf(task),
    isPlanned: isPlanned(task),
  });

  const candidates = tasks.filter((task) => !obstacleOf(task));
  candidates.sort((a, b) => byPlannedOrder(a, b) || (a.id < b.id ? -1 : 1));
  const left = tasks.filter(obstacleOf).map((task) => ({ taskId: task.id, reason: obstacleOf(task) }));
  return { problem: { people, tasks: candidates.map(jobOf), speedKmh }, left };
};

/** One person's part of a solved problem, as the API gives it. Someone who is away has no stops. */
export const proposedDayOf = (userId, problem, plan, day, zone) => {
  const person = problem.people.find(({ id }) => id === userId);
  if (!person) return { userId, stops: [], travelMin: 0 };
  const { taskIds } = plan.people.find(({ id }) => id === userId);
  const stops = taskIds.map((taskId) => problem.tasks.find(({ id }) => id === taskId));
  const { times, travelS } = timetableOf(person, stops, problem.speedKmh);
  const startMs = Date.parse(dayStart(day, zone));
  const instantAt = (seconds) => toInstant(startMs + seconds * 1000);
  return {
    userId,
    stops: times.map(({ arriveS, leaveS }, index) => ({
      taskId: taskIds[index],
      arriveAt: instantAt(arriveS),
      leaveAt: instantAt(leaveS),
    })),
    travelMin: Math.round(travelS / 60),
  };
};
