import { LIMITS } from '@field-service/rules';
import { PAGING } from '../queries.js';
import {
  anything,
  choice,
  count,
  described,
  extended,
  file,
  instant,
  listOf,
  mapOf,
  number,
  object,
  orNull,
  pageOf,
  text,
  yesOrNo,
} from '../shapes.js';

export const tag = 'Imports and addresses';

const needs = 'location.import';
const COLUMNS = 'name code type region address notes radiusM lat lng coordinates'.split(' ');

const QUERY = {
  'dryRun?': described(yesOrNo, 'Reports what would happen, and saves nothing.'),
  ...Object.fromEntries(
    COLUMNS.map((name) => [`${name}?`, described(text, 'The header of the column for this field.')]),
  ),
  'encoding?': described(text, 'Overrules the guess.'),
  'sheet?': described(text, 'Overrules the guess.'),
  'crs?': described(text, 'The file’s coordinate system, such as `EPSG:27700`.'),
  'keep?': described(
    listOf(text),
    'Headers to keep as site fields, or empty for none. Left out, it is as last time, or else the headers that match a field’s label.',
  ),
  'kind?': described(listOf(text), 'What a kept column holds: `text`, `number` or `date`, a colon and its header.'),
  'accept?': described(listOf(text), 'Held rows to apply, or `all`.'),
  'decline?': described(listOf(text), 'Held rows to pass over, or `all`.'),
  'dateOrder?': choice(['dmy', 'mdy']),
  'decimalMark?': choice(['.', ',']),
  'letterO?': described(choice(['E', 'W']), 'What an O in a longitude means.'),
  'fileName?': described(text, 'Shown among past imports.'),
  'importId?': described(text, 'An id of your choice, by which to follow the progress.'),
  'uploadId?': described(
    text,
    'Keeps the file for an hour, so that later calls with this id need send none. After that they get 404 `upload_expired`.',
  ),
};

const CHANGE = object({ row: count, name: text, field: text, 'fieldId?': text, 'from?': anything, 'to?': anything });
const ROW_NOTE = object({ row: count, message: text });

// The rest of the answer says how the file was read, which depends on its format.
const REPORT = {
  ...object({
    importId: described(orNull(text), 'Null in a dry run.'),
    created: count,
    updated: count,
    unchanged: count,
    changes: described(listOf(CHANGE), 'The first of `changeCount`.'),
    changeCount: count,
    held: listOf(extended(ROW_NOTE, { 'name?': text, 'changes?': listOf(CHANGE) })),
    rejected: listOf(ROW_NOTE),
    missing: described(
      listOf(object({ id: text, name: text, code: orNull(text) })),
      'Sites that the list no longer has. They are kept.',
    ),
    missingCount: count,
    warnings: listOf(text),
    newRegions: listOf(text),
    unknownRegions: listOf(text),
    headers: listOf(text),
    unusedHeaders: listOf(text),
    examples: described(listOf(text), 'A value from under each header.'),
    columns: described(mapOf(orNull(text)), 'The header that was used for each field.'),
    'encoding?': orNull(text),
    sample: described(listOf(mapOf(anything)), 'The first few sites, as they were read.'),
  }),
  additionalProperties: true,
};

const PAST_IMPORT = object({
  id: text,
  at: instant,
  userId: text,
  'fileName?': orNull(text),
  created: count,
  updated: count,
  'undoneAt?': orNull(instant),
  'undone?': count,
  'kept?': count,
  canUndo: yesOrNo,
});

export default {
  'POST /imports/locations': {
    summary: 'Import sites from a file',
    about: `The whole body is a CSV, Excel, GeoJSON, KML, KMZ or GPX file, or a zipped shapefile, of up to ${LIMITS.importBytes / 2 ** 20} MB. If the name or position column cannot be found, the 400 carries \`headers\` to choose from.`,
    needs,
    query: QUERY,
    body: file('application/octet-stream'),
    answer: REPORT,
  },
  'GET /imports': { summary: 'List past imports, newest first', needs, query: PAGING, answer: pageOf(PAST_IMPORT) },
  'GET /imports/:id': {
    summary: 'Follow an import, once it has begun to save',
    needs,
    answer: object({ saved: count, total: count }),
  },
  'POST /imports/:id/undo': {
    summary: 'Undo an import',
    about: 'Sites that were edited or given tasks since are `kept`.',
    needs,
    answer: object({ undone: count, kept: count }),
  },
  'GET /coordinate-systems': {
    summary: 'Find a coordinate system by name or EPSG code',
    needs,
    query: { 'q?': text },
    answer: pageOf(mapOf(anything)),
  },
  'GET /geocode': {
    summary: 'Find an address, with the likeliest first',
    about: 'A `street` is found only where the server has a map file.',
    query: { q: described(text, 'An address, coordinates or a map link.') },
    answer: object({
      results: listOf(
        object({ label: text, lat: number, lng: number, precision: choice(['exact', 'address', 'street', 'town']) }),
      ),
    }),
  },
};
