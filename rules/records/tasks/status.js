import { can } from '../../access/permissions.js';

export const TASK_STATUSES = ['pending', 'active', 'completed'];

/** Every status change there is. `action` names it in history. */
export const STATUS_MOVES = [
  { from: 'pending', to: 'active', action: 'started', needs: 'task.work' },
  { from: 'active', to: 'completed', action: 'completed', needs: 'task.work' },
  { from: 'active', to: 'pending', action: 'paused', needs: 'task.work' },
  { from: 'completed', to: 'active', action: 'reopened', needs: 'task.reopen' },
];

export const movesFor = (member, task) =>
  STATUS_MOVES.filter((move) => move.from === task.status && can(member, move.needs, task));

export const isOpen = (task) => task.status !== 'completed' && !task.deleted;

export const isOverdue = (task, now) => task.dueAt !== null && task.dueAt < now && isOpen(task);

/** Sorts the most urgent first: those marked urgent, then the earliest due, undated last, and active on a tie. */
export const byUrgency = (a, b) => {
  if (!a.urgent !== !b.urgent) return a.urgent ? -1 : 1;
  if (a.dueAt === b.dueAt) return (b.status === 'active') - (a.status === 'active');
  if (a.dueAt === null || b.dueAt === null) return a.dueAt === null ? 1 : -1;
  return a.dueAt < b.dueAt ? -1 : 1;
};
