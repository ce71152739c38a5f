import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import { literal } from '../xlsx-files.js';

const WIDTHS = [18, 32, 20, 24, 14, 36, 60, 16, 24, 14, 18, 18, 18];
const SUMMARY_WIDTHS = [30, 18, 18, ...Array(8).fill(16)];
const BOLD = { name: 'Calibri', size: 11, bold: true };
const DATE_STYLE = { numFmt: 'yyyy-mm-dd hh:mm', alignment: { horizontal: 'left', vertical: 'top' } };
const TEXT_STYLE = { alignment: { vertical: 'top', wrapText: true } };
const [LINE_HEIGHT, TALLEST_ROW] = [15, 409];
const PAGE = { orientation: 'landscape', fitToPage: true, fitToWidth: 1, fitToHeight: 0 };
const TABLE_COUNT = 2;
const QUICK_ZIP = { zlib: { level: 1 } };

// A spreadsheet counts time in days.
const TIME = { numFmt: '[h] "h" m "min"', toNumber: (minutes) => Math.round(minutes) / 1440 };
const FIGURE_CELLS = {
  count: { numFmt: '#,##0', toNumber: Number },
  // As the screen rounds it, where only all of them is 100%.
  share: { numFmt: '0%', toNumber: (share, text) => parseInt(text, 10) / 100 },
  hours: TIME,
  duration: TIME,
};

const textCell = (text) => literal(text) || undefined;

// LibreOffice does not fit these rows to their text, so the lines are estimated, with room for breaks between words.
const linesOf = (text, width) =>
  text.includes('\n')
    ? text.split('\n').reduce((sum, paragraph) => sum + linesOf(paragraph, width), 0)
    : Math.ceil((text.length * 1.15) / width || 1);

const isText = (cell) => typeof cell === 'string';

const addTable = (book, { title, headers, rows }) => {
  const sheet = book.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }], pageSetup: PAGE });
  sheet.columns = headers.map((header, index) => ({ header, width: WIDTHS[index] }));
  sheet.getRow(1).font = BOLD;
  for (const cells of rows) {
    // A null would become a cell with a style to work out, whereas exceljs skips what is undefined.
    const row = sheet.addRow(cells.map((cell) => (isText(cell) ? textCell(cell) : (cell ?? undefined))));
    // exceljs works out each style object once, and would otherwise give every cell an object of its own.
    row.eachCell((cell, column) => (cell.style = cells[column - 1] instanceof Date ? DATE_STYLE : TEXT_STYLE));
    const lines = Math.max(...cells.map((cell, index) => (isText(cell) ? linesOf(cell, WIDTHS[index]) : 1)));
    if (lines > 1) row.height = Math.min(lines * LINE_HEIGHT, TALLEST_ROW);
    row.commit();
  }
  sheet.commit();
};

const addSummary = (book, { title, facts, figures, perUser }) => {
  const sheet = book.addWorksheet('Summary', { pageSetup: PAGE });
  sheet.columns = SUMMARY_WIDTHS.map((width) => ({ width }));
  const addRow = (cells, font) => {
    const row = sheet.addRow([]);
    cells.forEach(({ text, unit, value = null }, index) => {
      const { numFmt, toNumber } = FIGURE_CELLS[unit] ?? {};
      Object.assign(row.getCell(index + 1), {
        value: value === null ? textCell(text) : toNumber(value, text),
        style: { font, numFmt, alignment: { horizontal: 'left' } },
      });
    });
  };
  const addTexts = (texts, font) =>
    addRow(
      texts.map((text) => ({ text })),
      font,
    );
  addTexts([title], { ...BOLD, size: 16 });
  facts.forEach((fact) => addTexts(fact));
  for (const { headers, rows } of [figures, perUser]) {
    addTexts([]);
    addTexts(headers, BOLD);
    rows.forEach((row) => addRow(row));
  }
  sheet.commit();
};

export default async (tables, readSummary) => {
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const book = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
    zip: QUICK_ZIP,
  });
  for await (const table of tables) addTable(book, table);
  const summary = await readSummary();
  const { notice } = summary;
  addSummary(book, summary);
  if (notice) {
    const sheet = book.addWorksheet('Notice');
    sheet.columns = [{ header: notice, width: notice.length }];
    sheet.commit();
  }
  // The tables come first, for programs that read them. For people, the file opens at its last sheet.
  book.views = [{ activeTab: TABLE_COUNT + (notice ? 1 : 0) }];
  await book.commit();
  return bytes;
};
