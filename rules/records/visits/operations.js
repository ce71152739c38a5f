import { distanceM } from '../../geo/distance.js';
import { invalidField } from '../../errors.js';
import { requireWholePosition } from '../../schemas/fields.js';
import { severityField } from '../defects/fields.js';
import { requireEvidenceFor } from '../tasks/overtaken.js';
import { visitSchema } from './fields.js';
import { reportIssue, reportNoAccess } from './outcomes.js';

// A visit is field evidence, so it is kept even if its site or task has since been deleted.
const logVisit = ({ severity, ...visit }, decision) => {
  const { locationId, taskId, lat = null, lng = null } = visit;
  requireWholePosition(lat, lng);
  const location = decision.findEver('locations', locationId);
  const task = taskId && decision.findEver('tasks', taskId);
  if (task) {
    requireEvidenceFor(task, decision, { outlivesTask: true });
    const wasHere = (entry) => entry.action === 'moved' && entry.from === locationId;
    if (task.locationId !== locationId && !decision.records.where('history', 'taskId', taskId).some(wasHere)) {
      throw invalidField('taskId', 'That task belongs to another site.');
    }
  }
  const verified = lat !== null;
  const logged = decision.create('visits', {
    ...visit,
    userId: decision.actor.userId,
    at: decision.at,
    receivedAt: decision.now,
    distanceM: verified ? distanceM({ lat, lng }, location) : null,
    verified,
  });
  if (logged.outcome === 'issue') reportIssue(logged, severity, decision);
  if (logged.outcome === 'no_access') reportNoAccess(logged, task, decision);
  return logged;
};

// `severity` is for the defect that an "Issue found" opens.
const schema = visitSchema.extend({ severity: severityField.optional() });

export const visitOperations = {
  'visit.create': { needs: 'visit.log', schema, run: logVisit },
};
