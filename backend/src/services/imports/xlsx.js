import { finished } from 'node:stream/promises';
import { LIMITS } from '@field-service/rules';
import ExcelJS from 'exceljs';
import yauzl from 'yauzl';
import { requireFewRows, Unreadable } from './unreadable.js';

const SHEET_PART = /worksheets\/[^/]+\.xml$/;
const ROW_END_OR_VALUE = /<\/(row|v|is)>/g;
// ExcelJS expands these cell by cell, and they often cover whole columns.
const UNUSED_PARTS = ['dataValidations', 'conditionalFormatting', 'extLst'];

// A tag that is cut by the end of a chunk is missed, so the count can only be too low.
const requireFewFilledRows = async (xml) => {
  let rows = 0;
  let previous = 'row';
  for await (const chunk of xml) {
    for (const [, tag] of chunk.toString('latin1').matchAll(ROW_END_OR_VALUE)) {
      if (tag === 'row' && previous !== 'row') rows += 1;
      previous = tag;
    }
    requireFewRows(rows);
  }
};

// ExcelJS reads a whole workbook into memory without a limit. yauzl fails a part that outgrows its stated size.
const requireModestSize = async (bytes) => {
  const zip = await yauzl.fromBufferPromise(bytes);
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > LIMITS.importUnzippedBytes) {
      const megabytes = LIMITS.importUnzippedBytes / 1024 / 1024;
      throw new Unreadable(`This workbook unzips to more than ${megabytes} MB. Save the sites as CSV.`);
    }
    const part = await zip.openReadStreamPromise(entry);
    await (SHEET_PART.test(entry.fileName) ? requireFewFilledRows(part) : finished(part.resume()));
  }
};

const textOf = (value) => {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return value.richText?.map(({ text }) => text).join('') ?? textOf(value.result ?? value.text ?? value.error);
};

const visibleSheets = async (bytes) => {
  try {
    await requireModestSize(bytes);
    const { worksheets } = await new ExcelJS.Workbook().xlsx.load(bytes, { ignoreNodes: UNUSED_PARTS });
    return worksheets.filter(({ state }) => !/hidden/i.test(state));
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw new Unreadable('This file is not a readable Excel workbook. Save it again as XLSX or CSV.');
  }
};

/** Calls `onRow(number, cells)` for each row of the chosen sheet, or else the longest. Returns `{sheet, sheets}`. */
export const readXlsx = async (bytes, chosenSheet, onRow) => {
  const all = await visibleSheets(bytes);
  const sheets = all.map(({ name }) => name);
  const sheet = chosenSheet
    ? all[sheets.indexOf(chosenSheet)]
    : all.toSorted((a, b) => b.actualRowCount - a.actualRowCount)[0];
  if (chosenSheet && !sheet) throw new Unreadable(`The workbook has no sheet called "${chosenSheet}".`, { sheets });
  sheet?.eachRow((row, number) => onRow(number, Array.from(row.values.slice(1), textOf)));
  return { sheet: sheet?.name, sheets };
};
