import { formatCount } from '@field-service/rules';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { unguarded } from '../../csv-files.js';
import { MOST_COLUMNS, Unreadable } from '../unreadable.js';
import { encodingOf } from './encodings.js';

const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 200;
const SAMPLE_CHARACTERS = 256 * 1024;
// Excel may write out every row of a sheet, used or not, and a sheet has 1,048,576.
const MOST_LINES = 1_100_000;
const LONGEST_LINE = 2_000_000;

// Papa's own guess is misled by titles and decimal commas. This counts the rows that agree on a width.
const agreementOn = (delimiter, text) => {
  const counts = new Map();
  for (const { length } of Papa.parse(text, { delimiter, preview: SAMPLE_ROWS }).data) {
    if (length > 1) counts.set(length, (counts.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...counts.values());
};

const separatorOf = (text) => {
  const scores = SEPARATORS.map((separator) => agreementOn(separator, text.trimStart().slice(0, SAMPLE_CHARACTERS)));
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
};

const requireModestLines = (text) => {
  const lineEnd = /\r\n?|\n|$/g;
  for (let [lines, start] = [1, 0]; start < text.length && lineEnd.test(text); lines += 1) {
    if (lines > MOST_LINES) throw new Unreadable('This file has over a million lines. Remove blank ones, or split it.');
    if (lineEnd.lastIndex - start > LONGEST_LINE) {
      throw new Unreadable(`Line ${lines} has over ${formatCount(LONGEST_LINE)} characters. Give each site a line.`);
    }
    start = lineEnd.lastIndex;
  }
};

/** Calls `onRow(number, cells)` for each row, and returns the `encoding` that it used. */
export const readCsv = (bytes, options, onRow) => {
  const encoding = encodingOf(bytes, options.encoding);
  const decoded = iconv.decode(bytes, encoding).trimEnd();
  requireModestLines(decoded);
  const text = decoded.replace(/\r\n?/g, '\n');
  let row = 0;
  Papa.parse(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step: ({ data, errors }) => {
      row += 1;
      // A broken quote swallows the rows after it, which must not vanish unreported.
      if (errors.length && data.some((cell) => cell.trimEnd().includes('\n')))
        throw new Unreadable(`Row ${row} has a quotation mark that is not closed. Fix it and choose the file again.`);
      onRow(row, data.slice(0, MOST_COLUMNS).map(unguarded));
    },
  });
  return { encoding };
};
