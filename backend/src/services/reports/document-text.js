import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { memoised } from '@field-service/rules/memoised.js';

// The built-in PDF fonts cannot print Turkish, Polish, Greek or Cyrillic.
const FONTS = { regular: 'DejaVuSansCondensed', bold: 'DejaVuSansCondensed-Bold' };

/** What is printed in place of characters that the font lacks, such as Chinese and most emoji. */
export const MISSING = '[?]';

const LETTERS = /.\p{M}*/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

const NOTHING = { text: '', width: 0 };

const joined = (runs) => ({
  text: runs.map(({ text }) => text).join(''),
  width: runs.reduce((sum, { width }) => sum + width, 0),
});

/**
 * Writes in one weight. A line is `{text, width}`, with the width in units of the font's size. The pen breaks lines
 * itself, measuring each letter once, since a row's height must be known before it is drawn.
 */
export const penOf = (doc, weight) => {
  const file = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${FONTS[weight]}.ttf`);
  const font = openSync(file);
  doc.registerFont(weight, file);
  const pen = { missedAny: false };

  const measure = (text) => ({ text, width: font.layout(text).advanceWidth / font.unitsPerEm });
  const [space, missing] = [' ', MISSING].map(measure);
  const measureLetter = memoised((letter) => {
    if ([...letter].every((part) => font.hasGlyphForCodePoint(part.codePointAt(0)))) return measure(letter);
    pen.missedAny = true;
    return missing;
  });
  const lettersOf = (word) =>
    (word.normalize().replace(INVISIBLE, '').match(LETTERS) ?? [])
      .map(measureLetter)
      .filter((letter, index, letters) => letter !== missing || letters[index - 1] !== missing);
  const measureWord = memoised((word) => joined(lettersOf(word)));

  /** Breaks text into lines that fit the width: between words, or inside a word that is itself too wide. */
  pen.wrap = (text, size, width = Infinity) => {
    const room = width / size;
    const lines = [];
    const place = (run, gap) => {
      const line = lines.at(-1);
      if (!line.text) return Object.assign(line, run);
      if (line.width + gap.width + run.width > room) return lines.push({ ...run });
      line.text += gap.text + run.text;
      line.width += gap.width + run.width;
    };
    for (const paragraph of text.split('\n')) {
      lines.push({ ...NOTHING });
      for (const word of paragraph.match(/\S+/g) ?? []) {
        const whole = measureWord(word);
        if (whole.width <= room) place(whole, space);
        else lettersOf(word).forEach((letter, index) => place(letter, index ? NOTHING : space));
      }
    }
    return lines;
  };

  /** Draws lines downward from `top`, each `leading` below the last. */
  pen.draw = (lines, size, left, top, leading = 0) => {
    doc.font(weight, size);
    lines.forEach(({ text }, index) => text && doc.text(text, left, top + index * leading, { lineBreak: false }));
  };

  return pen;
};
