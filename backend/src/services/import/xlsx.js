import { inflateRawSync } from 'node:zlib';
import { LIMITS } from '@field-service/rules';
import ExcelJS from 'exceljs';
import { Unreadable } from './unreadable.js';

const DIRECTORY_END = 'PK\x05\x06';
const DIRECTORY_ENTRY = 0x02014b50;
const DEFLATED = 8;

// ExcelJS unzips without a limit, and a zip's stated sizes can be false, so each part is unzipped under one first.
const requireModestSize = (zip) => {
  let room = LIMITS.importUnzippedBytes;
  let entry = zip.readUInt32LE(zip.lastIndexOf(DIRECTORY_END) + 16);
  do {
    const part = zip.readUInt32LE(entry + 42);
    const start = part + 30 + zip.readUInt16LE(part + 26) + zip.readUInt16LE(part + 28);
    if (zip.readUInt16LE(entry + 10) === DEFLATED)
      room -= inflateRawSync(zip.subarray(start), { maxOutputLength: Math.max(room, 1) }).length;
    entry += 46 + zip.readUInt16LE(entry + 28) + zip.readUInt16LE(entry + 30) + zip.readUInt16LE(entry + 32);
  } while (zip.readUInt32LE(entry) === DIRECTORY_ENTRY);
};

const textOf = (value) => {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return value.richText?.map(({ text }) => text).join('') ?? textOf(value.result ?? value.text);
};

const open = async (bytes) => {
  try {
    requireModestSize(bytes);
    return await new ExcelJS.Workbook().xlsx.load(bytes);
  } catch (error) {
    if (error.code !== 'ERR_BUFFER_TOO_LARGE')
      throw new Unreadable('This file is not a readable Excel workbook. Save it again as XLSX or CSV.');
    const megabytes = LIMITS.importUnzippedBytes / 1024 / 1024;
    throw new Unreadable(`This workbook unzips to more than ${megabytes} MB. Save the sites as CSV.`);
  }
};

/** Calls `onRow(number, cells)` for each row of the longest visible sheet, and returns that sheet's name. */
export const readXlsx = async (bytes, onRow) => {
  const [sheet] = (await open(bytes)).worksheets
    .filter(({ state }) => !/hidden/i.test(state))
    .sort((a, b) => b.actualRowCount - a.actualRowCount);
  sheet?.eachRow((row, number) => onRow(number, Array.from(row.values.slice(1), textOf)));
  return sheet?.name;
};
