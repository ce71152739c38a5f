import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import getPort from 'get-port';
import { MongoBinaryDownload } from 'mongodb-memory-server-core/lib/util/MongoBinaryDownload.js';
import { writeBackupFile } from '../src/database/backup-file.js';
import { mongodIdIn, savePort, secretIn } from '../src/database/data-folder.js';
import { rotateLog } from '../src/database/database-log.js';
import { downloadMongod } from '../src/database/mongod-binary.js';
import { spawnMongod, withAdmin } from '../src/database/mongod.js';
import { reachPrivateDatabase, startPrivateDatabase } from '../src/database/private-database.js';
import { commandWith } from './support/server-process.js';
import { throwawayFolder } from './support/throwaway.js';

describe('the private database', { concurrency: 2 }, () => {
  test('starts although a first run was killed before it had made its user', async (t) => {
    const dataDir = throwawayFolder();
    const [dbpath, keyFile, logpath] = ['db', 'db.key', 'db.log'].map((name) => join(dataDir, name));
    const port = await getPort();
    mkdirSync(dbpath);
    secretIn(keyFile);
    savePort(dataDir, port);
    const orphan = await spawnMongod({ dbpath, port, keyFile, logpath, replSet: 'private' });
    t.after(() => orphan.kill());
    await withAdmin(`mongodb://127.0.0.1:${port}/?directConnection=true`, (admin) => admin.command({ ping: 1 }));
    t.after((await startPrivateDatabase(dataDir)).stop);
    assert.equal(orphan.isRunning(), false);
  });

  test('of a copied folder leaves the original alone, whose log and oplog are bounded and quote no query', async (t) => {
    const [dataDir, copyDir] = [throwawayFolder(), throwawayFolder()];
    const original = await startPrivateDatabase(dataDir);
    t.after(original.stop);
    const processId = mongodIdIn(dataDir);
    await withAdmin(original.uri, async (admin) => {
      await admin.command({ fsync: 1, lock: true });
      await cp(dataDir, copyDir, {
        recursive: true,
        filter: (path) => !/diagnostic|WiredTiger(Tmp|Prep)log/.test(path),
      });
      await admin.command({ fsyncUnlock: 1 });
      const copy = await reachPrivateDatabase(copyDir);
      await copy.stop();
      assert.notEqual(copy.uri, original.uri);
      assert.equal(mongodIdIn(dataDir), processId);

      const notes = admin.client.db('field-service').collection('notes');
      await notes.insertOne({ text: 'asbestos' });
      await notes.findOne({ text: 'asbestos', $where: 'sleep(150) || true' });
      assert.doesNotMatch(readFileSync(join(dataDir, 'db.log'), 'utf8'), /asbestos/);
      assert.equal((await admin.client.db('local').command({ collStats: 'oplog.rs' })).maxSize, 990 * 2 ** 20);
    });
    writeFileSync(join(dataDir, 'db.log.2020-01-01T00-00-00'), '');
    await rotateLog(dataDir, 1);
    assert.equal(readdirSync(dataDir).filter((file) => /^db\.log(?!\.2020)/.test(file)).length, 2);
    assert.equal(existsSync(join(dataDir, 'db.log.2020-01-01T00-00-00')), false);
  });

  test('of a fresh copy is its own, though the original does not answer', async (t) => {
    const copyDir = throwawayFolder();
    savePort(copyDir, await getPort());
    mkdirSync(join(copyDir, 'server.lock'));
    t.after((await reachPrivateDatabase(copyDir)).stop);
    assert.ok(mongodIdIn(copyDir));
  });

  test('shows what a mongod that cannot load printed', { skip: process.platform === 'win32' }, async () => {
    const DATA_DIR = throwawayFolder();
    const MONGOD_BIN = join(process.cwd(), 'backend/test/fixtures/broken-mongod.sh');
    const { stderr } = await commandWith({ DATA_DIR, MONGOD_BIN }).run();
    assert.equal(
      stderr,
      `The private database did not start. ${MONGOD_BIN} ended with status 127, and printed:\nlibcurl.so.4 is missing\n`,
    );
  });
});

test(
  'a cache folder that cannot take MongoDB is named as the cause',
  { skip: process.platform !== 'linux' },
  async () => {
    const DATA_DIR = throwawayFolder();
    const XDG_CACHE_HOME = join(DATA_DIR, 'a-file');
    writeFileSync(XDG_CACHE_HOME, '');
    const { stderr } = await commandWith({ DATA_DIR, XDG_CACHE_HOME, PATH: '', MONGOD_BIN: '' }).run();
    assert.match(stderr, /^The cache folder \S+ cannot be used: it cannot be written to\.\n.*set MONGOD_BIN/);
  },
);

test('restoring a mistyped name creates no database', async () => {
  const DATA_DIR = join(throwawayFolder(), 'data');
  const { stderr } = await commandWith({ DATA_DIR }).run('restore', 'mistyped.backup');
  assert.match(stderr, /^Nothing was restored .* there is no such file/);
  assert.equal(existsSync(DATA_DIR), false);
});

test('a backup gets its name only once it is whole', async () => {
  const folder = throwawayFolder();
  let meanwhile;
  const batches = (function* () {
    yield ['users', []];
    meanwhile = readdirSync(folder);
  })();
  await writeBackupFile(join(folder, 'night.backup'), { format: 1 }, batches);
  assert.match(meanwhile.join(), /^night\.backup\.\w+\.partial$/);
  assert.deepEqual(readdirSync(folder), ['night.backup']);
});

test('MongoDB is downloaded with certificates checked, and an archive that fails its checksum is not kept', async (t) => {
  const folder = throwawayFolder();
  // Whatever this machine is, and whichever mongod it has already.
  process.env.MONGOMS_DOWNLOAD_URL = 'https://127.0.0.1/mongodb-linux-x86_64-debian12-8.0.23.tgz';
  t.mock.method((await import('mongodb-memory-server-core')).DryMongoBinary, 'locateBinary', async () => undefined);
  const download = t.mock.method(MongoBinaryDownload.prototype, 'httpDownload', async (url, options, path) => {
    writeFileSync(path, 'damaged');
    return path;
  });
  await assert.rejects(downloadMongod(folder), /MD5/);
  assert.deepEqual(
    download.mock.calls.map((call) => call.arguments[1].rejectUnauthorized),
    [true, true],
  );
  assert.deepEqual(readdirSync(folder), []);
});
