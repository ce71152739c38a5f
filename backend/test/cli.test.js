import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import getPort from 'get-port';
import { mongodIdIn } from '../src/database/data-folder.js';
import { spawnMongod, withAdmin } from '../src/database/mongod.js';
import { startPrivateDatabase } from '../src/database/private-database.js';
import { readSettings } from '../src/config/settings.config.js';
import { commandWith } from './support/server-process.js';
import { throwawayFolder } from './support/throwaway.js';

const SECRET = 'hunter2hunter2';
const folder = throwawayFolder();
const [dataDir, lockedDir] = [join(folder, 'data'), join(folder, 'locked')];
const locked = await startPrivateDatabase(lockedDir);
after(locked.stop);

const assertOneSentence = async (settings, expected, ...words) => {
  const { status, stdout, stderr } = await commandWith({ DATA_DIR: dataDir, ...settings }).run(...words);
  assert.deepEqual({ status, stdout, stderr }, { status: 1, stdout: '', stderr: `${expected}\n` });
};

test('--help names every command, and a wrong command line gets the same help as an error', async () => {
  const { run } = commandWith({ DATA_DIR: dataDir });
  const help = await run('--help');
  assert.equal(help.status, 0);
  for (const name of ['serve', 'backup', 'restore', 'reset-password'])
    assert.match(help.stdout, RegExp(`^  ${name} `, 'm'));
  assert.deepEqual(await run('backup', '--help'), help);
  assert.match((await run('--version')).stdout, /^\d+\.\d+\.\d+\n$/);
  for (const words of [['restore'], ['constructor'], ['backup', 'a', 'b'], ['backup', '--force']]) {
    const { status, stderr } = await run(...words);
    assert.equal(status, 2);
    assert.ok(stderr.endsWith(help.stdout));
  }
});

test('an empty setting counts as unset, so an empty HOST does not open the server to the network', () => {
  assert.deepEqual(
    readSettings({ PORT: '', HOST: '', DATA_DIR: '', MONGODB_URI: '', TRUST_PROXY: '' }),
    readSettings({}),
  );
});

describe('one clear sentence for', { concurrency: 3 }, () => {
  test('an unreachable MONGODB_URI', () =>
    getPort().then((port) =>
      assertOneSentence(
        { MONGODB_URI: `mongodb://crew:${SECRET}@127.0.0.1:${port}/field` },
        'The database at MONGODB_URI could not be reached, or its replica set has no primary.',
      ),
    ));

  test('a data folder that another server is using', () =>
    assertOneSentence({ DATA_DIR: lockedDir }, `Another server is already using ${lockedDir}.`));

  test('a busy port, and the database is stopped again', async (t) => {
    const holder = createServer().listen(0, '127.0.0.1');
    t.after(() => holder.close());
    await once(holder, 'listening');
    const { port } = holder.address();
    await assertOneSentence({ PORT: port }, `Port ${port} is in use: set PORT to a free one.`);
    assert.equal(mongodIdIn(dataDir), undefined);
  });

  test('a bad PORT or TRUST_PROXY', async () => {
    for (const PORT of ['http', '-1', '65536', '80.5']) {
      assert.throws(() => readSettings({ PORT }), { message: 'PORT must be a whole number from 0 to 65535.' });
    }
    await assertOneSentence({ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535.');
    assert.throws(() => readSettings({ TRUST_PROXY: 'true' }), /TRUST_PROXY must be a whole number/);
  });

  test('an unwritable data folder', () => {
    // Not even root can make a folder inside a file.
    writeFileSync(join(folder, 'file'), '');
    const DATA_DIR = join(folder, 'file', 'data');
    return assertOneSentence(
      { DATA_DIR },
      `The data folder ${DATA_DIR} cannot be written to: set DATA_DIR to one that can.`,
    );
  });

  test('a MONGOD_BIN that is not there', () => {
    const settings = { DATA_DIR: join(folder, 'no-mongod'), MONGOD_BIN: join(folder, 'mongod') };
    return assertOneSentence(
      settings,
      `${settings.MONGOD_BIN} cannot be run: set MONGOD_BIN to a mongod of release 8.0.`,
    );
  });

  test('a MONGODB_URI that is not a replica set', async (t) => {
    const [dbpath, port] = [join(folder, 'standalone'), await getPort()];
    mkdirSync(dbpath);
    const mongod = await spawnMongod({ dbpath, port, logpath: join(dbpath, 'log') });
    t.after(() => mongod.kill());
    const MONGODB_URI = `mongodb://127.0.0.1:${port}/field`;
    await withAdmin(MONGODB_URI, (admin) => admin.command({ ping: 1 }));
    await assertOneSentence({ MONGODB_URI }, 'MONGODB_URI must name a replica set: writes use transactions.');
  });

  test('a MONGODB_URI with a wrong password, no user or a bad form, none of which is printed', async () => {
    const withUser = (user) => ({ MONGODB_URI: locked.uri.replace(/\/\/.*@/, `//${user}`) });
    await assertOneSentence(
      withUser(`crew:${SECRET}@`),
      'The database refused the user name or password in MONGODB_URI.',
    );
    await assertOneSentence(withUser(''), 'MONGODB_URI must name a user who may write to its database.');
    await assertOneSentence(
      withUser(`crew:${SECRET}/x@`),
      'MONGODB_URI must be of the form mongodb://user:password@host/database, with special characters percent-encoded.',
      'backup',
    );
  });

  test('a backup of a folder that holds no database', () => {
    const DATA_DIR = join(folder, 'mistyped');
    const sentence = `There is no database in ${DATA_DIR}: set DATA_DIR or MONGODB_URI as for the server.`;
    return assertOneSentence({ DATA_DIR }, sentence, 'backup', join(folder, 'never.backup'));
  });
});
