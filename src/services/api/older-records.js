import { horizonOf, nowInstant } from '@field-service/rules';
import { bodyOf, http } from './http';

// Records that are too old for a device to hold.

export const fetchOlderPage = (kind, filters, after) =>
  bodyOf(http.get(`/${kind}`, { params: { limit: 50, ...filters, before: horizonOf(kind, nowInstant()), after } }));

/** All of a task's records of one kind, such as its notes. */
export const fetchUnderTask = async (taskId, kind) => {
  const records = [];
  for (let after = ''; after !== null;) {
    const page = await bodyOf(http.get(`/tasks/${taskId}/${kind}`, { params: { after } }));
    records.push(...page.items);
    after = page.next;
  }
  return records;
};

export const reopenOlderTask = (id) =>
  bodyOf(http.post(`/tasks/${id}/status`, { from: 'completed', status: 'active' }));
