import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS, nowInstant, withColumnsRead } from '@field-service/rules';
import { newAdmin } from './support/client.js';
import { forkStandIn } from './support/fork-stand-in.js';

const server = await forkStandIn();
after(server.stop);

const create = async (client, op, count, payloadOf, perBatch = LIMITS.batchItems) => {
  const payloads = Array.from({ length: count }, (_, n) => ({ id: randomUUID(), ...payloadOf(n) }));
  for (let start = 0; start < count; start += perBatch) {
    const items = payloads
      .slice(start, start + perBatch)
      .map((payload) => ({ id: randomUUID(), op, payload, createdAt: nowInstant() }));
    const { body } = await client.post('/sync', { sentAt: nowInstant(), items });
    assert.deepEqual(new Set(body.results.map(({ status }) => status)), new Set(['applied']));
  }
  return payloads.map(({ id }) => id);
};

const pagesOf = async (client, query = '') => {
  const pages = [];
  do pages.push((await client.get(`/sync?cursor=${pages.at(-1)?.cursor ?? ''}${query}`)).body);
  while (pages.at(-1).more);
  return pages;
};

test('long lists come in columns when asked, and hold the same records', async () => {
  const admin = await newAdmin(server.url);
  const place = (n) => ({ name: `Şişli ${n}`, lat: 52, lng: n / 100, ...(n % 3 && { code: `S-${n}` }) });
  const [locationId] = await create(admin, 'location.create', 120, place);
  await create(admin, 'task.create', 2, () => ({ title: 'Inspect', locationId }));

  const [[plain], [packed]] = [await pagesOf(admin), await pagesOf(admin, '&columns=true')];
  assert.deepEqual([plain.columns, Object.keys(packed.columns)], [undefined, ['locations']]);
  assert.deepEqual(withColumnsRead(packed).changes, plain.changes);
  assert.equal((await admin.get('/sync?columns=perhaps')).status, 400);
});

test('sites too long for one page come in shorter pages, each once', async () => {
  const admin = await newAdmin(server.url);
  const fieldIds = await create(admin, 'siteField.create', LIMITS.siteFields, (n) => ({ label: `Field ${n}` }));
  const fields = Object.fromEntries(fieldIds.map((id) => [id, '北'.repeat(LIMITS.note)]));
  const ids = await create(admin, 'location.create', 60, (n) => ({ name: `Site ${n}`, lat: 52, lng: 1, fields }), 3);

  const pages = await pagesOf(admin);
  assert.ok(pages.length > 1);
  assert.deepEqual(
    pages.flatMap(({ changes }) => changes.locations.map(({ id }) => id)),
    ids,
  );
});
