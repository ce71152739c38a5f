import { posix } from 'node:path';
import { memoised } from '@field-service/rules';
import { format, getFormatDateInfo, getFormatFromId, getFormatInfo, isValidFormat } from 'numfmt';
import { requireFewCells } from '../unreadable.js';
import { readXml } from './xml.js';

const DAYS_FROM_1900_TO_1904 = 1462;

/** Excel writes a character that XML cannot hold as _x000D_. */
export const unescaped = (text) =>
  text.replace(/_x([0-9A-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/**
 * How to write the numbers that have this format. Dates become YYYY-MM-DD, and a code shown as 00042 stays so. Other
 * numbers keep every digit, whatever the sheet shows of them.
 */
const writerFor = (pattern, dayShift) => {
  if (!isValidFormat(pattern)) return String;
  const { isDate, isPercent } = getFormatInfo(pattern);
  if (isDate) {
    const { year, month, day } = getFormatDateInfo(pattern);
    if (year || month || day) return (days) => format('yyyy-mm-dd', days + dayShift);
  }
  const isPadded = /0\D*0/.test(pattern) && !/\.0/.test(pattern);
  const isAsShown = (number) => isDate || isPercent || (isPadded && Number.isInteger(number) && !pattern.includes('#'));
  return (number) => (isAsShown(number) ? format(pattern, number) : String(number));
};

/** A workbook's visible `sheets` as `{name, part}`, its shared `strings`, and `writerOf(style)` for its numbers. */
export const readWorkbook = async (zip) => {
  const read = async (part, handlers) => zip.names.includes(part) && readXml(await zip.stream(part), handlers);

  const parts = new Map();
  await read('xl/_rels/workbook.xml.rels', {
    open: (name, { Id, Type, Target }) => {
      if (name !== 'Relationship') return;
      const part = posix.resolve('/xl', Target).slice(1);
      parts.set(Id, part).set(posix.basename(Type), part);
    },
  });

  const sheets = new Map();
  let dayShift = 0;
  await read('xl/workbook.xml', {
    open: (name, attributes) => {
      if (name === 'workbookPr' && ['1', 'true'].includes(attributes.date1904)) dayShift = DAYS_FROM_1900_TO_1904;
      if (name !== 'sheet' || /hidden/i.test(attributes.state)) return;
      const part = parts.get(attributes[Object.keys(attributes).find((key) => key.endsWith(':id'))]);
      sheets.set(part, { name: attributes.name, part });
    },
  });

  const patterns = new Map();
  const formatIds = [];
  await read(parts.get('styles'), {
    open: (name, { numFmtId = '0', formatCode }, parent) => {
      if (parent === 'numFmts') patterns.set(numFmtId, formatCode);
      if (parent === 'cellXfs') formatIds.push(numFmtId);
    },
  });
  const writerOf = memoised((style) => {
    const id = formatIds[style] ?? '0';
    return writerFor(patterns.get(id) ?? getFormatFromId(Number(id)), dayShift);
  });

  const strings = [];
  let string = '';
  await read(parts.get('sharedStrings'), {
    close: (name, text, parent) => {
      // rPh holds the reading of Japanese text, which is not shown.
      if (name === 't' && parent !== 'rPh') string += text;
      if (name !== 'si') return;
      requireFewCells(strings.push(unescaped(string)));
      string = '';
    },
  });

  return { sheets: [...sheets.values()], strings, writerOf };
};
