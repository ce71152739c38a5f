import { createRequire } from 'node:module';
import { memoised } from '../memoised.js';

// `doc.text` shapes and positions every line afresh, which takes seconds for a full export. A pen looks each letter up
// once and writes the PDF's text operators itself. For that it uses pdfkit's font object, which is not public API.

// The built-in PDF fonts cannot print Turkish, Polish, Greek or Cyrillic.
const FONTS = { regular: 'DejaVuSansCondensed', bold: 'DejaVuSansCondensed-Bold' };

/** What is printed in place of characters that the font lacks, such as Chinese and most emoji. */
export const MISSING = '[?]';

// A letter with its accents, or a whole run of a script whose letters join or go from right to left.
const PIECES = /[\p{scx=Arabic}\p{scx=Hebrew}]+|.\p{M}*/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

const NOTHING = { glyphs: '', width: 0 };

const joined = (runs) => ({
  glyphs: runs.map(({ glyphs }) => glyphs).join(''),
  width: runs.reduce((sum, { width }) => sum + width, 0),
});

/** Writes in one weight. A line is `{glyphs, width}`, with the width in thousandths of the font's size. */
export const penOf = (doc, weight) => {
  const font = doc.font(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${FONTS[weight]}.ttf`))._font;
  const pen = { missedAny: false };

  const encode = (text) => {
    const [glyphs, positions] = font.encode(text);
    return joined(positions.map(({ advanceWidth }, index) => ({ glyphs: glyphs[index], width: advanceWidth })));
  };
  const [space, missing] = [' ', MISSING].map(encode);
  const shapePiece = memoised((piece) => {
    if ([...piece].every((letter) => font.font.hasGlyphForCodePoint(letter.codePointAt(0)))) return encode(piece);
    pen.missedAny = true;
    return missing;
  });
  const piecesOf = (word) =>
    (word.normalize().replace(INVISIBLE, '').match(PIECES) ?? [])
      .map(shapePiece)
      .filter((piece, index, pieces) => piece !== missing || pieces[index - 1] !== missing);
  const shapeWord = memoised((word) => joined(piecesOf(word)));

  /** Breaks text into lines that fit the width: between words, or inside a word that is itself too wide. */
  pen.wrap = (text, size, width = Infinity) => {
    const room = (width / size) * 1000;
    const lines = [];
    const place = (run, gap) => {
      const line = lines.at(-1);
      if (!line.glyphs) return Object.assign(line, run);
      if (line.width + gap.width + run.width > room) return lines.push({ ...run });
      line.glyphs += gap.glyphs + run.glyphs;
      line.width += gap.width + run.width;
    };
    for (const paragraph of text.split('\n')) {
      lines.push({ ...NOTHING });
      for (const word of paragraph.match(/\S+/g) ?? []) {
        const whole = shapeWord(word);
        if (whole.width <= room) place(whole, space);
        else piecesOf(word).forEach((piece, index) => place(piece, index ? NOTHING : space));
      }
    }
    return lines;
  };

  /** Draws lines downward from `top`, each `leading` below the last. */
  pen.draw = (lines, size, left, top, leading = 0) => {
    if (!lines.some(({ glyphs }) => glyphs)) return;
    doc.page.fonts[font.id] = font.ref();
    const shown = lines.map(({ glyphs }) => `<${glyphs}> Tj`).join(' T* ');
    doc.addContent(`BT /${font.id} ${size} Tf ${leading} TL 1 0 0 -1 ${left} ${top + size} Tm ${shown} ET`);
  };

  return pen;
};
