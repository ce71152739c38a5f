import { DECLARATIONS } from './kinds.js';

// Records of one kind repeat their field names and most of their values. By column, each is written and parsed once,
// which makes a cache or a page of the feed several times smaller and quicker. The loops are plain, as phones have no JIT.

/** The feed sends columns in batches of up to this many records, and a device stores each batch as it comes. */
export const COLUMN_BATCH = 1000;

export const inColumnBatches = (list) =>
  Array.from({ length: Math.ceil(list.length / COLUMN_BATCH) }, (_, n) =>
    list.slice(n * COLUMN_BATCH, (n + 1) * COLUMN_BATCH),
  );

const isSameInAll = (records, field) => {
  const value = records[0]?.[field];
  for (let place = 1, { length } = records; place < length; place += 1) {
    if (records[place][field] !== value) return false;
  }
  return true;
};

const SAMPLE = 50;

// Such as ids. Looking for repeats among these would cost time, and save no space.
const isAlwaysDifferent = (records, field) =>
  new Set(records.slice(0, SAMPLE).map((record) => record[field])).size === SAMPLE;

/** Each record's value, in order. It is null if any lacks the field, since JSON has no `undefined`. */
const plainColumnOf = (records, field) => {
  const values = [];
  for (let place = 0, { length } = records; place < length; place += 1) values[place] = records[place][field];
  return values.includes(undefined) ? null : { field, values, missing: -1 };
};

/** The field's different `values`, and for each record the place of its own among them. */
const pickedColumnOf = (records, field) => {
  const placeOfValue = new Map();
  const picks = [];
  for (let place = 0, { length } = records; place < length; place += 1) {
    const value = records[place][field];
    let pick = placeOfValue.get(value);
    if (pick === undefined) placeOfValue.set(value, (pick = placeOfValue.size));
    picks[place] = pick;
  }
  const values = [...placeOfValue.keys()];
  // JSON has no `undefined`, so the pick that stands for a missing field is named.
  return { field, values, picks, missing: values.indexOf(undefined) };
};

const columnOf = (records, field) =>
  (isAlwaysDifferent(records, field) && plainColumnOf(records, field)) || pickedColumnOf(records, field);

/** These `fields` of the records, ready for JSON: the `first` record's values, and a column for each field that varies. */
export const toColumns = (records, fields) => {
  const first = {};
  const columns = [];
  for (const field of fields) {
    const column = isSameInAll(records, field) ? null : columnOf(records, field);
    if (column) columns.push(column);
    if (!column || column.missing < 0) first[field] = records[0]?.[field];
  }
  return { count: records.length, first, columns };
};

/** Records of a kind as columns, with each field that a device may hold. */
export const columnsOfKind = (kind, records) => {
  const { sentToAll, sentToSome } = DECLARATIONS[kind];
  return toColumns(records, [...sentToAll, ...sentToSome]);
};

/** The records that `toColumns` was given. */
export const fromColumns = ({ count, first, columns }) => {
  const records = new Array(count);
  for (let place = 0; place < count; place += 1) records[place] = { ...first };
  for (const { field, values, picks, missing } of columns) {
    if (!picks) {
      for (let place = 1; place < count; place += 1) records[place][field] = values[place];
      continue;
    }
    const rightAlready = Math.max(missing, 0);
    for (let place = 0; place < count; place += 1) {
      const pick = picks[place];
      if (pick !== rightAlready) records[place][field] = values[pick];
    }
  }
  return records;
};

/** An answer of the feed, with the records that came in its `columns` put among its `changes`. */
export const withColumnsRead = (page) => {
  const changes = { ...page.changes };
  for (const kind in page.columns) changes[kind] = [].concat(...page.columns[kind].map(fromColumns));
  return { ...page, changes };
};
