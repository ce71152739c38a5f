import { LIMITS } from '@field-service/rules';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { Unreadable } from '../unreadable.js';

const BY_SCRIPT = {
  Unicode: 'utf-8 utf-16-le utf-16-be utf-32-le utf-32-be utf-7',
  'Western European': 'cp1252 iso8859-1 iso8859-15 cp850 cp858 cp437 mac-roman hp-roman8',
  'Central European': 'cp1250 iso8859-2 iso8859-16 cp852 mac-centeuro mac-croatian mac-romania',
  Turkish: 'cp1254 iso8859-9 cp857 mac-turkish',
  Baltic: 'cp1257 iso8859-13 iso8859-4 cp775',
  Greek: 'cp1253 iso8859-7 cp737 cp869 mac-greek',
  Cyrillic: 'cp1251 iso8859-5 koi8-r koi8-u koi8-t cp866 cp855 cp1125 mac-cyrillic rk1048 pt154',
  Arabic: 'cp1256 iso8859-6 cp720 cp864',
  Hebrew: 'cp1255 iso8859-8 cp862 cp856',
  Japanese: 'cp932 euc-jp',
  'Simplified Chinese': 'gb18030 gbk',
  'Traditional Chinese': 'big5hkscs cp950',
  Korean: 'cp949',
  Thai: 'cp874 tis-620',
  Vietnamese: 'cp1258 viscii tcvn',
  Nordic: 'iso8859-10 cp865 cp861 mac-iceland',
  Portuguese: 'cp860',
  'Canadian French': 'cp863',
  Celtic: 'iso8859-14',
  Maltese: 'iso8859-3',
  Armenian: 'armscii-8',
  Georgian: 'georgian-ps',
};
const USUAL_NAMES = { cp932: 'Shift-JIS', cp949: 'EUC-KR', cp950: 'Big5', big5hkscs: 'Big5-HKSCS' };

const nameOf = (encoding) =>
  USUAL_NAMES[encoding] ??
  encoding
    .toUpperCase()
    .replace(/^CP(?=125|874)/, 'Windows-')
    .replace(/^CP/, 'DOS ');

/** The encodings that the preview offers, as `{value, title}`. They play no part in the guess. */
export const ENCODINGS = Object.entries(BY_SCRIPT).flatMap(([script, encodings]) =>
  encodings.split(' ').map((value) => ({ value, title: `${script} (${nameOf(value)})` })),
);

export const isUnicode = (encoding) => /^(ascii|utf-?(8|16|32))/i.test(encoding);

/** The encoding to read bytes in: the one given, or else a guess. */
export const encodingOf = (bytes, given) => {
  const encoding = given || chardet.detect(bytes, { maxBytes: LIMITS.importBytes, compatNames: false }).encoding;
  if (!encoding) throw new Unreadable('This is not a CSV or XLSX file, nor GeoJSON, KML, GPX or a zipped Shapefile.');
  // The decoder drops a byte-order mark by itself, and has no name for UTF-8 with one.
  const name = encoding.replace('utf-8-sig', 'utf-8');
  if (iconv.encodingExists(name)) return name;
  throw new Unreadable(`The encoding "${name}" is not known. Choose another.`, { encodings: ENCODINGS });
};

const ROWS_SHOWN = 3;
const SHOWN_LENGTH = 120;
const hasOtherLetters = (cell) => /[^\0-\x7f]/.test(cell);

/** For a table that is not Unicode: a warning, rows by which to judge the encoding, and the others to choose from. */
export const encodingDoubtOf = ({ rows, source: { encoding } }) => {
  if (!encoding || isUnicode(encoding)) return null;
  const encodingRows = rows
    .filter(({ cells }) => cells.some(hasOtherLetters))
    .slice(0, ROWS_SHOWN)
    .map(({ row, cells }) => ({ row, text: cells.filter(hasOtherLetters).join(' · ').slice(0, SHOWN_LENGTH) }));
  const title = ENCODINGS.find(({ value }) => value === encoding)?.title;
  const example = encodingRows[0] ? `, as in row ${encodingRows[0].row}: "${encodingRows[0].text}"` : '';
  const warning = `This file is not Unicode, and was read as ${encoding}${title ? `, ${title}` : ''}. Check its letters${example}.`;
  return { warning, encodingRows, encodings: ENCODINGS };
};
