import { hasAccessEnded } from '../access/scope.js';
import { DEFAULT_WORKDAY } from '../records/members/workday.js';
import { inZone, toInstant } from '../time.js';

/** Seconds from the start of the day to the instant, which on the day the clocks change is not the time on the clock. */
export const secondsInto = (day, instant, zone) =>
  Math.floor((Date.parse(instant) - inZone(day, zone).toMillis()) / 1000);

export const baseOf = ({ workday }) =>
  typeof workday?.baseLat === 'number' ? { lat: workday.baseLat, lng: workday.baseLng } : null;

/** Why the member does not work that day, `absent` or `day_off`, or null if they do. */
export const whyAway = (member, absences, day) => {
  if (
    absences.some(({ userId, from, to, deleted }) => userId === member.userId && !deleted && from <= day && day <= to)
  )
    return 'absent';
  const weekday = new Date(day).getUTCDay() || 7;
  return (member.workday ?? DEFAULT_WORKDAY).weekdays.includes(weekday) ? null : 'day_off';
};

/** Whether the member's access will have ended by the time that they start work on that day. */
const isPastLastDay = (member, day, zone) => {
  if (!member.accessUntil) return false;
  const { from } = member.workday ?? DEFAULT_WORKDAY;
  return hasAccessEnded(member, toInstant(inZone(`${day}T${from}`, zone).toMillis()));
};

/** Why the member cannot be counted on that day: `ended` once their access has, or else as `whyAway` says. */
export const whyUnavailable = (member, absences, day, zone) =>
  isPastLastDay(member, day, zone) ? 'ended' : whyAway(member, absences, day);

/** The member's `base`, and their usual hours on that day as `fromS` and `toS`. */
export const shiftOf = (member, day, zone) => {
  const { from, to } = member.workday ?? DEFAULT_WORKDAY;
  const [fromS, toS] = [from, to].map((clock) => secondsInto(day, inZone(`${day}T${clock}`, zone).toISO(), zone));
  return { base: baseOf(member), fromS, toS };
};
