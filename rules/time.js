import { DateTime, IANAZone } from 'luxon';
import { memoised } from './memoised.js';

// Instants are canonical ISO strings in UTC, so they compare and sort as text. Days are "YYYY-MM-DD".

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** What a date input holds while its text is half typed or is no date. No schema accepts it. */
export const INVALID_DATE = 'invalid';

export const toInstant = (time) => new Date(time).toISOString();

export const nowInstant = () => toInstant(Date.now());

export const isTimeZone = (name) => IANAZone.isValidZone(name);

/** An instant, or the start of a day, as a Luxon DateTime in the zone. The device's own zone plays no part. */
export const inZone = (instantOrDay, zone) => DateTime.fromISO(instantOrDay, { zone, locale: 'en-US' });

export const dayOf = (instant, zone) => inZone(instant, zone).toISODate();

/** The instant at which a day begins in the zone, optionally some days later. */
export const dayStart = (day, zone, daysLater = 0) =>
  toInstant(inZone(day, zone).plus({ days: daysLater }).startOf('day').toMillis());

const dayEndsIn = memoised((zone) => memoised((day) => toInstant(Date.parse(dayStart(day, zone, 1)) - 1000)));

/** The last second of a day in the zone. */
export const endOfDay = (day, zone) => dayEndsIn(zone)(day);

export const addDays = (day, days) => toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
