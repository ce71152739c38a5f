import { buildBrowserApp, installPackages, noteInstall } from './setup.mjs';

// npm runs this before it packs the project, from a checkout or for a git address, but also after every install into
// a checkout, where nothing needs building yet. Only such an install has this folder as its prefix.
const { npm_command: command, npm_config_local_prefix: prefix } = process.env;
if (['pack', 'publish'].includes(command) || prefix !== process.cwd()) {
  installPackages();
  buildBrowserApp();
} else {
  noteInstall();
}
