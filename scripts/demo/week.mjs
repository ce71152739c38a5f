import { distanceM } from '@field-service/rules';
import { between, dayIn, happens, OPENED_AT, pick, timeOn, weekdayOf, ZONE } from './chance.mjs';
import { INSPECTION } from './checklists.mjs';
import { CONTRACTED_JOB, JOBS, taskFor } from './past-work.mjs';

const OPEN_JOBS = 150;
const CONTRACTED_JOBS = 6;

export const addProgramme = async ({ dispatcher, inspectedId }) => {
  const { id } = await dispatcher.post('/programmes', {
    templateId: INSPECTION.id,
    every: { count: 1, unit: 'year' },
    leadDays: 21,
    startOn: OPENED_AT.slice(0, 10),
    lastDoneFieldId: inspectedId,
    timeZone: ZONE,
  });
  // This list is answered once the programme has made its tasks.
  await dispatcher.list(`/programmes/${id}/sites`);
};

const addOpenJobs = ({ dispatcher, contractor, sites }) => {
  const add = (job, site, fields) => {
    const dueAt = timeOn(dayIn(happens(0.06) ? -between(1, 4) : between(1, 14)), 17);
    dispatcher.queue('task.create', { ...taskFor(job, site), dueAt, ...fields }, timeOn(dayIn(-5), 9));
  };
  const contracted = sites.filter(({ regionId }) => regionId === contractor.region.id).slice(0, CONTRACTED_JOBS);
  contracted.forEach((site) => add(CONTRACTED_JOB, site, { assigneeId: contractor.user.id }));
  sites.slice(-OPEN_JOBS).forEach((site) => add(pick(JOBS), site));
  return dispatcher.send();
};

/** Takes a day's stops out of `waiting`: the task of the region that is due soonest, and its neighbours. */
const takeStops = (waiting, { region, base }) => {
  const nearestTo = (place) => (a, b) => distanceM(place, a.site) - distanceM(place, b.site);
  const local = [...waiting].filter(({ site }) => site.regionId === region.id);
  const stops = local.sort(nearestTo(local[0]?.site)).slice(0, between(2, 4));
  stops.forEach((task) => waiting.delete(task));
  return stops.sort(nearestTo(base));
};

/** Plans the next seven days for all but one technician, who is away, and leaves some tasks still to plan. */
export const planWeek = async (utility) => {
  const { dispatcher, technicians, sites } = utility;
  await addOpenJobs(utility);
  const open = await dispatcher.list('/tasks', { status: 'pending' });
  const waiting = new Set(
    open
      .filter(({ assigneeId }) => !assigneeId)
      .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt))
      .map(({ id, locationId }) => ({ id, site: sites.find((site) => site.id === locationId) })),
  );
  dispatcher.queue('absence.create', { userId: technicians.at(-1).user.id, from: dayIn(0), to: dayIn(6) });
  for (const plannedOn of [0, 1, 2, 3, 4, 5, 6].map(dayIn)) {
    for (const technician of technicians.slice(0, -1)) {
      if (!technician.weekdays.includes(weekdayOf(plannedOn))) continue;
      takeStops(waiting, technician).forEach(({ id }, plannedOrder) =>
        dispatcher.queue('task.update', { id, assigneeId: technician.user.id, plannedOn, plannedOrder }),
      );
    }
  }
  await dispatcher.send();
};
