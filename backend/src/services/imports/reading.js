import { createHash } from 'node:crypto';
import { isSameName, plainName } from '@field-service/rules';
import { chooseColumns, describeColumns, faultOf } from './columns/columns.js';
import { chooseKept, withReader } from './columns/kept-columns.js';
import { positionReaderOf } from './columns/position-reader.js';
import { encodingDoubtOf, ENCODINGS, isUnicode } from './files/encodings.js';
import { readTable } from './files/table.js';
import { readSiteRows } from './rows.js';
import { Unreadable } from './unreadable.js';
import { keptWarnings, positionWarnings } from './warnings.js';

const EXAMPLE_LENGTH = 60;
const LIST_KEY_LENGTH = 10;

/** Files with the same headers, in any order, are taken for editions of one list. */
const listOf = ({ headers }) =>
  createHash('sha256').update(headers.map(plainName).sort().join('\n')).digest('hex').slice(0, LIST_KEY_LENGTH);

const tableAsLastRead = async (bytes, asked, choicesByList) => {
  const table = await readTable(bytes, asked);
  const [guessed, { encoding } = {}] = [table.source.encoding, choicesByList[listOf(table)]];
  const isGuess = guessed && !asked.encoding && !isUnicode(guessed);
  return isGuess && encoding && encoding !== guessed ? readTable(bytes, { ...asked, encoding }) : table;
};

// The positions show which decimal mark the file uses, and so what "1.699" is. A workbook's numbers have a point.
const decimalMarkOf = ({ source, gis }, latitudes) =>
  source.sheet || gis ? '.' : latitudes?.sample.map((text) => /^-?\d{1,2}([.,])\d+$/.exec(text)?.[1]).find(Boolean);

/** Adds to `layout` as it learns, so that a refusal can show as much as is known. */
const interpret = (table, layout, asked, remembered, workspace) => {
  const all = describeColumns(table);
  const { chosen, keep } = asked;
  const keptHeaders = keep ?? remembered.fieldIds?.map(([header]) => header);
  const { columns, doubts } = chooseColumns(table, all, { chosen, remembered: remembered.columns, keep: keptHeaders });
  const unused = all.filter(({ header, index, values }) => {
    const isStray = !values.length && header === `Column ${index + 1}`;
    return keep?.includes(header) || (!isStray && !Object.values(columns).includes(header));
  });
  const examples = all.map(({ sample: [first = ''] }) => first.slice(0, EXAMPLE_LENGTH));
  Object.assign(layout, { columns, examples, unusedHeaders: unused.map(({ header }) => header) });
  const unknown = [...Object.values(chosen), ...(keep ?? [])].find((one) => one && !table.headers.includes(one));
  const fault = unknown ? `The file has no column called "${unknown}".` : faultOf(columns);
  if (fault) throw new Unreadable(fault);

  const described = (field) => all.find(({ header }) => header === columns[field]);
  const place = { lat: described('lat'), lng: described('lng'), coordinates: described('coordinates') };
  const answers = { ...remembered.answers, ...asked.answers };
  layout.answers = answers;
  const { system, read } = positionReaderOf(place, table.gis, {
    ...answers,
    crs: asked.crs,
    rememberedCrs: remembered.crs,
  });
  if (system) Object.assign(layout, { crs: system.crs, crsName: system.name });

  const notation = { decimalMark: decimalMarkOf(table, place.lat), ...answers, kinds: asked.kinds };
  const kept = chooseKept(unused, { keep, fieldIds: remembered.fieldIds }, workspace).map((one) =>
    withReader(one, notation),
  );
  Object.assign(layout, {
    unusedHeaders: layout.unusedHeaders.filter((header) => !kept.some((column) => column.header === header)),
    kept: kept.map(({ header, field: { label, kind, isNew = false } }) => ({ header, label, kind, isNew })),
    questions: kept.flatMap(({ question }) => question ?? []),
  });

  const readable = kept.filter((column) => column.read);
  const { rows, rejected, unread } = readSiteRows(table, { columns, kept: readable, readPosition: read });
  const leftOut = Object.entries({ ...remembered.columns, ...chosen }).filter(([, header]) => !header);
  return {
    rows,
    rejected,
    fields: readable.map(({ field }) => field),
    warnings: [...doubts, ...positionWarnings(rows, system), ...keptWarnings(kept, unread)],
    choices: {
      columns: Object.fromEntries([...leftOut, ...Object.entries(columns).filter(([, header]) => header)]),
      fieldIds: kept.map(({ header, field }) => [header, field.id]),
      encoding: asked.encoding ?? remembered.encoding,
      crs: asked.crs ?? remembered.crs,
      answers,
    },
  };
};

// Headers that differ only in letter case belong to one list, so what was remembered is given this file's spelling.
const respelled = ({ columns = {}, fieldIds, ...choices } = {}, headers) => {
  const spelling = (header) => headers.find((one) => one === header) ?? headers.find((one) => isSameName(one, header));
  const entries = Object.entries(columns).map(([field, header]) => [field, spelling(header) ?? '']);
  return {
    ...choices,
    columns: Object.fromEntries(entries),
    fieldIds: fieldIds?.map(([header, id]) => [spelling(header), id]),
  };
};

/**
 * Reads a file as the user has `asked`, and otherwise as the last one with its headers was read. Gives its `rows` of
 * sites, those `rejected`, the site `fields` that it fills, its `layout` and `warnings`, the key of its `list`, and the
 * `choices` to remember.
 */
export const readFile = async (bytes, asked, workspace) => {
  const table = await tableAsLastRead(bytes, asked, workspace.choicesByList);
  const list = listOf(table);
  const { warning, ...encodings } = encodingDoubtOf(table) ?? {};
  // Once an encoding has been chosen, the others stay on offer.
  if (asked.encoding) encodings.encodings = ENCODINGS;
  const earlier = workspace.choicesByList[list];
  const layout = { headers: table.headers, ...table.source, ...encodings, remembered: Boolean(earlier) };
  try {
    const reading = interpret(table, layout, asked, respelled(earlier, table.headers), workspace);
    return { ...reading, list, layout, warnings: [warning, ...reading.warnings].filter(Boolean) };
  } catch (error) {
    throw Object.assign(error, { extra: { ...layout, ...error.extra, ...(warning && { warnings: [warning] }) } });
  }
};
