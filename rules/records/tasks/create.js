import { seesSite } from '../../access/scope.js';
import { invalidField, Refusal, validate } from '../../errors.js';
import { plainName } from '../../text.js';
import { codeKeyOf } from '../locations/fields.js';
import { assignment, requireAssignable } from './assignment.js';
import { taskSchema } from './fields.js';

const essentials = taskSchema.pick({ title: true, locationId: true });

/** Two titles name the same job if their keys are equal: letter case and spacing are ignored. */
export const titleKeyOf = (title) => plainName(title).trim();

const siteIdOf = ({ locationId, locationCode }, { actor, records }) => {
  if (locationCode === undefined) return locationId;
  const [site] = records.where('locations', 'codeKey', codeKeyOf({ code: locationCode }));
  if (!site || !seesSite(actor, site.id, records)) {
    throw new Refusal('not_found', { what: 'site code', fields: { locationCode: 'No site has that code.' } });
  }
  if (locationId && locationId !== site.id) throw invalidField('locationCode', 'That code belongs to another site.');
  return site.id;
};

const withTemplate = (task, decision) => {
  if (!task.templateId) return task;
  const template = decision.find('templates', task.templateId);
  return {
    ...task,
    title: task.title ?? template.title,
    description: task.description ?? template.description,
    durationMin: task.durationMin ?? template.durationMin ?? undefined,
  };
};

const requireNoneOpen = ({ locationId, title }, site, { records }) => {
  const key = titleKeyOf(title);
  const twin = records.where('tasks', 'openAtSite', locationId).find((task) => titleKeyOf(task.title) === key);
  if (twin) throw new Refusal('task_exists', { name: site.name, title: twin.title, taskId: twin.id });
};

/** Makes a task as `task.create` does. Another kind's rule may call it, with fields that no caller can set. */
export const createTask = ({ locationCode, unlessOpen, ...given }, decision) => {
  const task = withTemplate({ ...given, locationId: siteIdOf({ ...given, locationCode }, decision) }, decision);
  if (!task.title || !task.locationId) validate(essentials, task);
  requireAssignable(task.assigneeId, decision);
  const site = decision.find('locations', task.locationId);
  if (task.defectId && decision.find('defects', task.defectId).locationId !== site.id) {
    throw invalidField('defectId', 'That defect belongs to another site.');
  }
  if (unlessOpen) requireNoneOpen(task, site, decision);
  return decision.create('tasks', {
    ...task,
    ...assignment(task.assigneeId ?? null, decision),
    createdBy: decision.actor.userId,
    createdAt: decision.at,
  });
};
