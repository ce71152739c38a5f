import { isPastLastDay, whyAway } from '@field-service/rules';

/** Why the member cannot be counted on that day: `ended` once their access has, or else `absent`, `day_off` or null. */
export const whyUnavailable = (member, absences, day, zone) =>
  member.accessUntil && isPastLastDay(member, day, zone) ? 'ended' : whyAway(member, absences, day);
