import { horizonOf, nowInstant } from '@field-service/rules';
import { bodyOf, http } from './http';
import { fetchAll } from './pages';

// Records that are too old for a device to hold.

export const fetchOlderPage = (kind, filters, after) =>
  bodyOf(http.get(`/${kind}`, { params: { limit: 50, ...filters, before: horizonOf(kind, nowInstant()), after } }));

/** All of a task's records of one kind, such as its notes. */
export const fetchUnderTask = (taskId, kind) => fetchAll(`/tasks/${taskId}/${kind}`);

export const reopenOlderTask = (id) =>
  bodyOf(http.post(`/tasks/${id}/status`, { from: 'completed', status: 'active' }));
