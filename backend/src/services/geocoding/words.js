import { fold } from '@field-service/rules';

const SPELLED_OUT = new Map(
  Object.entries({
    saint: 'st',
    sankt: 'st',
    sainte: 'ste',
    street: 'st',
    road: 'rd',
    avenue: 'ave',
    boulevard: 'blvd',
    highway: 'hwy',
    mount: 'mt',
    fort: 'ft',
  }),
);

/** The words of a name or address, without case, accents or punctuation, and with common words abbreviated. */
export const wordsOf = (text) =>
  (
    fold(text)
      .replace(/strasse\b/g, 'str')
      .replace(/['’]|(?<=\b\p{L})\./gu, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  ).map((word) => SPELLED_OUT.get(word) ?? word);

// Most of the gazetteer's names are one plain word, which needs none of that work.
export const keyOf = (text) => {
  if (!/^[a-z]+(?<!strasse)$/i.test(text)) return wordsOf(text).join(' ');
  const word = text.toLowerCase();
  return SPELLED_OUT.get(word) ?? word;
};
