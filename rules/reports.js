import { z } from 'zod';
import { LIMITS } from './limits.js';
import { dayField } from './schemas/days.js';
import { idField } from './schemas/fields.js';
import { formatCount } from './text.js';
import { DAY_MS } from './time.js';

const MAX_REPORT_DAYS = 3_660;

// As in the lists' filters, an empty value is no filter.
const narrowing = (label) => z.preprocess((id) => id || undefined, idField(label).optional()).optional();

/** The number of days from one day to another, both included. */
export const daysIn = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

export const reportFilterSchema = z
  .object({
    from: dayField('From'),
    to: dayField('To'),
    regionId: narrowing('Region'),
    userId: narrowing('User'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The range must not end before it starts.' })
  .refine((range) => daysIn(range) <= MAX_REPORT_DAYS, {
    path: ['to'],
    error: `A report covers at most ${formatCount(MAX_REPORT_DAYS)} days.`,
  });

/** "45 min", "2 h 5 min", "3 d 4 h", or a dash when there is nothing to measure. */
export const formatMinutes = (minutes) => {
  if (minutes === null) return '–';
  const whole = Math.round(minutes);
  const hours = Math.floor(whole / 60);
  if (hours >= 24) return `${Math.floor(hours / 24)} d ${hours % 24} h`;
  return hours ? `${hours} h ${whole % 60} min` : `${whole} min`;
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
