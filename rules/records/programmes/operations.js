import { mergeEdit } from '../../engine/merge.js';
import { declareRefusals, invalidField, Refusal, validate } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { bodyOf, idField } from '../../schemas/fields.js';
import { formatCount } from '../../text.js';
import { requireAssignable } from '../tasks/assignment.js';
import { isOpen } from '../tasks/status.js';
import { isRepeatingTask } from './coverage.js';
import { newProgrammeSchema, programmeSchema } from './fields.js';

declareRefusals({
  too_many_programmes: [413, `A workspace holds at most ${LIMITS.programmes} programmes.`],
  too_many_repeats: [413, `A workspace holds at most ${formatCount(LIMITS.repeatingTasks)} repeating tasks.`],
});

/** Repeating tasks have a limit of their own, since each costs only one site. */
const requireRoom = (isRepeat, { records }) => {
  const count = records.all('programmes').filter((one) => !one.deleted && isRepeatingTask(one) === isRepeat).length;
  if (isRepeat && count >= LIMITS.repeatingTasks) throw new Refusal('too_many_repeats');
  if (!isRepeat && count >= LIMITS.programmes) throw new Refusal('too_many_programmes');
};

const requireReferences = ({ templateId, assigneeId, regionIds = [], lastDoneFieldId }, decision) => {
  if (templateId) decision.find('templates', templateId);
  requireAssignable(assigneeId, decision);
  regionIds.forEach((id) => decision.findEver('regions', id));
  if (lastDoneFieldId && decision.find('siteFields', lastDoneFieldId).kind !== 'date') {
    throw invalidField('lastDoneFieldId', 'Choose a site field that holds dates.');
  }
};

const repeatTask = (taskId, values, decision) => {
  const task = decision.find('tasks', taskId);
  if (!isOpen(task)) throw invalidField('taskId', 'Only an open task can be made to repeat.');
  const former = task.programmeId && decision.records.get('programmes', task.programmeId);
  if (former && !former.deleted) throw invalidField('taskId', 'That task repeats already.');
  const programme = decision.create('programmes', { ...values, locationIds: [task.locationId] });
  const round = { programmeId: programme.id, locationId: task.locationId, nextDueOn: programme.startOn, taskId };
  decision.create('programmeSites', { id: decision.newId(), ...round });
  decision.update('tasks', task, { programmeId: programme.id });
  return programme;
};

const createProgramme = ({ taskId, ...given }, decision) => {
  requireRoom(Boolean(taskId) || isRepeatingTask(given), decision);
  requireReferences(given, decision);
  const title = given.title ?? (given.templateId && decision.find('templates', given.templateId).title);
  if (!title) throw invalidField('title', 'Title is required.');
  const values = { ...given, title, createdBy: decision.actor.userId };
  return taskId ? repeatTask(taskId, values, decision) : decision.create('programmes', values);
};

const updateProgramme = ({ id, ...patch }, decision) => {
  const programme = decision.find('programmes', id);
  const isRepeat = isRepeatingTask({ ...programme, ...patch });
  if (isRepeat !== isRepeatingTask(programme)) requireRoom(isRepeat, decision);
  const changed = Object.entries(patch).filter(([field, value]) => value !== programme[field]);
  requireReferences(Object.fromEntries(changed), decision);
  return decision.update('programmes', programme, mergeEdit(programme, patch, { programmeId: id }, decision));
};

const exclusionsSchema = programmeSchema.pick({ excludedIds: true });

/** Adds to the list as it stands, so that two people who exclude different sites do not undo each other. */
const excludeSite = ({ id, locationId }, decision) => {
  const programme = decision.find('programmes', id);
  const excludedIds = [...new Set([...programme.excludedIds, locationId])];
  return decision.update('programmes', programme, validate(exclusionsSchema, { excludedIds }));
};

const deleteProgramme = ({ id }, decision) =>
  decision.update('programmes', decision.find('programmes', id), { deleted: true });

const managed = { needs: 'programme.manage', audit: ({ title }) => ({ name: title }) };

export const programmeOperations = {
  'programme.create': { ...managed, schema: newProgrammeSchema, run: createProgramme },
  'programme.update': { ...managed, schema: programmeSchema.partial(), run: updateProgramme },
  'programme.exclude': { ...managed, schema: bodyOf({ locationId: idField('Site') }), run: excludeSite },
  'programme.delete': { ...managed, schema: bodyOf({}), run: deleteProgramme },
  'programme.zone': {
    needs: 'programme.manage',
    serverOnly: true,
    schema: newProgrammeSchema.pick({ timeZone: true }),
    run: ({ id, timeZone }, decision) =>
      decision.update('programmes', decision.findEver('programmes', id), { timeZone }),
  },
};
