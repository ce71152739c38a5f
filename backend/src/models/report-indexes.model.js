import { inWorkspace } from './define.model.js';

/** Each holds every field that a report's figures need, so that adding them up reads no record. */
export const REPORT_INDEXES = {
  tasks: inWorkspace('completedAt', 'dueAt', 'createdAt', 'deleted', 'assigneeId', 'locationId', 'startedAt'),
  visits: inWorkspace('at', 'userId', 'locationId'),
};
