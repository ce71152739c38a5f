import { counted, formatCount, LIMITS } from '@field-service/rules';
import { quoted } from './unreadable.js';

const EXPECTED = { text: `text of up to ${formatCount(LIMITS.note)} characters`, number: 'a number', date: 'a date' };

/** "3 rows, from row 12," and then the rest of the sentence; or nothing without rows. */
export const aboutRows = (rows, rest) =>
  rows.length > 0 && `${counted(rows.length, 'row')}, from row ${rows[0].row}, ${rest}`;

/** What the user should check about the positions. `system` is the one that they were converted from, if any. */
export const positionWarnings = (rows, system) => {
  const where = (test) => rows.filter(({ said }) => test(said.position));
  const atZero = where(({ lat, lng }) => lat === 0 && lng === 0);
  const outside = where((position) => system && !system.covers(position));
  return [
    aboutRows(atZero, 'would be at 0, 0, in the Atlantic.'),
    aboutRows(outside, `would lie outside the area of ${system?.name}. Check the coordinate system.`),
    system?.isRemembered && `Positions were read as ${system.name}, as in the last file with these headers.`,
    system?.isRough &&
      `The .prj file gives ${system.name} without its datum shift, so positions may be 200 m out. Choose the coordinate system by name to be sure.`,
  ];
};

/** What the user should know about the kept columns. */
export const keptWarnings = (kept, unread) => [
  ...kept
    .filter(({ question }) => question)
    .map(({ question, read }) => `${question.message} Without an answer it is ${read ? 'kept as text' : 'left out'}.`),
  ...Array.from(unread, ([{ header, field }, { row, text, count }]) => {
    const cells = `${counted(count, 'cell')} under "${header}"`;
    return `${cells} cannot be read as ${EXPECTED[field.kind]} and will be left out, such as ${quoted(text)} in row ${row}.`;
  }),
];
