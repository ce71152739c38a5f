import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { csvHeader, csvLines } from '../csv-files.js';
import { EXPORT_HEADERS } from './headers.js';

const COLUMN_WIDTH = 20;

const writeCsv = ({ columns, pages }, output, signal) =>
  pipeline(
    async function* () {
      yield csvHeader(columns.map(({ header }) => header));
      for await (const rows of pages) yield csvLines(rows);
    },
    output,
    { signal },
  );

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

// A string is written as a cell of text, which Excel never runs.
const writeXlsx = async ({ columns, pages }, output, signal) => {
  const { default: ExcelJS } = await import('exceljs');
  const zipped = new PassThrough();
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: zipped, useStyles: true, useSharedStrings: true });
  const sheet = workbook.addWorksheet('Sites', { views: [{ state: 'frozen', ySplit: 1 }] });
  const styleOf = (isDate) => (isDate ? { numFmt: 'yyyy-mm-dd' } : {});
  sheet.columns = columns.map(({ header, isDate }) => ({ header, width: COLUMN_WIDTH, style: styleOf(isDate) }));
  sheet.getRow(1).font = { bold: true };
  // Excel has no true dates before March 1900.
  const cellOf = (value, index) => (columns[index].isDate && value > '1900-03' ? new Date(value) : value);
  const fill = async () => {
    for await (const rows of pages) {
      signal.throwIfAborted();
      for (const row of rows) sheet.addRow(row.map(cellOf)).commit();
    }
    await workbook.commit();
  };
  await Promise.all([fill(), pipeline(zipped.iterator(), output, { signal })]);
};

/** For each file extension, `write(table, output, signal)`. */
export const SITE_FORMATS = { csv: writeCsv, xlsx: writeXlsx, geojson: writeGeoJson };
