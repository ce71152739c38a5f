import { addDays, DAY_MS, daysIn, dayStart, memoised, toInstant } from '@field-service/rules';
import { COUNT, group } from './group.js';

/** An expression for the day that a visit falls on. It halves the list at each step, where $bucket tries every day. */
const dayOfVisit = (days) => {
  if (days.length === 1) return days[0].day;
  const [earlier, later] = [days.slice(0, days.length >> 1), days.slice(days.length >> 1)];
  return { $cond: [{ $lt: ['$at', later[0].start] }, dayOfVisit(earlier), dayOfVisit(later)] };
};

/** Each day of a range with the instant at which it starts. Asking the zone is slow, so an even week is counted out. */
const daysOf = (range, zone) => {
  const dayAt = (index) => addDays(range.from, index);
  const startAt = memoised((index) => Date.parse(dayStart(dayAt(index), zone)));
  return Array.from({ length: daysIn(range) }, (_, index) => {
    const first = index - (index % 7);
    const isEven = startAt(first + 7) - startAt(first) === 7 * DAY_MS;
    return { day: dayAt(index), start: toInstant(isEven ? startAt(first) + (index % 7) * DAY_MS : startAt(index)) };
  });
};

export const visitsByDay = async ({ visits, filter, workspace }) => {
  const days = daysOf(filter, workspace.timeZone);
  const groups = await group('visits', visits, { _id: dayOfVisit(days), count: COUNT });
  const counts = new Map(groups.map(({ _id, count }) => [_id, count]));
  return days.map(({ day }) => ({ day, count: counts.get(day) ?? 0 }));
};
