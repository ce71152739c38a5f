import { addDays, DEFAULT_SPEED_KMH, problemOf, proposedDayOf } from '@field-service/rules';
import { planDay } from '@field-service/rules/planning/plan-day.js';
import { dayIn, NOW, pick, timeOn, ZONE } from './chance.mjs';
import { finishJob, JOBS, OBSTACLES, startJob } from './past-work.mjs';

// How much of each day is planned, from today on. The further off a day is, the more is left for what may come up.
const SHARES_PLANNED = [0.85, 0.9, 0.85, 0.8, 0.7, 0.6, 0.5];
// A small part of the planner's usual effort, which gives routes good enough to look at in no time.
const EFFORT = 500_000;

const START_OF_TODAY = timeOn(dayIn(0), 0);
const PLANNED_AT = timeOn(dayIn(-1), 16);

/** Each person's `stops` on a day, from those of the `tasks` that it can still do in time. */
const proposeDay = (day, share, { members, absences, tasks }) => {
  const dayBegins = timeOn(day, 0);
  // Today is planned from its start, so from the tasks that there were then.
  const isWanted = ({ createdAt, dueAt }) => createdAt < dayBegins && (dueAt < NOW || dueAt >= dayBegins);
  const setting = { zone: ZONE, speedKmh: DEFAULT_SPEED_KMH, now: START_OF_TODAY };
  const { problem } = problemOf({ day, members, absences, tasks: tasks.filter(isWanted), ...setting });
  const people = problem.people.map((person) => ({
    ...person,
    toS: person.fromS + Math.round((person.toS - person.fromS) * share),
  }));
  const plan = planDay({ ...problem, people, effort: EFFORT });
  return members.map(({ userId }) => proposedDayOf(userId, problem, plan, day, ZONE));
};

/** Does as much of a stop as its times say has been done by now. */
const catchUp = (worker, task, { arriveAt, leaveAt }) => {
  if (arriveAt < NOW) startJob(worker, task.id, arriveAt);
  const job = JOBS.find(({ title }) => title === task.title) ?? {};
  if (leaveAt < NOW) finishJob(worker, task.id, job, task.site, leaveAt);
};

/** What a dispatcher should notice: a fault that nobody has yet, and a deadline that falls before its planned day. */
const addTroubles = ({ dispatcher, sites }, { id, plannedOn }) => {
  dispatcher.queue('task.create', { title: 'Transformer alarm', locationId: pick(sites).id, urgent: true });
  dispatcher.queue('task.update', { id, dueAt: timeOn(addDays(plannedOn, -1), 17) });
  return dispatcher.send();
};

/** A locked gate, which the dispatcher has yet to rebook. */
const addNoAccess = ({ technicians }, site) => {
  const worker = technicians.find(({ region }) => region.id === site.regionId);
  const visit = { locationId: site.id, lat: site.lat, lng: site.lng, outcome: 'no_access', note: OBSTACLES[0] };
  worker.queue('visit.create', visit);
  return worker.send();
};

/** Plans the next seven days for all but one technician, who is away, and leaves some tasks still to plan. */
export const planWeek = async (utility) => {
  const { dispatcher, technicians, contractor, sites } = utility;
  const crew = [...technicians, contractor];
  const members = crew.map(({ member }) => member);
  const absence = { userId: technicians.at(-1).user.id, from: dayIn(0), to: dayIn(6) };
  dispatcher.queue('absence.create', absence);

  const waiting = new Map();
  for (const task of await dispatcher.list('/tasks', { status: 'pending' })) {
    const site = sites.find(({ id }) => id === task.locationId);
    waiting.set(task.id, { ...task, site, lat: site.lat, lng: site.lng, regionId: site.regionId });
  }
  const movable = [];
  SHARES_PLANNED.forEach((share, daysAhead) => {
    const plannedOn = dayIn(daysAhead);
    const days = proposeDay(plannedOn, share, { members, absences: [absence], tasks: [...waiting.values()] });
    days.forEach(({ userId, stops }, person) =>
      stops.forEach((stop, at) => {
        const task = waiting.get(stop.taskId);
        const edit = { id: task.id, assigneeId: userId, plannedOn, plannedOrder: at + 1 };
        waiting.delete(task.id);
        dispatcher.queue('task.update', edit, task.createdAt < PLANNED_AT ? PLANNED_AT : undefined);
        catchUp(crew[person], task, stop);
        if (daysAhead >= 2 && !task.programmeId) movable.push(edit);
      }),
    );
  });
  for (const person of [dispatcher, ...crew]) await person.send();
  await addTroubles(utility, movable[0]);
  await addNoAccess(utility, sites[0]);
};
