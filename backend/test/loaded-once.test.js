import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { loadedOnce } from '../src/services/loaded-once.js';

test('callers share one load, and a failed one is tried again', async () => {
  const load = mock.fn(async () => 'index');
  load.mock.mockImplementationOnce(() => Promise.reject(new Error('No room')));
  const open = loadedOnce(load);
  await assert.rejects(open(), /No room/);
  assert.deepEqual([...(await Promise.all([open(), open()])), await open()], ['index', 'index', 'index']);
  assert.equal(load.mock.callCount(), 2);
});
