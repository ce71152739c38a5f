import { isOpen } from '@field-service/rules';

const REBOOKINGS = ['assigned', 'rescheduled', 'planned'];

/** Whether this is a "No access" that nobody has answered, by rebooking its task, making a new one or going again. */
export const awaitsRebooking = (records, visit) => {
  const { outcome, locationId, taskId, at } = visit;
  if (outcome !== 'no_access' || records.get('locations', locationId)?.deleted) return false;
  if (records.where('visits', 'locationId', locationId).some((other) => other.at > at)) return false;
  if (!taskId) return !records.where('tasks', 'locationId', locationId).some(({ createdAt }) => createdAt > at);
  const task = records.get('tasks', taskId);
  const isRebooking = (entry) => REBOOKINGS.includes(entry.action) && entry.at > at;
  return Boolean(task) && isOpen(task) && !records.where('history', 'taskId', taskId).some(isRebooking);
};

/** The "No access" visits that await rebooking, oldest first. */
export const visitsToRebook = (records) =>
  records
    .where('visits', 'outcome', 'no_access')
    .filter((visit) => awaitsRebooking(records, visit))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
