import { inTimeOrder } from '../../index.js';

const STATUS_AFTER = {
  started: 'active',
  reopened: 'active',
  paused: 'pending',
  completed: 'completed',
  completion_counted: 'completed',
};

/** The status that someone who read these history entries in order would expect. */
export const statusAtEndOf = (history) =>
  [...history].sort(inTimeOrder).reduce((status, { action }) => {
    if (action === 'assigned' && status === 'active') return 'pending';
    return STATUS_AFTER[action] ?? status;
  }, 'pending');
