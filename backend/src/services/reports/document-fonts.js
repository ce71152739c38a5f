import { openSync } from 'fontkit';
import { memoised } from '@field-service/rules/memoised.js';
import { copyOf, LAST_RESORT, MAIN, notoOf, SHAPED_SCRIPTS } from './font-files.js';

const SHAPED = SHAPED_SCRIPTS.map((script) => ({
  script,
  pattern: new RegExp(`\\p{Script_Extensions=${script}}`, 'u'),
}));

const JOINERS = /\p{Join_Control}/gu;

export const canPrint = (font, text) =>
  [...text.replace(JOINERS, '')].every((part) => font.hasGlyphForCodePoint(part.codePointAt(0)));

/** The fonts of one weight, each opened when first needed: the `main` one, and `fontFor(letter)` if any has it. */
export const fontsOf = (weight) => {
  const open = memoised((file) => openSync(copyOf(file)));

  const fontFor = (letter) => {
    const shaped = SHAPED.filter(({ pattern }) => pattern.test(letter)).map(({ script }) => notoOf(script, weight));
    const file = [...shaped, MAIN[weight], LAST_RESORT].find((one) => canPrint(open(one), letter));
    return file && open(file);
  };
  return { main: open(MAIN[weight]), fontFor };
};
