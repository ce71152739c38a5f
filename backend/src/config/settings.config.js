import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { readAppLinks } from './invites.config.js';
import { readMapTiles } from './map-tiles.config.js';

export const userFolders = envPaths('field-service-tracking', { suffix: '' });

const wholeNumber = (name, text, most) => {
  if (!/^\d+$/.test(text) || Number(text) > most) throw new Error(`${name} must be a whole number from 0 to ${most}.`);
  return Number(text);
};

const originOf = (name, address) => {
  if (!URL.canParse(address)) throw new Error(`${name} must be a web address.`);
  return new URL(address).origin;
};

/** A variable that is set but empty counts as unset. */
export const readSettings = (env = process.env) => ({
  port: wholeNumber('PORT', env.PORT || '4000', 65535),
  host: env.HOST || '127.0.0.1',
  dataDir: resolve(env.DATA_DIR || userFolders.data),
  mongoUri: env.MONGODB_URI || undefined,
  // How many reverse proxies stand in front, so that limits see the caller's own address.
  proxyHops: wholeNumber('TRUST_PROXY', env.TRUST_PROXY || '0', 10),
  webDir: fileURLToPath(new URL('../../../dist', import.meta.url)),
  mapTiles: readMapTiles(env),
  mapFilePath: env.MAP_FILE ? resolve(env.MAP_FILE) : undefined,
  appLinks: readAppLinks(env),
  photoQuotaBytes: wholeNumber('PHOTO_QUOTA_GB', env.PHOTO_QUOTA_GB || '50', 1_000_000) * 2 ** 30,
  // Where the browser app sends crash reports, if it was built to.
  crashReportOrigin: env.EXPO_PUBLIC_SENTRY_DSN && originOf('EXPO_PUBLIC_SENTRY_DSN', env.EXPO_PUBLIC_SENTRY_DSN),
  passwordCost: 12,
});
