import { z } from 'zod';
import { authorise } from '../../access/permissions.js';
import { mergeFields } from '../../engine/merge.js';
import { invalidField } from '../../errors.js';
import { bodyOf, latitudeField, longitudeField, requireWholePosition } from '../../schemas/fields.js';
import { tellOfConflict } from '../inbox/conflicts.js';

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

/** The parts of a day that are each merged by themselves, under the names by which a conflict calls them. */
const partsOf = ({ from, to, weekdays, baseLat = null, baseLng = null }) => ({
  workdayStart: from,
  workdayEnd: to,
  weekdays,
  base: { baseLat, baseLng },
});

const workdayOf = ({ workdayStart, workdayEnd, weekdays, base }) => ({
  from: workdayStart,
  to: workdayEnd,
  weekdays,
  ...base,
});

// A whole day is sent, so only the parts that differ from what its author saw are edits. A member has no history:
// everyone would see it, and it would keep a base, which may be their home.
const mergeWorkday = (member, sent, decision) => {
  const seen = decision.base.workday ? partsOf(decision.base.workday) : {};
  const edits = Object.entries(partsOf(sent)).filter(
    ([part, value]) => JSON.stringify(value) !== JSON.stringify(seen[part]),
  );
  const current = { ...partsOf(member.workday ?? DEFAULT_WORKDAY), fieldEdits: member.fieldEdits };
  const tell = (conflict) => tellOfConflict({ kind: 'members', id: member.id }, conflict, decision);
  decision.base = seen;
  const { fieldEdits, ...merged } = mergeFields(current, Object.fromEntries(edits), decision, tell);
  return { fieldEdits, workday: workdayOf({ ...current, ...merged }) };
};

export const setWorkday = ({ id, ...sent }, decision) => {
  const member = decision.find('members', id);
  authorise(decision.actor, 'workday.manage', member);
  const merged = mergeWorkday(member, sent, decision);
  const { from, to, baseLat, baseLng } = merged.workday;
  const minutes = minutesOf(to) - minutesOf(from);
  if (minutes <= 0) throw invalidField('to', 'The working day must end after it starts.');
  if (minutes > LONGEST_DAY_H * 60) throw invalidField('to', `A working day lasts at most ${LONGEST_DAY_H} hours.`);
  requireWholePosition(baseLat, baseLng, 'baseLat');
  return decision.put('members', { ...member, ...merged });
};
