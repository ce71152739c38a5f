import { memoised } from '@field-service/rules/memoised.js';
import { canPrint, fontsOf } from './fonts.js';
import {
  directionOf,
  END_ISOLATE,
  LTR_ISOLATE,
  RIGHT_TO_LEFT,
  RTL_ISOLATE,
  runsInVisualOrder,
  runsOf,
} from './runs.js';

/** What is printed in place of characters that no font here has, such as the rarest Chinese ones. */
export const MISSING = '[?]';

const ASCII = /^[ -~]*$/;
const LETTERS = /.[\p{M}\p{Join_Control}]*/gu;
// After a letter, a joiner decides its shape in Persian and the Indian scripts.
const INVISIBLE =
  /(?<![\p{L}\p{M}])\p{Join_Control}|(?![\p{Join_Control}\u2066\u2067\u2069])\p{Default_Ignorable_Code_Point}/gu;

const ISOLATES = new Map([LTR_ISOLATE, RTL_ISOLATE, END_ISOLATE].map((text) => [text, { text, font: null }]));

// Thai and its neighbours put no space between words, so those are found by dictionary.
const segmenter = new Intl.Segmenter('en', { granularity: 'word' });
const UNSPACED = /[\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;
const partsOf = (word) =>
  UNSPACED.test(word) ? Array.from(segmenter.segment(word), ({ segment }) => segment) : [word];

const emptyLine = (direction) => ({ pieces: [], width: 0, direction });

const extend = (line, piece) => {
  line.pieces.push(piece);
  line.width += piece.width;
  return line;
};

// On a report's many short lists, flatMap is several times slower.
const allOf = (pieces, part) => {
  const all = [];
  for (const piece of pieces) all.push(...piece[part]);
  return all;
};

/** Each line is put in order by itself, so it starts with the isolate that the lines before it left open. */
const carryIsolates = (lines) => {
  const open = [];
  for (const { pieces } of lines) {
    const letters = allOf(pieces, 'letters');
    pieces.unshift({ letters: open.slice(0, 1), runs: [], width: 0 });
    for (const letter of letters) {
      if (letter.text === END_ISOLATE) open.pop();
      else if (ISOLATES.has(letter.text)) open.push(letter);
    }
  }
};

/**
 * Writes on a `LeanDocument` in one weight, in any script. A line has a `width`, in units of the font's size. The pen
 * breaks lines itself, measuring each word once, since a row's height must be known before it is drawn.
 */
export const penOf = (doc, weight) => {
  const { main, fontFor } = fontsOf(weight);
  const ascent = main.ascent / main.unitsPerEm;
  const pen = { missedAny: false };

  const widthsIn = memoised((font) => memoised((text) => font.layout(text).advanceWidth / font.unitsPerEm));
  const widthOf = ({ text, font }) => (font ? widthsIn(font)(text) : 0);
  const missing = { text: MISSING, font: main };
  const mainLetterOf = memoised((text) => ISOLATES.get(text) ?? (canPrint(main, text) && { text, font: main }));
  const letterOf = memoised((text) => {
    if (ISOLATES.has(text)) return ISOLATES.get(text);
    const font = fontFor(text);
    pen.missedAny ||= !font;
    return font ? { text, font } : missing;
  });

  // Letters that do not join keep their width in any word, and adding those up is far quicker than laying it out.
  const pieceOf = (letters) => {
    const runs = runsOf(letters);
    const parts = runs.every(({ text, font }) => font === main && !RIGHT_TO_LEFT.test(text)) ? letters : runs;
    return { letters, runs, width: parts.reduce((sum, part) => sum + widthOf(part), 0) };
  };
  const wordOf = memoised((word) => {
    const texts = ASCII.test(word) ? [...word] : (word.normalize().replace(INVISIBLE, '').match(LETTERS) ?? []);
    // Letters join only within one font. The main font's Arabic is the one that PDF readers can search and copy.
    const letters = texts.map(texts.every(mainLetterOf) ? mainLetterOf : letterOf);
    return pieceOf(letters.filter((letter, index) => letter !== missing || letters[index - 1] !== missing));
  });
  const pieceOfLetter = memoised((letter) => pieceOf([letter]));
  const [space, nothing] = [' ', ''].map(wordOf);

  /** Breaks text into lines that fit the width: between words, or inside a word that is itself too wide. */
  pen.wrap = (text, size, width = Infinity) => {
    const room = width / size;
    const lines = [];
    const place = (piece, gap) => {
      const line = lines.at(-1);
      if (!line.pieces.length) return extend(line, piece);
      if (line.width + gap.width + piece.width <= room) return extend(extend(line, gap), piece);
      lines.push(extend(emptyLine(line.direction), piece));
    };
    const placeWord = (word, gap) => {
      if (word.width <= room) place(word, gap);
      else word.letters.forEach((letter, index) => place(pieceOfLetter(letter), index ? nothing : gap));
    };
    for (const paragraph of text.split('\n')) {
      const direction = directionOf(paragraph);
      const first = lines.push(emptyLine(direction)) - 1;
      for (const word of paragraph.match(/\S+/g) ?? []) {
        if (wordOf(word).width <= room) place(wordOf(word), space);
        else partsOf(word).forEach((part, index) => placeWord(wordOf(part), index ? nothing : space));
      }
      if (direction) carryIsolates(lines.slice(first));
    }
    return lines;
  };

  const drawLine = ({ pieces, direction }, size, left, baseline) => {
    const runs = direction ? runsInVisualOrder(allOf(pieces, 'letters'), direction) : runsOf(allOf(pieces, 'runs'));
    let x = left;
    runs.forEach((run, index) => {
      if (index) x += widthOf(runs[index - 1]) * size;
      if (run.font) doc.placeText(run.text, run.font, size, x, baseline);
    });
  };

  /** Draws lines downward from `top`, each `leading` below the last. */
  pen.draw = (lines, size, left, top, leading = 0) =>
    lines.forEach((line, index) => drawLine(line, size, left, top + ascent * size + index * leading));

  return pen;
};
