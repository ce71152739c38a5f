import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Unreadable } from './unreadable.js';

const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 200;
const SAMPLE_BYTES = 1024 * 1024;
// Spreadsheets save the Windows supersets of these, which add curly quotes, dashes and the euro sign.
const SUPERSETS = { 'ISO-8859-1': 'windows-1252', 'ISO-8859-9': 'windows-1254' };

const encodingOf = (bytes) => {
  // In UTF-16 every digit and separator has a zero byte. Other text has at most a stray one.
  if (bytes.subarray(0, 1000).filter((byte) => byte === 0).length > 5) return 'utf-16';
  if (isUtf8(bytes)) return 'utf-8';
  const names = chardet.analyse(bytes.subarray(0, SAMPLE_BYTES)).map(({ name }) => SUPERSETS[name] ?? name);
  return names.find((name) => /^(windows|ISO-8859|KOI8)/.test(name) && iconv.encodingExists(name)) ?? 'windows-1252';
};

// Papa's own guess is misled by titles and decimal commas. This counts the rows that agree on a width.
const agreementOn = (delimiter, text) => {
  const counts = new Map();
  for (const { length } of Papa.parse(text, { delimiter, preview: SAMPLE_ROWS }).data) {
    if (length > 1) counts.set(length, (counts.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...counts.values());
};

const separatorOf = (text) => {
  const scores = SEPARATORS.map((separator) => agreementOn(separator, text.slice(0, SAMPLE_BYTES)));
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
};

/** Calls `onRow(number, cells)` for each row, and returns the encoding that it used. */
export const readCsv = (bytes, chosenEncoding, onRow) => {
  const encoding = chosenEncoding || encodingOf(bytes);
  if (!iconv.encodingExists(encoding)) throw new Unreadable(`The encoding "${encoding}" is not known.`);
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  let row = 0;
  Papa.parse(text, {
    delimiter: separatorOf(text),
    step: ({ data, errors }) => {
      row += 1;
      // A broken quote swallows the rows after it, which must not vanish unreported.
      if (errors.length && data.some((cell) => cell.trimEnd().includes('\n')))
        throw new Unreadable(`Row ${row} has a quotation mark that is not closed. Fix it and choose the file again.`);
      onRow(row, data);
    },
  });
  return encoding;
};
