import ExcelJS from 'exceljs';
import { extractText } from 'unpdf';

export const workbookOf = (bytes) => new ExcelJS.Workbook().xlsx.load(bytes);

/** A sheet's rows below its header. */
export const rowsOf = (book, name) =>
  book
    .getWorksheet(name)
    .getSheetValues()
    .slice(2)
    .map((row) => row.slice(1));

/** The text of each page of a PDF, on one line. */
export const pagesOf = async (bytes) =>
  (await extractText(new Uint8Array(bytes))).text.map((page) => page.replace(/\s+/g, ' '));

/** How many rows an export holds, as `{Visits, Tasks}`. In a PDF, each row starts with its date. */
export const countRows = async (name, bytes) => {
  const [book, pages] = name.endsWith('.xlsx') ? [await workbookOf(bytes)] : [null, await pagesOf(bytes)];
  const datesIn = (title) =>
    pages
      .filter((page) => page.startsWith(`${title} (`))
      .flatMap((page) => page.match(/\d{4}-\d\d-\d\d \d\d:\d\d/g) ?? []);
  return Object.fromEntries(
    ['Visits', 'Tasks'].map((title) => [title, (book ? rowsOf(book, title) : datesIn(title)).length]),
  );
};
