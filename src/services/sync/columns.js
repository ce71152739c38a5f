// Records of one kind repeat their field names and most of their values. Stored by column, each is written and parsed
// once, which makes the cache several times smaller and quicker to open. The loops are plain, as phones have no JIT.

const isSameInAll = (records, field) => {
  const value = records[0]?.[field];
  for (let place = 1, { length } = records; place < length; place += 1) {
    if (records[place][field] !== value) return false;
  }
  return true;
};

/** The field's different `values`, and for each record the place of its own among them. */
const columnOf = (records, field) => {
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

/** The records that `toColumns` was given. */
export const fromColumns = ({ count, first, columns }) => {
  const records = [];
  for (let place = 0; place < count; place += 1) records[place] = { ...first };
  for (const { field, values, picks, missing } of columns) {
    const rightAlready = Math.max(missing, 0);
    for (let place = 0; place < count; place += 1) {
      const pick = picks[place];
      if (pick !== rightAlready) records[place][field] = values[pick];
    }
  }
  return records;
};
