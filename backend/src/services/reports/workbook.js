import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import { HEADERS } from './tables.js';

const WIDTHS = [18, 32, 20, 24, 14, 36, 60];
const DATE_STYLE = { numFmt: 'yyyy-mm-dd hh:mm', alignment: { horizontal: 'left', vertical: 'top' } };
const TEXT_STYLE = { alignment: { vertical: 'top', wrapText: true } };
const [LINE_HEIGHT, TALLEST_ROW] = [15, 409];
const PAGE = { orientation: 'landscape', fitToPage: true, fitToWidth: 1, fitToHeight: 0 };
const QUICK_ZIP = { zlib: { level: 1 } };

// Spreadsheets read "_x0041_" as the letter A unless its underscore is itself escaped.
const literal = (text) => text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_') || null;

// LibreOffice does not fit these rows to their text, so the lines are estimated, with room for breaks between words.
const linesOf = (text, width) =>
  text.split('\n').reduce((sum, { length }) => sum + Math.ceil((length * 1.15) / width || 1), 0);

const addTable = (book, { title, rows }) => {
  const sheet = book.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }], pageSetup: PAGE });
  sheet.columns = HEADERS.map((header, index) => ({ header, width: WIDTHS[index] }));
  sheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };
  for (const [date, ...texts] of rows) {
    const row = sheet.addRow([date, ...texts.map(literal)]);
    // exceljs works out each style object once, and would otherwise give every cell an object of its own.
    row.eachCell((cell, column) => (cell.style = column === 1 ? DATE_STYLE : TEXT_STYLE));
    const lines = Math.max(...texts.map((text, index) => linesOf(text, WIDTHS[index + 1])));
    if (lines > 1) row.height = Math.min(lines * LINE_HEIGHT, TALLEST_ROW);
    row.commit();
  }
  sheet.commit();
};

export default async ({ tables, notice }) => {
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const book = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
    zip: QUICK_ZIP,
  });
  tables.forEach((table) => addTable(book, table));
  if (notice) {
    // On a sheet of its own, at which the file opens, so that the tables hold nothing but rows.
    const sheet = book.addWorksheet('Notice');
    sheet.columns = [{ header: notice, width: notice.length }];
    sheet.commit();
    book.views = [{ activeTab: tables.length }];
  }
  await book.commit();
  return bytes;
};
