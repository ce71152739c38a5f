import { columnsOfKind, DECLARATIONS, toColumns } from '@field-service/rules';

// A record's stored JSON is a row: its values in the order of its kind's `sentToAll`, and last the places of the fields
// that it lacks. Without the names, a first sync reads and parses it in half the time. What depends on the reader is
// written for each answer, as a plain object, and the readers here take both.

export const rowJsonOf = (kind, record) => {
  const values = DECLARATIONS[kind].sentToAll.map((field) => record[field]);
  const missing = [...values.keys()].filter((place) => values[place] === undefined);
  return JSON.stringify([...values, missing]);
};

const takeOutMissing = (row) => {
  for (const place of row.pop()) row[place] = undefined;
};

const recordOf = (kind, parsed) => {
  if (!Array.isArray(parsed)) return parsed;
  takeOutMissing(parsed);
  const record = {};
  DECLARATIONS[kind].sentToAll.forEach((field, place) => {
    if (parsed[place] !== undefined) record[field] = parsed[place];
  });
  return record;
};

export const recordInJson = (kind, json) => recordOf(kind, JSON.parse(json));

const parseAll = (jsons) => JSON.parse(`[${jsons.join()}]`);

export const recordsInJson = (kind, jsons) => parseAll(jsons).map((parsed) => recordOf(kind, parsed));

/** As `columnsOfKind`. Rows go into columns without becoming records first. */
export const columnsInJson = (kind, jsons) => {
  if (jsons.some((json) => json.startsWith('{'))) return columnsOfKind(kind, recordsInJson(kind, jsons));
  const fields = DECLARATIONS[kind].sentToAll;
  const rows = parseAll(jsons);
  rows.forEach(takeOutMissing);
  const { count, first, columns } = toColumns(rows, [...fields.keys()]);
  return {
    count,
    first: Object.fromEntries(fields.map((field, place) => [field, first[place]])),
    columns: columns.map((column) => ({ ...column, field: fields[column.field] })),
  };
};
