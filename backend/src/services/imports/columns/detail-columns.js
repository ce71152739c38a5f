import { counted } from '@field-service/rules';
import { columnsNamed, subjectOfIdentifier, wordsOfHeader } from './header-words.js';

// Each guesser takes the columns that are still free and those chosen so far. It gives the `column`, if it finds one,
// and a `doubt` if the user should check.

const FEW_ROWS = 20;
const SITE_WORDS = /\b(site|location|asset|store|station|substation|plant|facility|stop|tower|mast|pole|branch)$/;

const distinctOf = (column) => (column.distinct ??= new Set(column.values.map((value) => value.toLowerCase())).size);
const varietyOf = (column) => distinctOf(column) / column.values.length;
const isMonotonous = (column) => column.values.length >= FEW_ROWS && varietyOf(column) <= 0.2;
const shareOf = ({ sample }, pattern) => sample.filter((value) => pattern.test(value)).length / sample.length;
const isNumeric = (column) => shareOf(column, /^-?[\d.,' ]+$/) > 0.8;
const isMeasure = (column) => isNumeric(column) && shareOf(column, /[.,]/) > 0;

// Rows that are numbered 1, 2, 3 are often numbered afresh in the next file.
const countsRows = ({ values }) => values.every((value) => /^(0|[1-9]\d*)$/.test(value) && value <= 2 * values.length);

const guessName = (free, chosen) => {
  const named = columnsNamed('name', free);
  const isOutdone = (one) => varietyOf(one) <= 0.5 && named.some((other) => distinctOf(other) >= 3 * distinctOf(one));
  const varied = named.filter((one) => !isOutdone(one));
  const column = varied.find((one) => !isNumeric(one)) ?? varied[0];
  if (column && !isMonotonous(column)) return { column };
  if (column) {
    const variety = `${counted(distinctOf(column), 'different value')} in ${counted(column.values.length, 'row')}`;
    return { column, doubt: `"${column.header}" was taken as the name, but has only ${variety}.` };
  }
  const address = chosen.address ?? columnsNamed('address', free)[0];
  return address ? { column: address, doubt: `No column of names was found, so "${address.header}" is used.` } : {};
};

const guessCode = (free, { name }) => {
  const named = columnsNamed('code', free);
  const column = named.find((one) => varietyOf(one) >= 0.5);
  if (column) return { column };

  const isNearlyUnique = (one) => one.values.length - distinctOf(one) <= Math.max(1, one.values.length / 10);
  const identifiers = free.filter((one) => subjectOfIdentifier(one.header) !== null && isNearlyUnique(one));
  const isOfSite = ({ header }) => {
    const subject = subjectOfIdentifier(header);
    return SITE_WORDS.test(subject) || (subject && name && ` ${wordsOfHeader(name.header)} `.includes(` ${subject} `));
  };
  if (identifiers.some(isOfSite)) return { column: identifiers.find(isOfSite) };

  const leading = identifiers.find(({ header, index }) => index === 0 || !subjectOfIdentifier(header));
  if (leading && !countsRows(leading)) {
    return { column: leading, doubt: `"${leading.header}" was taken as the code. Check that each site keeps its own.` };
  }
  if (leading) return { doubt: `"${leading.header}" seems to number the rows, so it was not taken as the code.` };
  return { doubt: named[0] && `"${named[0].header}" repeats too often to be taken as the code.` };
};

const guessRegion = (free) => {
  const isSize = (one) => isMeasure(one) || (isNumeric(one) && wordsOfHeader(one.header) === 'area');
  return { column: columnsNamed('region', free).find((one) => !isSize(one)) };
};

// "Grid Type" may be the type of something else, and one value in every row does nothing to show that it is the site's.
const guessType = (free) => {
  const isUniform = (one) => one.values.length >= FEW_ROWS && distinctOf(one) === 1;
  const isOfSite = ({ header }) => {
    const words = wordsOfHeader(header).split(' ');
    return words.length === 1 || words.some((word) => SITE_WORDS.test(word));
  };
  return { column: columnsNamed('type', free).find((one) => !isMeasure(one) && (isOfSite(one) || !isUniform(one))) };
};

const byHeader = (field) => (free) => ({ column: columnsNamed(field, free)[0] });

/** In the order in which they take their columns. */
export const GUESSERS = {
  type: guessType,
  region: guessRegion,
  notes: byHeader('notes'),
  radiusM: byHeader('radiusM'),
  name: guessName,
  address: byHeader('address'),
  code: guessCode,
};
