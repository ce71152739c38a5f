import { formatCount, LIMITS, VISIT_OUTCOMES } from '@field-service/rules';
import { DAYS, limitOf, NARROWING } from '../queries.js';
import {
  choice,
  count,
  day,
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
const FIGURES = object({
  visitCount: count,
  taskCount: count,
  tasksCompleted: count,
  averageCompletionMin: orNull(number),
  overdue: count,
  'onTimeShare?': orNull({ ...number, minimum: 0, maximum: 1 }),
  'noAccessCount?': count,
  'defectsOpened?': count,
  'defectsClosed?': count,
});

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
      visitsPerDay: listOf(object({ day, count })),
      'perUser?': listOf(extended(FIGURES, { userId: orNull(text), name: text })),
    }),
  },
  'GET /reports/visits': {
    summary: 'List a report’s newest visits, with names in place of ids',
    query: { ...query, 'limit?': limitOf(LIMITS.exportRows, 20) },
    answer: object({
      items: listOf(
        object({
          id: text,
          at: instant,
          location: text,
          region: text,
          user: text,
          outcome: choice(VISIT_OUTCOMES),
          task: text,
          note: text,
          verified: yesOrNo,
          distanceM: orNull(number),
        }),
      ),
    }),
  },
  'GET /exports/xlsx': asFile('an Excel file', EXCEL),
  'GET /exports/pdf': asFile('a PDF', 'application/pdf'),
};
