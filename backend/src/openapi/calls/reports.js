import { FIGURE_KEYS, formatCount, LIMITS } from '@field-service/rules';
import { DAYS, limitOf, NARROWING } from '../queries.js';
import {
  choice,
  count,
  day,
  described,
  EXCEL,
  extended,
  file,
  instant,
  listOf,
  number,
  object,
  orNull,
  text,
  yesOrNo,
} from '../shapes.js';

export const tag = 'Reports';

const query = { ...DAYS, ...NARROWING };
const COMPARED = object({
  visitCount: count,
  tasksCompleted: count,
  averageCompletionMin: orNull(number),
  timeOnSiteMin: number,
  onTimeShare: orNull({ ...number, minimum: 0, maximum: 1 }),
  noAccessCount: count,
  defectsOpened: count,
  defectsClosed: count,
});
const FIGURES = extended(COMPARED, { taskCount: count, overdue: count });

// A row is a visit, a task or a defect, and has those of the optional fields that its kind has.
const ROWS = object({
  items: listOf(
    object({
      id: text,
      at: instant,
      locationId: text,
      location: text,
      'locationName?': text,
      code: orNull(text),
      region: text,
      userId: orNull(text),
      user: text,
      task: text,
      warning: orNull(text),
      'outcome?': described(text, 'Of a task, its status.'),
      'note?': text,
      'taskId?': orNull(text),
      'verified?': yesOrNo,
      'distanceM?': orNull(number),
      'dueAt?': orNull(instant),
      'startedAt?': orNull(instant),
      'completedAt?': orNull(instant),
      'completedDistanceM?': orNull(number),
      'text?': text,
      'severity?': text,
      'status?': text,
    }),
  ),
});
const rowsQuery = { ...query, 'limit?': limitOf(LIMITS.exportRows, 20) };

const asFile = (format, mediaType) => ({
  summary: `Export a report as ${format}`,
  about: `The header \`X-Row-Count\` counts its rows, and \`X-Truncated\` is \`true\` if there were more than ${formatCount(LIMITS.exportRows)}.`,
  needs: 'report.export',
  query,
  answer: file(mediaType),
});

export default {
  'GET /reports': {
    summary: 'Read the figures of some days',
    about: 'Viewers get their own figures, without `perUser`.',
    query,
    answer: extended(FIGURES, {
      previous: described(extended(COMPARED, { from: day, to: day }), 'The period before, to compare with.'),
      visitsPerDay: listOf(object({ day, count })),
      'perUser?': listOf(extended(FIGURES, { userId: orNull(text), name: text })),
    }),
  },
  'GET /reports/visits': {
    summary: 'List a report’s newest visits, with names in place of ids',
    query: rowsQuery,
    answer: ROWS,
  },
  'GET /reports/records': {
    summary: 'List the newest records behind one figure of a report',
    query: { ...rowsQuery, figure: choice(FIGURE_KEYS), 'unassigned?': described(yesOrNo, 'Only nobody’s tasks.') },
    answer: ROWS,
  },
  'GET /exports/xlsx': asFile('an Excel file', EXCEL),
  'GET /exports/pdf': asFile('a PDF', 'application/pdf'),
};
