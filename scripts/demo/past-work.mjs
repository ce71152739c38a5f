import { addDays, dayOf } from '@field-service/rules';
import { between, dayIn, happens, near, pick, random, timeOn, workdayAgo, ZONE } from './chance.mjs';
import { answerTo, anySeverity, BATTERY_TEST, INSPECTION } from './checklists.mjs';

const DAYS = 182;
const CALL_OUTS = 240;
const ISSUES = ['Oil weeping from a gasket', 'Roof leaks over the switchgear', 'Earth strap is corroded'];
export const OBSTACLES = ['The padlock has been changed', 'The track is flooded', 'A vehicle blocks the gate'];

export const CONTRACTED_JOB = { title: 'Clear vegetation', durationMin: 90 };
export const JOBS = [
  BATTERY_TEST,
  { title: 'Replace the gate lock', durationMin: 30 },
  { title: 'Investigate an alarm', durationMin: 45 },
  { title: 'Take an oil sample', durationMin: 40 },
  { title: 'Thermal survey', durationMin: 60 },
  { title: 'Test the protection relays', durationMin: 90 },
  { title: 'Service the circuit breaker', durationMin: 120 },
];

/** A task's fields for a job, which may be a template. */
export const taskFor = ({ id, title, durationMin }, site) => ({
  templateId: id,
  title,
  durationMin,
  locationId: site.id,
});

// Most work is logged at its site, some from the road, and some with no position.
const positionAt = (site) => (happens(0.05) ? {} : near(site, happens(0.04) ? 0.06 : 0.0004));

export const startJob = (worker, taskId, at) =>
  worker.queue('task.status', { id: taskId, from: 'pending', status: 'active' }, at);

/** Answers a started task's checks, completes it and logs the visit. */
export const finishJob = (worker, taskId, { checks = [] }, site, at) => {
  const position = positionAt(site);
  for (const check of checks.filter(({ required }) => required)) {
    worker.queue('answer.set', { taskId, ...answerTo(check) }, at);
  }
  worker.queue('task.status', { id: taskId, from: 'active', status: 'completed', ...position }, at);
  const found = happens(0.04) ? { outcome: 'issue', note: pick(ISSUES), severity: anySeverity() } : { outcome: 'done' };
  worker.queue('visit.create', { locationId: site.id, taskId, ...position, ...found }, at);
};

const doJob = (dispatcher, worker, job, site, day) => {
  const dueAt = timeOn(addDays(day, happens(0.94) ? between(0, 5) : -between(1, 3)), 18);
  const fields = { ...taskFor(job, site), assigneeId: worker.user.id, dueAt };
  const taskId = dispatcher.queue('task.create', fields, timeOn(day, 9 - 10 * 24));
  const hour = 8.5 + random() * 6;
  if (happens(0.06)) {
    const visit = { locationId: site.id, taskId, ...positionAt(site), outcome: 'no_access', note: pick(OBSTACLES) };
    worker.queue('visit.create', visit, timeOn(day, hour - 24));
  }
  startJob(worker, taskId, timeOn(day, hour));
  finishJob(worker, taskId, job, site, timeOn(day, hour + (job.durationMin / 60) * (0.6 + random())));
};

export const addPastWork = async ({ dispatcher, technicians, contractor, sites }) => {
  const localTo = (site) => pick(technicians.filter(({ region }) => region.id === site.regionId));
  for (const site of sites.filter(({ inspectedOn }) => inspectedOn >= dayIn(-DAYS))) {
    doJob(dispatcher, localTo(site), INSPECTION, site, site.inspectedOn);
  }
  for (let count = 0; count < CALL_OUTS; count += 1) {
    const [site, day] = [pick(sites), workdayAgo(between(1, DAYS))];
    if (site.regionId === contractor.region.id && happens(0.3))
      doJob(dispatcher, contractor, CONTRACTED_JOB, site, day);
    else doJob(dispatcher, localTo(site), pick(JOBS), site, day);
  }
  for (const person of [dispatcher, contractor, ...technicians]) await person.send();
};

/** Closes most of the older defects, and gives some of the others a task that fixes them. */
export const followUpDefects = async ({ dispatcher }) => {
  for (const { id, locationId, text, createdAt } of await dispatcher.list('/defects')) {
    const closedOn = addDays(dayOf(createdAt, ZONE), between(3, 30));
    if (closedOn < dayIn(0) && happens(0.8)) {
      dispatcher.queue('defect.close', { id, reason: 'Repaired and checked' }, timeOn(closedOn, 15));
    } else if (happens(0.4)) {
      const dueAt = timeOn(dayIn(between(2, 9)), 17);
      dispatcher.queue('task.create', { title: `Fix: ${text}`, locationId, defectId: id, dueAt });
    }
  }
  await dispatcher.send();
};

/** The past has only just reached the server. Reading its notices leaves the bell to this week's. */
export const readOldNews = ({ dispatcher, contractor, technicians }, admin) =>
  Promise.all(
    [admin, dispatcher, contractor, ...technicians].map(async (person) => {
      for (const { id } of await person.list('/inbox')) person.queue('inbox.read', { id });
      await person.send();
    }),
  );
