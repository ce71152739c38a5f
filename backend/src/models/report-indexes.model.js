import { inWorkspace } from './define.model.js';

/** Each holds every field that a report's figures need, so that adding them up reads no record. */
export const REPORT_INDEXES = {
  tasks: inWorkspace(
    'completedAt',
    'dueAt',
    'createdAt',
    'deleted',
    'assigneeId',
    'locationId',
    'startedAt',
    'completedBy',
  ),
  visits: inWorkspace('at', 'userId', 'locationId', 'outcome'),
};

/** The history entries that show that work on a task was broken off. */
export const IS_BREAK = { action: { $in: ['paused', 'reopened'] } };

/** Few entries are breaks, so this costs the others nothing. */
export const PARTIAL_REPORT_INDEXES = {
  history: [[inWorkspace('action', 'at'), { partialFilterExpression: IS_BREAK }]],
};
