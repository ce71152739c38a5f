import { fileURLToPath } from 'node:url';

// The built-in PDF fonts cannot print Turkish, Polish, Greek or Cyrillic.
export const MAIN = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
};

// These scripts join, stack or reorder their letters, which takes a font made for each.
// prettier-ignore
export const SHAPED_SCRIPTS = [
  'Arabic', 'Bengali', 'Devanagari', 'Gujarati', 'Gurmukhi', 'Kannada', 'Khmer',
  'Malayalam', 'Myanmar', 'Oriya', 'Sinhala', 'Tamil', 'Telugu', 'Thai',
];
const NOTO_WEIGHTS = { regular: 400, bold: 700 };

export const notoOf = (script, weight) => {
  const name = script.toLowerCase();
  return `@fontsource/noto-sans-${name}/files/noto-sans-${name}-${name}-${NOTO_WEIGHTS[weight]}-normal.woff`;
};

export const EMOJI = '@fontsource/noto-emoji/files/noto-emoji-emoji-400-normal.woff';

// Plain, but it has every living script, Chinese, Japanese and Korean among them, whatever the file's name says.
export const LAST_RESORT = '@fontsource/unifont/files/unifont-latin-400-normal.woff';

export const FONT_FILES = [
  ...Object.keys(MAIN).flatMap((weight) => [MAIN[weight], ...SHAPED_SCRIPTS.map((script) => notoOf(script, weight))]),
  EMOJI,
  LAST_RESORT,
];

/** Where installing the packages puts a copy of one of these files. The whole packages are too large to ship. */
export const copyOf = (file) => fileURLToPath(new URL(`../../../fonts/${file}`, import.meta.url));
