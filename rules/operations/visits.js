import { distanceM } from '../distance.js';
import { invalidField } from '../errors.js';
import { visitSchema } from '../schemas/records.js';
import { requireEvidenceFor } from './task-sight.js';

// A visit is field evidence, so it is kept even if its site or task has since been deleted.
const logVisit = ({ id, locationId, outcome, note = '', lat = null, lng = null, taskId = null }, decision) => {
  if ((lat === null) !== (lng === null)) throw invalidField('lat', 'Give both latitude and longitude, or neither.');
  const location = decision.findEver('locations', locationId);
  if (taskId) {
    const task = decision.findEver('tasks', taskId);
    requireEvidenceFor(task, decision);
    const wasHere = (entry) => entry.action === 'moved' && entry.from === locationId;
    if (task.locationId !== locationId && !decision.records.where('history', 'taskId', taskId).some(wasHere)) {
      throw invalidField('taskId', 'That task belongs to another site.');
    }
  }
  const verified = lat !== null;
  return decision.create('visits', id, {
    locationId,
    taskId,
    userId: decision.actor.userId,
    at: decision.at,
    receivedAt: decision.now,
    lat,
    lng,
    distanceM: verified ? distanceM({ lat, lng }, location) : null,
    verified,
    outcome,
    note,
  });
};

export const visitOperations = {
  'visit.create': { kind: 'visits', needs: 'visit.log', schema: visitSchema, run: logVisit },
};
