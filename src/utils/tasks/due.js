import { DAY_MS, dayStart, inZone, memoised, MINUTE_MS, toInstant } from '@field-service/rules';

const END_OF_WORK = { hour: 17, minute: 0, second: 0, millisecond: 0 };
const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const REMINDER_LABELS = { 15: '15 min', 60: '1 hour', 1440: '1 day' };

/** What the zone's clocks show at an instant, as "YYYY-MM-DDTHH:mm". */
export const toWallTime = (instant, zone) => inZone(instant, zone).toFormat("yyyy-MM-dd'T'HH:mm");

/** The instant at which the zone's clocks show this time, or null if it is not a time. */
export const fromWallTime = (wallTime, zone) => {
  const time = inZone(wallTime, zone);
  return time.isValid ? toInstant(time.toMillis()) : null;
};

/** The end of the working day, some days after an instant. */
const endOfWork = (instant, zone, days) => toInstant(inZone(instant, zone).plus({ days }).set(END_OF_WORK).toMillis());

/** The end of the working day today, tomorrow and in a week, leaving out what has passed. */
export const quickDueChoices = (now, zone) =>
  Object.entries({ Today: 0, Tomorrow: 1, 'In a week': 7 })
    .map(([title, days]) => ({ title, value: endOfWork(now, zone, days) }))
    .filter(({ value }) => value > now);

/** The instant before which a task is overdue, due today and due this week. Weeks end on Sunday. */
export const dueEnds = (now, zone) => {
  const time = inZone(now, zone);
  const day = time.toISODate();
  return { overdue: now, today: dayStart(day, zone, 1), week: dayStart(day, zone, 8 - time.weekday) };
};

// Remembered, because time zones are slow and a table names an instant in each of its rows.
const wallTimesIn = memoised((zone) => memoised((instant) => toWallTime(instant, zone).split('T')));
const dayNames = memoised((format) => memoised((day) => inZone(day, 'UTC').toFormat(format)));

/** An instant in few words: "Today 17:00", "Tue 5 Jan 09:30", and with its year when that is another. */
export const formatNear = (instant, now, zone) => {
  const [[day, clock], [today]] = [instant, now].map(wallTimesIn(zone));
  const days = (Date.parse(day) - Date.parse(today)) / DAY_MS;
  const format = day.slice(0, 4) === today.slice(0, 4) ? 'ccc d LLL' : 'd LLL yyyy';
  return `${NEAR_DAYS[days] ?? dayNames(format)(day)} ${clock}`;
};

/** "45 min", "2 h" or "1 h 30 min". */
export const formatMinutes = (total) => {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
};

const isReminderPast = (dueAt, offsetMin, now) => Date.parse(dueAt) - offsetMin * MINUTE_MS <= Date.parse(now);

/** Whether a task's reminder could never come if it were moved to `dueAt`. Undefined leaves the date as it is. */
export const losesReminder = (task, dueAt, now) =>
  Boolean(task.reminderOffsetMin) &&
  dueAt !== undefined &&
  dueAt !== task.dueAt &&
  (dueAt === null || isReminderPast(dueAt, task.reminderOffsetMin, now));

/** What is wrong with the reminder in a form's values, if anything. One that `task` already had may stay. */
export const reminderProblem = ({ dueAt, reminderOffsetMin }, task, now) => {
  const isUnchanged = dueAt === task?.dueAt && reminderOffsetMin === task?.reminderOffsetMin;
  if (!dueAt || !reminderOffsetMin || isUnchanged || !isReminderPast(dueAt, reminderOffsetMin, now)) return undefined;
  return 'The time for that reminder has passed. Choose a shorter one, or none.';
};
