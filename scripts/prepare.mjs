import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { copyPdfFonts } from './pdf-fonts.mjs';
import { buildBrowserApp, EXPO, installPackages, noteInstall } from './setup.mjs';

// npm runs this before it packs the project, from a checkout or for a git address, and the package needs the browser
// app. It also runs it after every install into a checkout, where nothing needs building yet.
const { env } = process;
const isPacking = ['pack', 'publish'].includes(env.npm_command);
const isInstallingHere = !isPacking && env.npm_config_local_prefix === process.cwd();

// For `npm install --global <git address>`, npm first runs `npm install` in a temporary clone, and passes --global on.
// That leaves a link to the clone where the package is about to be unpacked, so the link is made a folder again.
const unlinkTemporaryClone = () => {
  if (!env._PACOTE_NO_PREPARE_ || !env.npm_config_global_prefix) return;
  const lib = process.platform === 'win32' ? '' : 'lib';
  const target = join(env.npm_config_global_prefix, lib, 'node_modules', env.npm_package_name);
  if (!existsSync(target) || !lstatSync(target).isSymbolicLink() || realpathSync(target) !== process.cwd()) return;
  unlinkSync(target);
  mkdirSync(target);
};

unlinkTemporaryClone();
if (isInstallingHere) {
  // An install may have left out the libraries that only building needs.
  if (existsSync(EXPO)) {
    copyPdfFonts();
    noteInstall();
  }
} else {
  installPackages();
  copyPdfFonts();
  buildBrowserApp();
}
