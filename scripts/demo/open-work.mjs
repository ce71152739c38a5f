import { between, dayIn, OPENED_AT, pick, timeOn, ZONE } from './chance.mjs';
import { INSPECTION } from './checklists.mjs';
import { CONTRACTED_JOB, JOBS, taskFor } from './past-work.mjs';

const OPEN_JOBS = 240;
const OVERDUE_JOBS = 2;
const CONTRACTED_JOBS = 12;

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

export const addOpenJobs = ({ dispatcher, contractor, sites }) => {
  const add = (job, site, dueInDays, fields) => {
    const dueAt = timeOn(dayIn(dueInDays), 17);
    dispatcher.queue('task.create', { ...taskFor(job, site), dueAt, ...fields }, timeOn(dayIn(-5), 9));
  };
  const contracted = sites.filter(({ regionId }) => regionId === contractor.region.id).slice(0, CONTRACTED_JOBS);
  contracted.forEach((site) => add(CONTRACTED_JOB, site, between(4, 10), { assigneeId: contractor.user.id }));
  sites.slice(-OPEN_JOBS).forEach((site, at) => add(pick(JOBS), site, at < OVERDUE_JOBS ? -1 : between(2, 18)));
  return dispatcher.send();
};
