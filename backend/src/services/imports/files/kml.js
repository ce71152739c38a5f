import { featureRows } from './features.js';
import { readXml } from './xml.js';

const LONGEST_DESCRIPTION = 50_000;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const TWO_CELL_ROW = /<tr[^<>]*>\s*<t[dh][^<>]*>([^<]+)<\/t[dh]>\s*<td[^<>]*>([^<]*)<\/td>\s*<\/tr>/gi;
const HTML_ESCAPES = { '&nbsp;': ' ', '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

const plainTextOf = (html) =>
  html
    .replace(/<br ?\/?>|<\/(p|div|tr)>/gi, '\n')
    .replace(HTML_TAG, '')
    .replace(/&#?\w{2,4};/g, (escape) => HTML_ESCAPES[escape] ?? escape);

// ArcGIS writes a feature's attributes as a table in its description.
const propertiesIn = (description) => {
  const html = description.slice(0, LONGEST_DESCRIPTION);
  const table = Array.from(html.matchAll(TWO_CELL_ROW), ([, ...cells]) => cells.map(plainTextOf));
  return table.length ? table.filter(([, value]) => value !== '<Null>') : [['description', plainTextOf(html)]];
};

const geometryOf = (shape, text) => {
  const tuples = text.trim().replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ');
  const points = tuples.map((tuple) => tuple.split(',', 2).map(parseFloat));
  if (shape === 'Point') return { type: 'Point', coordinates: points[0] };
  return shape === 'LinearRing' ? { type: 'Polygon', coordinates: [points] } : { type: shape, coordinates: points };
};

/** Calls `onRow` for each placemark, and returns the `headers`. */
export const readKml = async (chunks, onRow) => {
  const rows = featureRows(onRow);
  const folders = [];
  let [properties, geometries, dataName] = [[], [], ''];
  await readXml(chunks, {
    open: (name, attributes) => {
      if (name === 'Placemark') [properties, geometries] = [[], []];
      else if (name === 'Folder') folders.push('');
      else if (name === 'Data' || name === 'SimpleData') dataName = attributes.name ?? '';
    },
    close: (name, text, parent) => {
      if (name === 'coordinates' && text.trim()) geometries.push(geometryOf(parent, text));
      else if (name === 'SimpleData' || (name === 'value' && parent === 'Data')) properties.push([dataName, text]);
      else if (parent === 'Placemark' && (name === 'name' || name === 'address')) properties.push([name, text]);
      else if (parent === 'Placemark' && name === 'description') properties.push(...propertiesIn(text));
      else if (parent === 'Folder' && name === 'name') folders[folders.length - 1] = text;
      else if (name === 'Folder') folders.pop();
      else if (name === 'Placemark') {
        if (folders.length) properties.push(['folder', folders.at(-1)]);
        rows.add(properties, geometries.length === 1 ? geometries[0] : { geometries });
      }
    },
  });
  return { headers: rows.headers() };
};
