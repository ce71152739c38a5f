import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const COLUMN_WIDTH = 20;

// Spreadsheets read "_x0041_" as the letter A unless its underscore is itself escaped.
export const literal = (text) => text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');

const addSheet = async (workbook, { title, columns, pages }, signal) => {
  const sheet = workbook.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }] });
  const styleOf = (isDate) => (isDate ? { numFmt: 'yyyy-mm-dd' } : {});
  sheet.columns = columns.map(({ header, isDate, width = COLUMN_WIDTH }) => ({
    header,
    width,
    style: styleOf(isDate),
  }));
  sheet.getRow(1).font = { bold: true };
  const cellOf = (value, index) => {
    // Excel has no true dates before March 1900.
    if (columns[index].isDate && value > '1900-03') return new Date(value);
    return typeof value === 'string' ? literal(value) : value;
  };
  for await (const rows of pages) {
    signal.throwIfAborted();
    for (const row of rows) sheet.addRow(row.map(cellOf)).commit();
  }
  sheet.commit();
};

/**
 * Streams a workbook. Each sheet has a `title`, `columns` (`{header, isDate?, width?}`) and `pages` of rows. A string is
 * written as a cell of text, which Excel never runs.
 */
export const writeWorkbook = async (sheets, output, signal) => {
  const { default: ExcelJS } = await import('exceljs');
  const zipped = new PassThrough();
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: zipped, useStyles: true, useSharedStrings: true });
  const fill = async () => {
    for (const sheet of sheets) await addSheet(workbook, sheet, signal);
    await workbook.commit();
  };
  await Promise.all([fill(), pipeline(zipped.iterator(), output, { signal })]);
};
