import { addDays, inZone } from '@field-service/rules';

export const weekFrom = (day) => Array.from({ length: 7 }, (_, later) => addDays(day, later));

export const formatDay = (day) => inZone(day, 'UTC').toFormat('ccc d LLL');

export const formatWeek = (days) =>
  [days[0], days.at(-1)].map((day) => inZone(day, 'UTC').toFormat('d LLL')).join(' – ');

/** "Today" or "Mon 11", for a day of the week in view. */
export const shortDay = (day, today) => (day === today ? 'Today' : inZone(day, 'UTC').toFormat('ccc d'));

export const clockAt = (day, seconds, zone) => inZone(day, zone).plus({ seconds }).toFormat('HH:mm');

/** Seconds as hours, to a tenth. */
export const hoursOf = (seconds) => Math.round(seconds / 360) / 10;

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
