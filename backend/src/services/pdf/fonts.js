import { openSync } from 'fontkit';
import { memoised } from '@field-service/rules/memoised.js';
import { copyOf, EMOJI, LAST_RESORT, MAIN, notoOf, SHAPED_SCRIPTS } from './font-files.js';

const SHAPED = SHAPED_SCRIPTS.map((script) => ({
  script,
  pattern: new RegExp(`\\p{Script_Extensions=${script}}`, 'u'),
}));

const JOINERS = /\p{Join_Control}/gu;

export const canPrint = (font, text) =>
  [...text.replace(JOINERS, '')].every((part) => font.hasGlyphForCodePoint(part.codePointAt(0)));

// Latin, Greek and Cyrillic, with no separate accents.
const NEVER_JOINED = /^[ -\u024f\u0386-\u0481]*$/;

/** The parts of fontkit's `GlyphRun` that drawing needs, for glyphs that simply follow one another. */
class PlainRun {
  constructor(glyphs) {
    this.glyphs = glyphs;
    this.positions = glyphs.map(({ advanceWidth }) => ({
      xAdvance: advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
  }

  get advanceWidth() {
    return this.positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
  }
}

/** The same font, without kerning or ligatures where letters never join. Shaping each code and number takes seconds. */
const withPlainLayout = (font) => {
  const glyphOf = memoised((letter) => font.glyphForCodePoint(letter.codePointAt(0)));
  const layout = (text, ...options) =>
    NEVER_JOINED.test(text) ? new PlainRun([...text].map(glyphOf)) : font.layout(text, ...options);
  return Object.create(font, { layout: { value: layout } });
};

/** The fonts of one weight, each opened when first needed: the `main` one, and `fontFor(letter)` if any has it. */
export const fontsOf = (weight) => {
  const open = memoised((file) => withPlainLayout(openSync(copyOf(file))));

  const fontFor = (letter) => {
    const shaped = SHAPED.filter(({ pattern }) => pattern.test(letter)).map(({ script }) => notoOf(script, weight));
    const file = [...shaped, MAIN[weight], EMOJI, LAST_RESORT].find((one) => canPrint(open(one), letter));
    return file && open(file);
  };
  return { main: open(MAIN[weight]), fontFor };
};
