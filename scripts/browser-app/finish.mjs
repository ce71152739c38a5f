import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { writeFonts } from './fonts.mjs';
import { writeServiceWorker } from './service-worker.mjs';

// Makes what Expo has exported quick to load and able to open with no signal.
const FOLDER = 'dist';

// A linked style sheet would keep the page blank until it had come.
const withStylesInside = (page, fontRules) =>
  page
    .replace(/<link rel="preload"[^>]* as="style"[^>]*>/g, '')
    .replace(
      /<link rel="stylesheet" href="([^"]+)"[^>]*>/g,
      (link, path) => `<style>${readFileSync(join(FOLDER, path), 'utf8')}</style>`,
    )
    .replace('</head>', () => `<style>${fontRules}</style></head>`);

const compress = (file) => {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  // Browsers take Brotli only over HTTPS.
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
};

const filesLike = (pattern) =>
  readdirSync(FOLDER, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(FOLDER, path));

// Expo's own copy of a font would be stored on every device, and never used.
filesLike(/\.ttf$/).forEach((file) => rmSync(file));
const page = join(FOLDER, 'index.html');
writeFileSync(page, withStylesInside(readFileSync(page, 'utf8'), await writeFonts(FOLDER)));
filesLike(/\.(js|ttf)$/).forEach(compress);
await writeServiceWorker(FOLDER);
