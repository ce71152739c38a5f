import { codeKeyOf, fold, LIMITS, locationSchema } from '@field-service/rules';
import { z } from 'zod';

const ONE_LINE_FIELDS = ['name', 'type', 'address'];
const TOTAL = /^(grand )?(totals?|totale|totaal|sum|summe|gesamt|toplam|razem):?$/i;
const SHIFTED = 'This row has more cells than the header. Put quotes around values that contain the separator.';

const siteSchema = z.compile(locationSchema);

const rounded = (degrees) => Math.round(degrees * 1e6);

export const oneLine = (text) => text.replace(/\s+/g, ' ');

export const nameKeyOf = ({ name }) => fold(oneLine(name));

/** A position to about 10 cm. */
export const positionKeyOf = ({ position }) => `${rounded(position.lat)} ${rounded(position.lng)}`;

/** What identifies a site without a code: its name and its position. */
export const placeKeyOf = (said) => `${positionKeyOf(said)} ${nameKeyOf(said)}`;

/** What identifies a row: its code, or else its name and position. */
export const rowKeyOf = (said) => (said.code ? `code ${codeKeyOf(said)}` : placeKeyOf(said));

// No radius is as small as 1.5 m, so a mark between one digit and three more separates thousands.
const metresOf = (text) =>
  Number(
    text
      .normalize('NFKC')
      .replace(/ ?m$/i, '')
      .replace(/^(\d)[.,'’ ](\d{3})\b/, '$1$2')
      .replace(',', '.'),
  );

const siteOf = (cell, columns, { fault, ...fields }) => {
  if (fault) return { fault };
  for (const field of ONE_LINE_FIELDS) if (columns[field]) fields[field] = oneLine(cell(field));
  if (columns.notes) fields.notes = cell('notes');
  if (cell('code')) fields.code = cell('code');
  if (cell('radiusM')) fields.radiusM = metresOf(cell('radiusM'));
  const { data, error } = siteSchema.safeParse(fields);
  if (error) return { fault: error.issues[0].message };
  const { lat, lng, ...said } = data;
  said.position = { lat, lng };
  if (columns.region) said.region = oneLine(cell('region'));
  if (said.region?.length > LIMITS.name) return { fault: `Region can have at most ${LIMITS.name} characters.` };
  return { said };
};

/** What a faulty row is, if it was never meant as a site. */
const purposeOf = (cells, cell, isLast) => {
  if (isLast && TOTAL.test(cells.find(Boolean))) return 'This looks like a row of totals.';
  if (!cell('name') && !/\d/.test(cell('lat') + cell('lng') + cell('coordinates')))
    return 'This row has no name and no position. It may be a note or a row of units.';
  return null;
};

/** Returns a function that says how a row repeats an earlier one, if it does. */
const repeatFinder = () => {
  const firstRows = new Map();
  return (row, said, recordId) => {
    // Exported sites are told apart by their ids, even where they share a name and a position.
    const key = (said.code || !recordId) && rowKeyOf(said);
    if (firstRows.has(key)) return `Repeats ${said.code ? 'the code of ' : ''}row ${firstRows.get(key)}.`;
    if (firstRows.has(recordId))
      return `Repeats the record id of row ${firstRows.get(recordId)}. Clear it for a new site.`;
    for (const known of [key, recordId]) if (known) firstRows.set(known, row);
    return null;
  };
};

/**
 * The table's `rows` of sites, those `rejected` as faulty or repeated, and the cells of kept columns that stayed
 * `unread`. A row is `{row, said, recordId}`, where `said` holds its values by the keys of `siteValueOf`, and the name
 * of its `region`.
 */
export const readSiteRows = (table, { columns, kept, readPosition }) => {
  const { headers } = table;
  const indexes = Object.fromEntries(
    Object.entries(columns).map(([field, header]) => [field, headers.indexOf(header)]),
  );
  const repeatOf = repeatFinder();
  const [rows, rejected, unread] = [[], [], new Map()];
  for (const { row, cells } of table.rows) {
    const cell = (field) => cells[indexes[field]] ?? '';
    // Unquoted separators shift the cells after them, so "52,1" would be read as a position.
    const isShifted = cells.slice(headers.length).some(Boolean);
    const { fault, said } = isShifted ? { fault: SHIFTED } : siteOf(cell, columns, readPosition(cells));
    const isLast = row === table.rows.at(-1).row;
    const message = fault ? (purposeOf(cells, cell, isLast) ?? fault) : repeatOf(row, said, cell('id'));
    if (message) {
      rejected.push({ row, message, name: cell('name') });
      continue;
    }
    for (const column of kept) {
      const text = cells[column.index] ?? '';
      const value = column.read(text);
      if (value !== undefined) said[column.key] = value;
      else if (unread.has(column)) unread.get(column).count += 1;
      else unread.set(column, { row, text, count: 1 });
    }
    rows.push({ row, said, recordId: cell('id') });
  }
  return { rows, rejected, unread };
};
