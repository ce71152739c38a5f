// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS = { ı: 'i', ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ς: 'σ' };
const ASCII_ONLY = /^[ -~]*$/;

/** Lower-cases text and drops its accents, so that "sisli" and "Şişli" compare equal. */
export const fold = (text) =>
  ASCII_ONLY.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ıłøđðħßæœþς]/g, (letter) => PLAIN_LETTERS[letter]);

// Apostrophes, hyphens and the like, which people type in many ways or leave out. A decimal point stays.
const PUNCTUATION = /['"`_/\-\u02b9-\u02bf\u2010-\u2015\u2018-\u201f\u2032\u2212]|\.(?!\d)/g;
// The soft hyphen, Hebrew points, Arabic vowel signs, hamza and tatweel, and marks of joining and direction.
const OPTIONAL_MARKS = /[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|[\u00ad\u0640\u200b-\u200f]/g;
const ARABIC_LETTERS = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };
// Arabic, Persian, Devanagari, Bengali and Thai digits, each counted from its zero.
const ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;

/** Writes the digits of other scripts as 0 to 9. */
export const plainDigits = (text) =>
  text.replace(OTHER_DIGITS, (digit) => {
    const point = digit.codePointAt(0);
    return point - ZEROS.find((zero) => point < zero + 10);
  });

/** Folds a search, and the text that it looks through, so that "ohare" finds "O’Hare" and "14b" finds "14-B". */
export const foldForSearch = (text) => {
  if (ASCII_ONLY.test(text)) return text.toLowerCase().replace(PUNCTUATION, '');
  // An acute accent that is typed for an apostrophe would fold to a space.
  const folded = fold(text.replace(/´/g, ''));
  if (ASCII_ONLY.test(folded)) return folded.replace(PUNCTUATION, '');
  return plainDigits(folded)
    .replace(PUNCTUATION, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ٱىیةک]/g, (letter) => ARABIC_LETTERS[letter]);
};

/** A name without regard to letter case and spacing. */
export const plainName = (name) => name.normalize().toLowerCase().replace(/\s+/g, ' ');

export const isSameName = (a, b) => plainName(a) === plainName(b);

export const formatCount = (count) =>
  count >= 0 && count < 1000 ? String(count) : String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 site", "2,072 sites". */
export const counted = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`;
