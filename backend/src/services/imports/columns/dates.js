import { DAY_MS, fold, memoised, plainDigits } from '@field-service/rules';

const LONGEST_DATE = 60;
const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl', 'tr', 'sv', 'da', 'ru'];
const TIME = /(t|,? (at )?)\d{1,2}:\d\d.*$/;
const FILLERS = ['st', 'nd', 'rd', 'th', 'er', 'of', 'the', 'de', 'del', '年', '月', '日'];
const WEEKDAY = /^(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?$/;
// As in Excel, a year written 29 is 2029, and 50 is 1950.
const FIRST_SHORT_YEAR = 1950;

// A date that has lost its format is a count of days. Five digits cover 1927 to 2173.
const SERIAL_DAY = /^[1-9]\d{4}$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);

export const DATE_ORDERS = ['dmy', 'mdy'];

const monthNamesIn = memoised((language) => {
  const writer = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: 'UTC' });
  const nameOf = (month) => writer.formatToParts(Date.UTC(2000, month)).find(({ type }) => type === 'month').value;
  return Array.from({ length: 12 }, (_, month) => fold(nameOf(month)));
});

/** The month, from 1, that a word names or shortens. */
const monthOf = (word) =>
  word.length > 2 &&
  LANGUAGES.map((language) => monthNamesIn(language).findIndex((name) => name.startsWith(word)) + 1).find(Boolean);

const dayOf = (year, month, day) => {
  if (![2, 4].includes(year.length) || day.length > 2) return null;
  const fullYear = year.length === 4 ? Number(year) : FIRST_SHORT_YEAR + ((Number(year) + 50) % 100);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = fullYear >= 1000 && date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return exists ? date.toISOString().slice(0, 10) : null;
};

/** The day, as YYYY-MM-DD, that the text names, or null. `order` decides where day and month are both numbers. */
export const readDate = (text, order) => {
  if (text.length > LONGEST_DATE) return null;
  if (SERIAL_DAY.test(text)) return new Date(SERIAL_ZERO + text * DAY_MS).toISOString().slice(0, 10);
  const written = plainDigits(fold(text))
    .replace(TIME, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = written.match(/\d+/g) ?? [];
  const words = written.match(/\p{L}+/gu)?.filter((word) => !FILLERS.includes(word) && !WEEKDAY.test(word)) ?? [];
  const [first, second, third] = numbers;
  if (words.length === 1 && numbers.length === 2) {
    const month = monthOf(words[0]);
    if (!month) return null;
    return first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first);
  }
  if (words.length || numbers.length !== 3) return null;
  if (first.length === 4) return dayOf(first, second, third);
  return order === 'dmy' ? dayOf(third, second, first) : dayOf(third, first, second);
};
