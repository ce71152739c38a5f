import { z } from 'zod';
import { authorise } from '../../access/permissions.js';
import { invalidField } from '../../errors.js';
import { bodyOf, latitudeField, longitudeField, requireWholePosition } from '../../schemas/fields.js';

export const DEFAULT_WORKDAY = { from: '08:00', to: '16:30', weekdays: [1, 2, 3, 4, 5], baseLat: null, baseLng: null };

const LONGEST_DAY_H = 18;
const WEEKDAYS_ERROR = 'Weekdays must be a list of numbers from 1 (Monday) to 7.';

const clockField = (label) => {
  const error = `${label} must be a time of day, written like 08:00.`;
  return z.string({ error }).regex(/^([01]\d|2[0-3]):[0-5]\d$/, error);
};

const minutesOf = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

export const workdaySchema = bodyOf({
  from: clockField('The start'),
  to: clockField('The end'),
  weekdays: z
    .array(z.literal([1, 2, 3, 4, 5, 6, 7], { error: WEEKDAYS_ERROR }), { error: WEEKDAYS_ERROR })
    .transform((days) => [...new Set(days)].sort()),
  baseLat: latitudeField.nullish(),
  baseLng: longitudeField.nullish(),
});

const PARTS = [['from'], ['to'], ['weekdays'], ['baseLat', 'baseLng']];

/** The day as it was sent, except that a part which its author left as they had `seen` it stays as it is `now`. */
const withEdits = (sent, seen, now) => {
  const isUntouched = (part) => part.every((field) => JSON.stringify(sent[field]) === JSON.stringify(seen?.[field]));
  const untouched = PARTS.filter(isUntouched).flat();
  return { ...sent, ...Object.fromEntries(untouched.map((field) => [field, now[field]])) };
};

export const setWorkday = ({ id, ...given }, decision) => {
  const member = decision.find('members', id);
  authorise(decision.actor, 'workday.manage', member);
  const sent = { ...given, baseLat: given.baseLat ?? null, baseLng: given.baseLng ?? null };
  const { from, to, weekdays, baseLat, baseLng } = withEdits(sent, decision.base.workday, member.workday);
  const minutes = minutesOf(to) - minutesOf(from);
  if (minutes <= 0) throw invalidField('to', 'The working day must end after it starts.');
  if (minutes > LONGEST_DAY_H * 60) throw invalidField('to', `A working day lasts at most ${LONGEST_DAY_H} hours.`);
  requireWholePosition(baseLat, baseLng, 'baseLat');
  return decision.put('members', { ...member, workday: { from, to, weekdays, baseLat, baseLng } });
};
