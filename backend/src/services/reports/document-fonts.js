import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { memoised } from '@field-service/rules/memoised.js';

const { resolve } = createRequire(import.meta.url);

// The built-in PDF fonts cannot print Turkish, Polish, Greek or Cyrillic.
const MAIN = { regular: 'DejaVuSansCondensed', bold: 'DejaVuSansCondensed-Bold' };

// These scripts join, stack or reorder their letters, which takes a font made for each.
// prettier-ignore
const SHAPED_SCRIPTS = [
  'Arabic', 'Bengali', 'Devanagari', 'Gujarati', 'Gurmukhi', 'Kannada', 'Khmer',
  'Malayalam', 'Myanmar', 'Oriya', 'Sinhala', 'Tamil', 'Telugu', 'Thai',
];
const SHAPED = SHAPED_SCRIPTS.map((script) => ({
  name: script.toLowerCase(),
  pattern: new RegExp(`\\p{Script_Extensions=${script}}`, 'u'),
}));
const NOTO_WEIGHTS = { regular: 400, bold: 700 };

// Plain, but it has every living script, Chinese, Japanese and Korean among them, whatever the file's name says.
const LAST_RESORT = '@fontsource/unifont/files/unifont-latin-400-normal.woff';

const JOINERS = /\p{Join_Control}/gu;

export const canPrint = (font, text) =>
  [...text.replace(JOINERS, '')].every((part) => font.hasGlyphForCodePoint(part.codePointAt(0)));

/** The fonts of one weight, each opened when first needed: the `main` one, and `fontFor(letter)` if any has it. */
export const fontsOf = (weight) => {
  const open = memoised((file) => openSync(resolve(file)));
  const main = `dejavu-fonts-ttf/ttf/${MAIN[weight]}.ttf`;
  const notoOf = ({ name }) =>
    `@fontsource/noto-sans-${name}/files/noto-sans-${name}-${name}-${NOTO_WEIGHTS[weight]}-normal.woff`;

  const fontFor = (letter) => {
    const files = [...SHAPED.filter(({ pattern }) => pattern.test(letter)).map(notoOf), main, LAST_RESORT];
    const file = files.find((one) => canPrint(open(one), letter));
    return file && open(file);
  };
  return { main: open(main), fontFor };
};
