import { distanceM, MINUTE_MS } from '@field-service/rules';

// iOS keeps 64 pending notifications and 20 geofences.
const MAX_REMINDERS = 60;
const MAX_FENCES = 20;

export const COOLDOWN_MS = 120 * MINUTE_MS;

/** The soonest reminders still to come. An id changes whenever its time or wording does. */
export const remindersFor = (tasks, now, describeDue) =>
  tasks
    .filter((task) => task.dueAt && task.reminderOffsetMin)
    .map((task) => ({ task, at: Date.parse(task.dueAt) - task.reminderOffsetMin * MINUTE_MS }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS)
    .map(({ task, at }) => {
      const [title, body] = [`Reminder: ${task.title}`, describeDue(task.dueAt)];
      return { id: `task:${task.id}:${at}:${title}:${body}`, at, title, body, data: { taskId: task.id } };
    });

export const assignmentNotice = (tasks) =>
  tasks.length === 1
    ? { title: `New task: ${tasks[0].title}`, data: { taskId: tasks[0].id } }
    : { title: `${tasks.length} new tasks assigned to you`, data: {} };

export const proximityNotice = ({ id, name, open }) => ({
  title: `Near ${name}: ${open} open ${open === 1 ? 'task' : 'tasks'}`,
  data: { locationId: id },
});

/** The sites of these tasks, each with how many of them it has. */
export const sitesOf = (tasks, records) => {
  const counts = new Map();
  tasks.forEach(({ locationId }) => counts.set(locationId, (counts.get(locationId) ?? 0) + 1));
  return Array.from(counts.keys(), (id) => records.get('locations', id))
    .filter((site) => site && !site.deleted)
    .map(({ id, name, lat, lng, radiusM }) => ({ id, name, lat, lng, radiusM, open: counts.get(id) }));
};

export const nearestSites = (sites, point) =>
  sites
    .map((site) => ({ site, away: point ? distanceM(point, site) : 0 }))
    .sort((a, b) => a.away - b.away)
    .slice(0, MAX_FENCES)
    .map(({ site }) => site);
