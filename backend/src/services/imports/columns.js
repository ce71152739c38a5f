import { columnsNamed } from './header-words.js';
import { guessPosition, hasLongitudeFirst, hasProjected, isProjected } from './position-columns.js';
import { Unreadable } from './unreadable.js';

const SAMPLE_VALUES = 200;
const EXAMPLE_LENGTH = 60;
const DETAILS = ['code', 'type', 'region', 'address', 'notes', 'radiusM', 'name'];
const POSITION = ['lat', 'lng', 'coordinates'];

const describe = ({ headers, rows }) =>
  headers.map((header, index) => {
    const values = rows.map(({ cells }) => cells[index]).filter(Boolean);
    return { header, index, values, sample: values.slice(0, SAMPLE_VALUES) };
  });

const neverRepeats = ({ values }) => new Set(values.map((value) => value.toLowerCase())).size === values.length;

const isYesOrNo = ({ sample }) => sample.every((value) => /^(true|false|yes|no)$/i.test(value));

const positionOf = (columns, chosen) => {
  if (chosen.coordinates) return { coordinates: chosen.coordinates };
  const guess = guessPosition(columns);
  if (chosen.lat === undefined && chosen.lng === undefined)
    return chosen.coordinates === '' ? { ...guess, coordinates: null } : guess;
  const other = (field, taken) => [guess[field], guess.lat, guess.lng].find((header) => header !== taken);
  const [lat, lng] = [chosen.lat ?? other('lat', chosen.lng), chosen.lng ?? other('lng', chosen.lat)];
  return lat || lng || chosen.coordinates === '' ? { lat, lng } : { coordinates: guess.coordinates };
};

const faultOf = ({ name, lat, lng, coordinates }, all) => {
  const placed = coordinates || (lat && lng);
  const isGrid = (column) => [lat, lng, coordinates].includes(column.header) && isProjected(column);
  if (placed ? all.some(isGrid) : hasProjected(all))
    return 'These positions are projected coordinates, such as UTM. The file needs latitude and longitude in degrees.';
  if (!placed)
    return 'No positions were found. Choose the columns that hold latitude and longitude, or one that holds both.';
  if (lat && lat === lng) return 'Latitude and longitude need different columns. Use Coordinates if one holds both.';
  return name ? null : 'No column of site names was found. Choose the column that holds the name of each site.';
};

/**
 * The table's `layout`, whose `columns` hold each field's header or null. `chosen` overrules the guess, and an empty
 * choice leaves the field out.
 */
export const chooseColumns = (table, chosen) => {
  const { headers, source } = table;
  const all = describe(table);
  const used = all.filter((column) => column.values.length && !isYesOrNo(column));
  const { orderAssumed, ...position } = positionOf(used, chosen);
  const columns = Object.fromEntries(POSITION.map((field) => [field, position[field] || null]));
  for (const field of DETAILS) {
    const taken = [...Object.values(columns), ...(field === 'address' ? [] : Object.values(chosen))];
    const fits = (column) => !taken.includes(column.header) && (field !== 'code' || neverRepeats(column));
    columns[field] = (chosen[field] ?? columnsNamed(field, used).find(fits)?.header) || null;
  }

  const examples = all.map(({ sample: [first = ''] }) => first.slice(0, EXAMPLE_LENGTH));
  const layout = { headers, examples, columns, ...source };
  const unknown = Object.values(chosen).find((header) => header && !headers.includes(header));
  const fault = unknown ? `The file has no column called "${unknown}".` : faultOf(columns, all);
  if (fault) throw new Unreadable(fault, layout);
  const assumption = `"${columns.lat}" was taken as latitude and "${columns.lng}" as longitude. Check the order.`;
  const pairs = all.find(({ header }) => header === columns.coordinates);
  return { layout, longitudeFirst: pairs && hasLongitudeFirst(pairs), warnings: orderAssumed ? [assumption] : [] };
};
