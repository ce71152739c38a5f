import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';

export const userFolders = envPaths('field-service-tracking', { suffix: '' });

export const readSettings = (env = process.env) => ({
  port: Number(env.PORT ?? 4000),
  host: env.HOST ?? '127.0.0.1',
  dataDir: env.DATA_DIR ?? userFolders.data,
  mongoUri: env.MONGODB_URI,
  // How many reverse proxies stand in front, so that limits see the caller's own address.
  proxyHops: Number(env.TRUST_PROXY ?? 0),
  webDir: fileURLToPath(new URL('../../../dist', import.meta.url)),
  passwordCost: 12,
});
