import { COLUMNS } from '../../services/work-exports/columns.js';
import { DAYS, IN_REGION, NARROWING } from '../queries.js';
import { EXCEL, file, listOf, object, text } from '../shapes.js';
import { paragraphs } from '../words.js';

export const tag = 'Data for other tools';

const needs = 'report.export';

const workFile = (kind, dating) => ({
  summary: `Export ${kind} as CSV`,
  about: paragraphs(
    `${dating} Without days it holds all time. It streams, with no limit on rows.`,
    'The file is UTF-8, with times in ISO 8601 and UTC. Text that a spreadsheet would run as a formula gets an apostrophe in front.',
    `Columns: ${COLUMNS[kind].map(({ header }) => header).join(', ')}.`,
  ),
  needs,
  query: { 'from?': DAYS.from, 'to?': DAYS.to, ...NARROWING },
  answer: file('text/csv'),
});

const siteFiles = (extension, format, mediaType) => {
  const call = {
    about: 'Each comes with its site fields. Importing the file changes nothing.',
    needs,
    query: IN_REGION,
    answer: file(mediaType),
  };
  return {
    [`GET /exports/sites.${extension}`]: { ...call, summary: `Export every site as ${format}` },
    [`POST /exports/sites.${extension}`]: {
      ...call,
      summary: `Export chosen sites as ${format}`,
      body: object({ ids: listOf(text) }),
    },
  };
};

export default {
  'GET /exports/tasks.csv': workFile(
    'tasks',
    'As in reports, a task is dated by its completion, else its due date, else its creation, and counts for its assignee, else for who completed it.',
  ),
  'GET /exports/visits.csv': workFile('visits', 'A visit counts for whoever made it, on that day.'),
  'GET /exports/answers.csv': workFile('answers', 'An answer counts for whoever gave it, on that day.'),
  'GET /exports/defects.csv': workFile('defects', 'A defect counts for whoever reported it, on that day.'),
  ...siteFiles('csv', 'CSV', 'text/csv'),
  ...siteFiles('xlsx', 'an Excel file', EXCEL),
  ...siteFiles('geojson', 'GeoJSON', 'application/geo+json'),
};
