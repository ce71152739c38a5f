import { plainDigits } from '@field-service/rules';

const LONGEST_NUMBER = 40;
// Thousands may be grouped in threes, or as in India.
const NOTATIONS = {
  '.': /^-?(\d*|[1-9]\d{0,2}([,'’ ]\d{2,3})*[,'’ ]\d{3})(\.\d+)?(e[+-]\d\d?)?$/i,
  ',': /^-?(\d+|[1-9]\d{0,2}([.'’ ]\d{3})+)(,\d+)?(e[+-]\d\d?)?$/i,
};

/** A spreadsheet's number format may write -1.5 as "(1.5)" or "1.5-". */
export const signed = (text) => text.replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');

/** The number that the text writes with this decimal mark, or null. */
export const readNumber = (text, mark) => {
  if (text.length > LONGEST_NUMBER) return null;
  const written = signed(plainDigits(text.normalize('NFKC')).replace(/^[−–]/, '-'));
  if (!/^-?\.?\d/.test(written) || !NOTATIONS[mark].test(written)) return null;
  return Number(written.replace(/[.,'’ ]/g, (found) => (found === mark ? '.' : ''))) + 0;
};

export const DECIMAL_MARKS = Object.keys(NOTATIONS);
