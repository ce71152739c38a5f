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

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 site", "2,072 sites". */
export const counted = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`;
