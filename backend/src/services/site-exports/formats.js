import { pipeline } from 'node:stream/promises';
import { writeCsv } from '../csv-files.js';
import { writeWorkbook } from '../xlsx-files.js';
import { EXPORT_HEADERS } from './headers.js';

const writeGeoJson = ({ columns, pages }, output, signal) => {
  const featureOf = (row) => {
    const values = Object.fromEntries(columns.map(({ header }, index) => [header, row[index]]));
    const { [EXPORT_HEADERS.lat]: lat, [EXPORT_HEADERS.lng]: lng, ...properties } = values;
    return JSON.stringify({ type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties });
  };
  async function* parts() {
    yield '{"type":"FeatureCollection","features":[';
    let separator = '\n';
    for await (const rows of pages) {
      yield separator + rows.map(featureOf).join(',\n');
      separator = ',\n';
    }
    yield '\n]}\n';
  }
  return pipeline(parts, output, { signal });
};

const writeXlsx = (table, output, signal) => writeWorkbook([{ ...table, title: 'Sites' }], output, signal);

/** For each file extension, `write(table, output, signal)`. */
export const SITE_FORMATS = { csv: writeCsv, xlsx: writeXlsx, geojson: writeGeoJson };
