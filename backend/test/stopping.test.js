import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { newAdmin } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

test('a server that is stopped in the middle of requests logs no error', async ({ mock }) => {
  const { url, stop } = await startStandIn();
  const admin = await newAdmin(url);
  const logged = mock.method(console, 'error', () => {});
  const keepWriting = async () => {
    for (;;) await admin.post('/invites', { role: 'viewer' });
  };
  const writers = Promise.allSettled(Array.from({ length: 20 }, keepWriting));
  await sleep(300);
  await stop();
  await writers;
  await sleep(300);
  assert.deepEqual(
    logged.mock.calls.flatMap((call) => call.arguments),
    [],
  );
});
