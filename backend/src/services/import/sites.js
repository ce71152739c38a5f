import { codeKeyOf, fold, LIMITS, locationSchema, parseDegrees, parsePoint } from '@field-service/rules';

const TEXT_FIELDS = ['name', 'type', 'address', 'notes'];
const LONGITUDE_FIRST = /(lon|lng).*lat/i;

const rounded = (degrees) => Math.round(degrees * 1e6);
const quoted = (text) => `"${text.slice(0, 40)}"`;

/** What identifies a site without a code: its name, and its position to about 10 cm. */
export const placeKeyOf = ({ name, lat, lng }) => `${rounded(lat)} ${rounded(lng)} ${fold(name)}`;

const pointOf = (text, header) => {
  const numbers = LONGITUDE_FIRST.test(header) && /^[([]?(-?\d+\.\d+)[,; ]+(-?\d+\.\d+)[)\]]?$/.exec(text);
  return parsePoint(numbers ? `${numbers[2]}, ${numbers[1]}` : text);
};

const positionOf = (cell, columns) => {
  if (columns.coordinates) {
    const text = cell('coordinates');
    if (!text) return { fault: 'The position is blank.' };
    return pointOf(text, columns.coordinates) ?? { fault: `${quoted(text)} is not a latitude and longitude.` };
  }
  const position = {};
  for (const [field, label] of Object.entries({ lat: 'Latitude', lng: 'Longitude' })) {
    if (!cell(field)) return { fault: `${label} is blank.` };
    position[field] = parseDegrees(cell(field));
    if (position[field] === null) return { fault: `${label} ${quoted(cell(field))} is not a position in degrees.` };
  }
  return position;
};

const siteOf = (cell, columns) => {
  const { fault, lat, lng } = positionOf(cell, columns);
  if (fault) return { fault };
  const fields = { lat, lng };
  for (const field of TEXT_FIELDS) if (columns[field]) fields[field] = cell(field);
  if (cell('code')) fields.code = cell('code');
  if (cell('radiusM')) fields.radiusM = Number(cell('radiusM').replace(/\s*m$/i, '').replace(',', '.'));
  const { data, error } = locationSchema.safeParse(fields);
  if (error) return { fault: error.issues[0].message };
  const region = columns.region ? cell('region') : undefined;
  if (region?.length > LIMITS.name) return { fault: `Region can have at most ${LIMITS.name} characters.` };
  return { fields: data, region };
};

/** The table's `sites` (`{row, fields, region?}`), and the rows `rejected` as faulty or repeated. */
export const readSites = ({ headers, rows }, columns) => {
  const indexes = Object.fromEntries(
    Object.entries(columns).map(([field, header]) => [field, headers.indexOf(header)]),
  );
  const firstRows = new Map();
  const sites = [];
  const rejected = [];
  for (const { row, cells } of rows) {
    // Unquoted separators shift the cells after them, so "52,1" would be read as a position.
    const { fault, ...site } =
      cells.slice(headers.length).some(Boolean) && cells.length > rows[0].cells.length
        ? { fault: 'This row has more cells than the header. Put quotes around values that contain the separator.' }
        : siteOf((field) => cells[indexes[field]] ?? '', columns);
    const key = !fault && (site.fields.code ? `code ${codeKeyOf(site.fields)}` : placeKeyOf(site.fields));
    if (fault) rejected.push({ row, message: fault });
    else if (firstRows.has(key)) rejected.push({ row, message: `Repeats row ${firstRows.get(key)}.` });
    else {
      firstRows.set(key, row);
      sites.push({ row, ...site });
    }
  }
  return { sites, rejected };
};
