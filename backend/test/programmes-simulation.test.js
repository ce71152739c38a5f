import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addDays,
  addIntervals,
  DAY_MS,
  dayOf,
  isOpen,
  nowInstant,
  seededRandom,
  toInstant,
} from '@field-service/rules';
import { Workspace } from '../src/models/accounts.model.js';
import { RECORDS } from '../src/models/records.model.js';
import { keepUp } from '../src/services/programmes/keep-up.js';
import { runOperations } from '../src/services/writes/operations.js';
import { newAdmin, newMember } from './support/client.js';
import { startStandIn } from './support/stand-in.js';

const { url, stop } = await startStandIn();
after(stop);

const ZONE = 'Europe/London';
const SITES = ['a', 'b', 'c', 'd', 'e', 'f'];
const INTERVALS = [
  { count: 1, unit: 'month' },
  { count: 6, unit: 'week' },
  { count: 3, unit: 'month' },
];

test('over three years no site has two open tasks or misses one, and each agrees with a recount of its tasks', async (t) => {
  const admin = await newAdmin(url, ZONE);
  const viewer = await newMember(admin, 'viewer');
  const workspaceId = admin.workspace.id;
  const random = seededRandom(21);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const all = (kind) =>
    RECORDS[kind].collection.find({ workspaceId }, { sort: { locationId: 1, createdAt: 1 } }).toArray();
  const act = async ({ member }, op, payload, extra) => (await runOperations(member, [{ op, payload, ...extra }]))[0];
  const edit = (changes) => act(admin, 'programme.update', { id: 'round', ...changes });

  // A process that has just started, and so remembers nothing. One may be killed after its first batch.
  const runProcess = async (signal) =>
    keepUp((await all('programmes'))[0], await Workspace.collection.findOne({ id: workspaceId }), signal);
  const killed = (batches) => ({ throwIfAborted: () => assert.ok(batches-- > 0, 'killed') });

  // The server's own job would step in at moments that the seed does not decide, so it is shown no workspace.
  const find = Workspace.collection.find.bind(Workspace.collection);
  t.mock.method(Workspace.collection, 'find', (filter, options) =>
    find(filter['latest.programmes'] ? { id: null } : filter, options),
  );
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2031-01-31T09:00:00Z') });
  for (const [index, id] of SITES.entries()) await act(admin, 'location.create', { id, name: id, lat: 52, lng: index });
  const fields = {
    title: 'Inspect',
    every: INTERVALS[0],
    leadDays: 10,
    startOn: '2031-01-31',
    assigneeId: viewer.user.id,
  };
  await act(admin, 'programme.create', { id: 'round', ...fields });

  const unsent = [];
  const work = async ({ id, status: from, assigneeId }, at) => {
    const seen = { at, seenAt: at, base: { assigneeId } };
    if (from === 'pending') await act(viewer, 'task.status', { id, from, status: 'active' }, seen);
    await act(viewer, 'task.status', { id, from: 'active', status: 'completed' }, seen);
  };
  let completions = 0;

  while (nowInstant() < '2034-02') {
    t.mock.timers.tick(Math.round(random() * 24 * DAY_MS));
    if (random() < 0.5) for (const [task, at] of unsent.splice(0)) await work(task, at);
    const before = await all('tasks');
    for (const task of before.filter(isOpen).filter(() => random() < 0.45)) {
      if (random() < 0.3) unsent.push([task, toInstant(Date.now() - 1)]);
      else await work(task, nowInstant());
    }
    const [chance, done] = [
      random(),
      before.filter(({ completedAt }) => completedAt > toInstant(Date.now() - 40 * DAY_MS)),
    ];
    t.mock.timers.tick(60_000);
    if (chance < 0.2 && done.length) await act(admin, 'task.status', { id: pick(done).id, status: 'active' });
    else if (chance < 0.3) await edit({ every: pick(INTERVALS) });
    else if (chance < 0.6) await edit({ paused: random() < 0.2, excludedIds: SITES.filter(() => random() < 0.1) });

    if (random() < 0.3)
      await runProcess(killed(Math.round(random()))).catch((error) => assert.equal(error.message, 'killed'));
    await Promise.all([runProcess(), runProcess()]);

    const [[programme], standings, tasks] = await Promise.all(['programmes', 'programmeSites', 'tasks'].map(all));
    assert.deepEqual(
      standings.map(({ locationId }) => locationId),
      SITES,
    );
    for (const { locationId, lastDoneOn, nextDueOn, taskId, deleted } of standings) {
      const own = tasks.filter((task) => task.locationId === locationId);
      const open = own.filter(isOpen);
      const doneDays = own.filter(({ completedAt }) => completedAt).map(({ completedAt }) => dayOf(completedAt, ZONE));
      assert.deepEqual(
        open.map(({ id }) => id),
        taskId ? [taskId] : [],
      );
      assert.equal(lastDoneOn, doneDays.sort().at(-1) ?? null);
      assert.equal(deleted, programme.excludedIds.includes(locationId));
      if (deleted) continue;
      if (lastDoneOn && !open[0]?.startedAt) assert.equal(nextDueOn, addIntervals(lastDoneOn, programme.every));
      if (!programme.paused && nextDueOn <= addDays(dayOf(nowInstant(), ZONE), 10)) assert.equal(open.length, 1);
    }
    completions = tasks.filter(({ completedAt }) => completedAt).length;
  }
  assert.ok(completions > 40, `only ${completions} rounds were done`);
});
