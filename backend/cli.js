#!/usr/bin/env node
import { createRequire } from 'node:module';

const HELP = `Usage: field-service-tracking [command]

Commands
  serve                    Run the API and the browser app. This is the default.
  backup [file]            Write every account and record to a new file.
  restore <file>           Replace every account and record with those of a backup.
  reset-password <e-mail>  Give an account a new password, and print it.
  --help, --version

Settings, from the environment
  PORT, HOST    Where to listen. Default: 4000 on 127.0.0.1.
  DATA_DIR      The private database's folder. Default: your application-data folder.
  MONGODB_URI   A replica set to use in place of the private database.
  MONGOD_BIN    The mongod that runs the private database.
  TRUST_PROXY   How many reverse proxies stand in front. Default: 0.
  MAP_FILE      A PMTiles file, for streets on the browser's map and in address look-up.
  MAP_TILE_URL  Your own tile server, for the browser's map. MAP_TILE_CREDIT is its attribution.
  PHOTO_QUOTA_GB
                The most that one workspace's photos may take. Default: 50.
  APPLE_TEAM_ID, ANDROID_CERT_SHA256, APP_ID
                Let your own build of the phone app open invite links.`;

// Loaded on demand, so that help comes at once.
const maintenance = (task) => async (argument) => {
  console.log(await (await import('./src/maintenance.js'))[task](argument));
};

const COMMANDS = {
  serve: { argumentCounts: [0], run: () => import('./server.js') },
  backup: { argumentCounts: [0, 1], run: maintenance('backup') },
  restore: { argumentCounts: [1], run: maintenance('restore') },
  'reset-password': { argumentCounts: [1], run: maintenance('resetPassword') },
  '--version': {
    argumentCounts: [0],
    run: () => console.log(createRequire(import.meta.url)('../package.json').version),
  },
};

const words = process.argv.slice(2);
const [name = 'serve', ...rest] = words;
const isUnderstood = COMMANDS[name]?.argumentCounts?.includes(rest.length) && !rest[0]?.startsWith('-');

if (name === 'help' || words.includes('--help') || words.includes('-h')) {
  console.log(HELP);
} else if (!isUnderstood) {
  console.error(`Not understood: ${words.join(' ')}\n\n${HELP}`);
  process.exitCode = 2;
} else {
  try {
    await COMMANDS[name].run(...rest);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
