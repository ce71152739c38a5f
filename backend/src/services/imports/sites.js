import { codeKeyOf, counted, fold, LIMITS, locationSchema, parseDegrees, parsePoint } from '@field-service/rules';

const ONE_LINE_FIELDS = ['name', 'type', 'address'];
const AXES = { lat: 'Latitude', lng: 'Longitude' };
const TOTAL = /^(grand )?(totals?|totale|totaal|sum|summe|gesamt|toplam|razem):?$/i;
const SHIFTED = 'This row has more cells than the header. Put quotes around values that contain the separator.';

const rounded = (degrees) => Math.round(degrees * 1e6);
const quoted = (text) => `"${text.slice(0, 40)}"`;
const oneLine = (text) => text.replace(/\s+/g, ' ');

/** What identifies a site without a code: its name, and its position to about 10 cm. */
export const placeKeyOf = ({ name, lat, lng }) => `${rounded(lat)} ${rounded(lng)} ${fold(oneLine(name))}`;

/** What identifies a row: its code, or else its name and position. */
export const rowKeyOf = (fields) => (fields.code ? `code ${codeKeyOf(fields)}` : placeKeyOf(fields));

// A spreadsheet's number format may write -1.5 as "(1.5)" or "1.5-".
const signed = (text) => text.replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');

// No radius is as small as 1.5 m, so a mark between one digit and three more separates thousands.
const metresOf = (text) =>
  Number(
    text
      .normalize('NFKC')
      .replace(/\s*m$/i, '')
      .replace(/^(\d)[.,'’ ](\d{3})\b/, '$1$2')
      .replace(',', '.'),
  );

const positionOf = (cell, { columns, longitudeFirst }) => {
  if (columns.coordinates) {
    const text = cell('coordinates');
    if (!text) return { fault: 'The position is blank.' };
    return parsePoint(text, { longitudeFirst }) ?? { fault: `${quoted(text)} is not a latitude and longitude.` };
  }
  const position = {};
  for (const [axis, label] of Object.entries(AXES)) {
    const text = cell(axis);
    position[axis] = parseDegrees(signed(text), axis);
    if (position[axis] === null)
      return { fault: text ? `${quoted(text)} is not a ${label.toLowerCase()} in degrees.` : `${label} is blank.` };
  }
  return position;
};

const siteOf = (cell, reading) => {
  const { columns } = reading;
  const { fault, ...fields } = positionOf(cell, reading);
  if (fault) return { fault };
  for (const field of ONE_LINE_FIELDS) if (columns[field]) fields[field] = oneLine(cell(field));
  if (columns.notes) fields.notes = cell('notes');
  if (cell('code')) fields.code = cell('code');
  if (cell('radiusM')) fields.radiusM = metresOf(cell('radiusM'));
  const { data, error } = locationSchema.safeParse(fields);
  if (error) return { fault: error.issues[0].message };
  const region = columns.region ? oneLine(cell('region')) : undefined;
  if (region?.length > LIMITS.name) return { fault: `Region can have at most ${LIMITS.name} characters.` };
  return { fields: data, region };
};

/** What a faulty row is, if it was never meant as a site. */
const purposeOf = (cells, cell, isLast) => {
  if (isLast && TOTAL.test(cells.find(Boolean))) return 'This looks like a row of totals.';
  if (!cell('name') && !/\d/.test(cell('lat') + cell('lng') + cell('coordinates')))
    return 'This row has no name and no position. It may be a note or a row of units.';
  return null;
};

/**
 * The table's `sites` (`{row, fields, region?}`), the rows `rejected` as faulty or repeated, and `warnings`.
 * `reading` is `{columns, longitudeFirst}`.
 */
export const readSites = ({ headers, rows }, reading) => {
  const indexes = Object.fromEntries(
    Object.entries(reading.columns).map(([field, header]) => [field, headers.indexOf(header)]),
  );
  const firstRows = new Map();
  const sites = [];
  const rejected = [];
  for (const { row, cells } of rows) {
    const cell = (field) => cells[indexes[field]] ?? '';
    // Unquoted separators shift the cells after them, so "52,1" would be read as a position.
    const { fault, ...site } = cells.slice(headers.length).some(Boolean) ? { fault: SHIFTED } : siteOf(cell, reading);
    const key = !fault && rowKeyOf(site.fields);
    if (fault) rejected.push({ row, message: purposeOf(cells, cell, row === rows.at(-1).row) ?? fault });
    else if (firstRows.has(key))
      rejected.push({ row, message: `Repeats ${site.fields.code ? 'the code of ' : ''}row ${firstRows.get(key)}.` });
    else {
      firstRows.set(key, row);
      sites.push({ row, ...site });
    }
  }
  const atZero = sites.filter(({ fields }) => fields.lat === 0 && fields.lng === 0);
  const warnings = atZero.length
    ? [`${counted(atZero.length, 'row')}, from row ${atZero[0].row}, would be at 0, 0, in the Atlantic.`]
    : [];
  return { sites, rejected, warnings };
};
