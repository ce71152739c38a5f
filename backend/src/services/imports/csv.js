import { LIMITS } from '@field-service/rules';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { Unreadable } from './unreadable.js';

const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 200;
const SAMPLE_CHARACTERS = 256 * 1024;
const WINDOWS_CODE_PAGES = [1252, 1250, 1251, 1253, 1254, 1255, 1256, 1257, 1258].map((page) => `cp${page}`);
const DETECTION = {
  includeEncodings: ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', ...WINDOWS_CODE_PAGES],
  maxBytes: LIMITS.importBytes,
  compatNames: false,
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
  const scores = SEPARATORS.map((separator) => agreementOn(separator, text.slice(0, SAMPLE_CHARACTERS)));
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
};

/** Calls `onRow(number, cells)` for each row, and returns the `encoding` that it used. */
export const readCsv = (bytes, chosenEncoding, onRow) => {
  const encoding = chosenEncoding || chardet.detect(bytes, DETECTION).encoding;
  if (!encoding) throw new Unreadable('This is not a CSV or XLSX file. Save the sites as one of those.');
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
  return { encoding };
};
