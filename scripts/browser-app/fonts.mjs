import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// Western European letters, and punctuation such as dashes and curly quotes.
const COMMON_LETTERS = [
  [0, 0xff],
  [0x2010, 0x2027],
];

// Where the icons of the signed-out screens are named. One that is missed here is still drawn, from the whole font.
const FIRST_FOLDERS = ['src/entrance', 'src/screens/auth', 'src/screens/install', 'src/components'];

const firstIcons = () => {
  const sources = FIRST_FOLDERS.flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)))
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(file, 'utf8'));
  const words = new Set(sources.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  const icons = Object.entries(require(`${ICONS}/glyphmaps/Ionicons.json`));
  return icons.filter(([name]) => words.has(name)).map(([, point]) => [point, point]);
};

const FONTS = [
  ['Inter_400Regular', '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf', COMMON_LETTERS, 'swap'],
  ['Inter_700Bold', '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf', COMMON_LETTERS, 'swap'],
  ['ionicons', `${ICONS}/Fonts/Ionicons.ttf`, firstIcons(), 'block'],
];

const lettersIn = ([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset));

/**
 * Writes each font whole, and again with only what the first screens use. Resolves to the CSS for both. A browser takes
 * the last rule that covers a character, so it fetches a whole font only when it meets a rarer one.
 */
export const writeFonts = async (folder) => {
  mkdirSync(join(folder, 'fonts'));
  const rules = [];
  for (const [family, file, ranges, display] of FONTS) {
    const addFace = (bytes, extension, more = '') => {
      const path = `/fonts/${family}.${createHash('md5').update(bytes).digest('hex')}.${extension}`;
      writeFileSync(join(folder, path), bytes);
      rules.push(`@font-face{font-family:${family};src:url(${path});font-display:${display};${more}}`);
    };
    const whole = readFileSync(require.resolve(file));
    const part = await subsetFont(whole, ranges.flatMap(lettersIn).join(''), { targetFormat: 'woff2' });
    addFace(whole, 'ttf');
    addFace(
      part,
      'woff2',
      `unicode-range:${ranges.map((ends) => `U+${ends.map((point) => point.toString(16)).join('-')}`)}`,
    );
  }
  return rules.join('');
};
