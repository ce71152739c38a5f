import { dayOf, dayStart, inZone, toInstant } from '@field-service/rules';

const END_OF_WORK = { hour: 17, minute: 0, second: 0, millisecond: 0 };

export const REMINDER_LABELS = { 15: '15 minutes before', 60: '1 hour before', 1440: '1 day before' };

/** What the zone's clocks show at an instant, as "YYYY-MM-DDTHH:mm". */
export const toWallTime = (instant, zone) => inZone(instant, zone).toFormat("yyyy-MM-dd'T'HH:mm");

/** The instant at which the zone's clocks show this time, or null if it is not a time. */
export const fromWallTime = (wallTime, zone) => {
  const time = inZone(wallTime, zone);
  return time.isValid ? toInstant(time.toMillis()) : null;
};

/** The end of the working day today, tomorrow and in a week, leaving out what has passed. */
export const quickDueChoices = (now, zone) =>
  Object.entries({ Today: 0, Tomorrow: 1, 'In a week': 7 })
    .map(([title, days]) => ({ title, dueAt: toInstant(inZone(now, zone).plus({ days }).set(END_OF_WORK).toMillis()) }))
    .filter(({ dueAt }) => dueAt > now);

/** Returns the function that names a task's group in the list. Weeks end on Sunday. */
export const dueGrouper = (now, zone) => {
  const today = dayOf(now, zone);
  const tomorrow = dayStart(today, zone, 1);
  const nextWeek = dayStart(today, zone, 8 - inZone(now, zone).weekday);
  return ({ status, dueAt }) => {
    if (status === 'completed') return 'done';
    if (dueAt === null) return 'none';
    if (dueAt < now) return 'overdue';
    if (dueAt < tomorrow) return 'today';
    return dueAt < nextWeek ? 'week' : 'later';
  };
};
