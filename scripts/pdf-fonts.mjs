import { cpSync } from 'node:fs';
import { posix } from 'node:path';
import { copyOf, FONT_FILES } from '../backend/src/services/pdf/font-files.js';

const licenceOf = (file) => posix.join(file, '../../LICENSE');

/** Gives the server the fonts that its PDFs use, each with its licence. */
export const copyPdfFonts = () => {
  for (const file of [...FONT_FILES, ...FONT_FILES.map(licenceOf)]) cpSync(`node_modules/${file}`, copyOf(file));
};
