import { addDays, inZone, memoised, toInstant } from '@field-service/rules';
import { formatNear } from '../tasks/due';

export const weekFrom = (day) => Array.from({ length: 7 }, (_, later) => addDays(day, later));

// Remembered, because the board names a day in each of its cells.
export const formatDay = memoised((day) => inZone(day, 'UTC').toFormat('ccc d LLL'));

export const formatSpan = ({ from, to }) => (from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`);

export const formatWeek = (days) =>
  [days[0], days.at(-1)].map((day) => inZone(day, 'UTC').toFormat('d LLL')).join(' – ');

/** "Today" or "Mon 11", for a day of the week in view. */
export const shortDay = (day, today) => (day === today ? 'Today' : inZone(day, 'UTC').toFormat('ccc d'));

/** `formatNear` for the middle of a sentence. */
export const formatNearInline = (instant, now, zone) =>
  formatNear(instant, now, zone).replace(/^(Yesterday|Today|Tomorrow)/, (word) => word.toLowerCase());

const midnightsIn = memoised((zone) => memoised((day) => inZone(day, zone).toMillis()));

export const clockAt = (day, seconds, zone) =>
  inZone(toInstant(midnightsIn(zone)(day) + seconds * 1000), zone).toFormat('HH:mm');

/** Seconds as hours, to a tenth. */
export const hoursOf = (seconds) => Math.round(seconds / 360) / 10;

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
