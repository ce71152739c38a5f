import { z } from 'zod';
import { LIMITS } from './limits.js';
import { dayField, idField } from './schemas/fields.js';
import { formatCount } from './text.js';
import { addDays, daysBetween, inZone } from './time.js';

export * from './report-figures.js';

const MAX_REPORT_DAYS = 3_660;

// As in the lists' filters, an empty value is no filter.
const narrowing = (label) => z.preprocess((id) => id || undefined, idField(label).optional()).optional();

/** The number of days from one day to another, both included. */
export const daysIn = ({ from, to }) => daysBetween(from, to) + 1;

export const reportFilterSchema = z
  .object({
    from: dayField('From'),
    to: dayField('To'),
    regionId: narrowing('Region'),
    userId: narrowing('User'),
    locationId: narrowing('Site'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The range must not end before it starts.' })
  .refine((range) => daysIn(range) <= MAX_REPORT_DAYS, {
    path: ['to'],
    error: `A report covers at most ${formatCount(MAX_REPORT_DAYS)} days.`,
  });

const wholeMonthsIn = ({ from, to }) => {
  const [start, end] = [from, addDays(to, 1)].map((day) => inZone(day, 'UTC'));
  return start.day === 1 && end.day === 1 ? end.diff(start, 'months').months : 0;
};

/**
 * The range that a report is compared with: as many whole months, or else days, just before it. While the report's own
 * range is still running, the earlier one is cut to as many days as have begun, so that like is set against like.
 */
export const periodBefore = (range, today) => {
  const months = wholeMonthsIn(range);
  const length = months ? { months } : { days: daysIn(range) };
  const [from, to] = [inZone(range.from, 'UTC').minus(length).toISODate(), addDays(range.from, -1)];
  const isRunning = range.from <= today && today < range.to;
  const samePoint = addDays(from, daysBetween(range.from, today));
  return { from, to: isRunning && samePoint < to ? samePoint : to };
};

const fileWords = (text) => [...text.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim()].slice(0, 20).join('');

/** A file's name. `choices` are the region, user and site chosen, as `{id, name}`. Their ids tell namesakes apart. */
export const reportFileName = ({ from, to }, choices, format) => {
  const words = [...choices.map(({ name }) => name), choices.map(({ id }) => id.slice(-4)).join('')].map(fileWords);
  return `${['report', from, 'to', to, ...words].join(' ').trim().replace(/ +/g, '-')}.${format}`;
};

/** What to tell the reader when an export cannot hold all of a report's rows, otherwise null. */
export const truncationNotice = ({ visitCount, taskCount }) =>
  visitCount + taskCount > LIMITS.exportRows
    ? `This export is truncated to ${formatCount(LIMITS.exportRows)} of ${formatCount(visitCount + taskCount)} rows. Narrow the filter to get the rest.`
    : null;

/** Divides an export's rows between visits and tasks, so that neither crowds out the other. */
export const shareRows = ({ visitCount, taskCount }) => {
  const visits = Math.min(visitCount, Math.max(LIMITS.exportRows / 2, LIMITS.exportRows - taskCount));
  return { visits, tasks: Math.min(taskCount, LIMITS.exportRows - visits) };
};
