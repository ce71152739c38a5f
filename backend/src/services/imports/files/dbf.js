import iconv from 'iconv-lite';
import { requireFewRows } from '../unreadable.js';
import { encodingOf } from './encodings.js';

// shpjs reads these tables too, but without DOS code pages, and with the records that were deleted.

const AT = { recordCount: 4, headerLength: 8, recordLength: 10, firstColumn: 32 };
const COLUMN = { size: 32, nameLength: 11, typeAt: 11, widthAt: 16 };
const END_OF_COLUMNS = 0x0d;
const DELETED = 0x2a;

const columnsOf = (header) => {
  const columns = [];
  let start = 1;
  for (let at = AT.firstColumn; at + COLUMN.size <= header.length && header[at] !== END_OF_COLUMNS; at += COLUMN.size) {
    const name = header.subarray(at, at + COLUMN.nameLength);
    const end = start + header[at + COLUMN.widthAt];
    columns.push({ name, type: String.fromCharCode(header[at + COLUMN.typeAt]), start, end });
    start = end;
  }
  return columns;
};

const valueOf = (type, text) => {
  if (type === 'D') return /^[1-9]\d{7}$/.test(text) ? text.replace(/(....)(..)/, '$1-$2-') : '';
  if (type === 'L') return /^[TYFN]/i.test(text) ? /^[TY]/i.test(text) : '';
  if (type !== 'N' && type !== 'F') return text;
  // Stars stand for no number.
  return text.includes('.') ? Number(text) : text.replaceAll('*', '');
};

/** A Shapefile's table: its `encoding`, and `propertiesAt(index)`, which is null for a deleted record. */
export const readDbf = (bytes, givenEncoding) => {
  requireFewRows(bytes.readUInt32LE(AT.recordCount), 0);
  const [headerLength, recordLength] = [bytes.readUInt16LE(AT.headerLength), bytes.readUInt16LE(AT.recordLength)];
  const records = bytes.subarray(headerLength);
  // Padding makes up most of a table, and tells nothing of its encoding.
  const text = givenEncoding ? null : records.filter((byte, at) => byte > 32 || (byte === 32 && records[at - 1] > 32));
  const encoding = encodingOf(text, givenEncoding);
  const decoded = (part) => iconv.decode(part, encoding).split('\0', 1)[0].trim();
  const columns = columnsOf(bytes.subarray(0, headerLength)).map((one) => ({ ...one, name: decoded(one.name) }));

  const propertiesAt = (index) => {
    const record = records.subarray(index * recordLength, (index + 1) * recordLength);
    if (record[0] === DELETED) return null;
    return columns.map(({ name, type, start, end }) => [name, valueOf(type, decoded(record.subarray(start, end)))]);
  };
  return { encoding, propertiesAt };
};
