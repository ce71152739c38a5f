import { randomUUID } from 'node:crypto';
import { KINDS } from '@field-service/rules';
import fc from 'fast-check';
import { create } from 'zustand';
import { openReplica } from '../src/services/sync/replica';
import { emptyCopy } from '../src/stores/records.store';
import { newAdmin, newMember, serverUrl } from './support/app';

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** The real sync code on a storage of its own, over a link that loses the requests and replies it is told to. */
const newDevice = async (person) => {
  const disk = new Map();
  const device = { person, losses: [], full: false };
  const storage = {
    keys: async () => [...disk.keys()],
    read: async (keys) => keys.map((key) => disk.get(key)),
    write: async (pairs) => {
      if (device.full) throw new Error('database or disk is full');
      pairs.forEach((pair) => disk.set(...pair));
    },
    remove: async (keys) => keys.forEach((key) => disk.delete(key)),
    claim: async () => () => {},
  };
  const overLink = async (call) => {
    const loss = device.losses.shift();
    const data = loss !== 'request' && (await call());
    if (loss) throw new Error(`The ${loss} was lost.`);
    return { data };
  };
  const http = {
    post: (path, body) => overLink(() => person.api('post', path, body)),
    get: (path, { params }) =>
      sleep(params.wait ? 30 : 0).then(() => overLink(() => person.api('get', `${path}?cursor=${params.cursor}`))),
  };
  device.restart = async () => {
    await device.replica?.close(false);
    device.store = create(emptyCopy);
    const parts = { store: device.store, storage, http, newId: randomUUID, onPage: () => {}, onWarning: () => {} };
    device.replica = await openReplica({ server: serverUrl(), member: person.member, ...parts });
  };
  device.caughtUp = async () => {
    device.losses = [];
    const since = new Date().toISOString();
    const isCurrent = ({ waiting, ready, lastSyncAt }) => !waiting.length && ready && lastSyncAt > since;
    for (device.replica.wake(); !isCurrent(device.store.getState()); device.replica.wake()) await sleep(100);
  };
  await device.restart();
  return device;
};

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const NEXT_STATUS = { pending: 'active', active: 'completed', completed: 'active' };

test.each([1, 2])(
  'five devices end equal to the server, with each note applied once or parked (seed %i)',
  async (seed) => {
    const admin = await newAdmin();
    const people = [admin];
    for (const role of ['editor', 'viewer', 'viewer', 'viewer']) people.push(await newMember(admin, role));
    const site = await admin.api('post', '/locations', { name: 'Mill Lane', lat: 52, lng: -1 });
    for (const { user } of people)
      await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id, assigneeId: user.id });
    const devices = await Promise.all(people.map(newDevice));
    await Promise.all(devices.map((device) => device.caughtUp()));

    const written = [];
    const submit = (device, op, payload) =>
      device.replica.submit(op, [{ payload }]).catch((error) => expect(error.status).toBeLessThan(500));
    const ACTIONS = {
      note: async (device, task) => {
        const id = randomUUID();
        if (await submit(device, 'note.create', { id, taskId: task.id, text: id })) written.push(id);
      },
      status: (device, { id, status }) =>
        submit(device, 'task.status', { id, from: status, status: NEXT_STATUS[status] }),
      reassign: (device, { id }, other) => submit(devices[seed % 2], 'task.update', { id, assigneeId: other.user.id }),
      rename: (device, task, other) => submit(device, 'location.update', { id: site.id, name: other.user.email }),
      loseRequest: (device) => device.losses.push('request', 'request'),
      loseReply: (device) => device.losses.push('reply'),
      restart: (device) => device.restart(),
    };
    const step = fc.tuple(fc.constantFrom('note', ...Object.keys(ACTIONS)), fc.nat(4), fc.nat(4));
    for (const [action, first, second] of fc.sample(step, { seed, numRuns: 150, unbiased: true })) {
      const tasks = devices[first].store.getState().records.all('tasks');
      if (tasks.length) await ACTIONS[action](devices[first], tasks[second % tasks.length], people[second]);
      await sleep(5);
    }

    // Once to send everything, and again to hear what the others sent.
    for (const device of [...devices, ...devices]) await device.caughtUp();
    await Promise.all(devices.map(({ replica }) => replica.close(false)));
    for (const { person, store } of devices) {
      const { changes } = await person.api('get', '/sync');
      for (const kind of KINDS) expect(byId(store.getState().records.all(kind))).toEqual(byId(changes[kind]));
    }
    const applied = (await admin.api('get', '/sync')).changes.notes.map(({ id }) => id);
    const parked = devices.flatMap(({ store }) => store.getState().parked.filter(({ op }) => op === 'note.create'));
    expect(written.length).toBeGreaterThan(5);
    expect([...applied, ...parked.map(({ parts }) => parts[0].payload.id)].sort()).toEqual(written.sort());
  },
);

test('with full storage the user is told, and the change does not show', async () => {
  const device = await newDevice(await newAdmin());
  await device.caughtUp();
  device.full = true;
  const payload = { id: randomUUID(), name: 'Mill Lane', lat: 52, lng: -1 };
  await expect(device.replica.submit('location.create', [{ payload }])).rejects.toThrow('storage is full');
  await device.replica.close(false);
  expect(device.store.getState().records.all('locations')).toEqual([]);
});
