import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { clientOf, newAdmin, PASSWORD } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn({ passwordCost: 11 });
after(stop);

test('a sync does not queue behind a burst of sign-ins', async () => {
  const admin = await newAdmin(url);
  await admin.get('/sync');
  let unanswered = 24;
  const burst = Array.from({ length: unanswered }, async (_, index) => {
    await clientOf(url).post('/auth/sign-in', { email: `burst${index}@example.com`, password: PASSWORD });
    unanswered -= 1;
  });
  await Promise.race(burst);
  const { status } = await admin.get('/sync');
  const overtaken = unanswered;
  await Promise.all(burst);
  assert.equal(status, 200);
  assert.ok(overtaken > 0);
});
