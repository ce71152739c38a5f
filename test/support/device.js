import { randomUUID } from 'node:crypto';
import { create } from 'zustand';
import { openReplica } from '../../src/services/sync/replica';
import { emptyCopy } from '../../src/stores/records.store';
import { serverUrl } from './server';

export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const open = new Set();
afterEach(async () => {
  await Promise.all([...open].map((device) => device.replica.close(false)));
  open.clear();
});

const storageOf = (device) => ({
  keys: async () => [...device.disk.keys()],
  read: async (keys) => keys.map((key) => device.disk.get(key)),
  write: async (pairs) => {
    const after = new Map([...device.disk, ...pairs]);
    if ([...after.values()].join('').length > device.capacity) throw new Error('database or disk is full');
    pairs.forEach((pair) => device.disk.set(...pair));
    device.writes.push(...pairs.map(([key]) => key));
  },
  remove: async (keys) => keys.forEach((key) => device.disk.delete(key)),
  claim: async () => () => {},
});

const noSignal = () => Object.assign(new Error('There is no signal.'), { isFailedCall: true, code: 'unreachable' });

const refusal = ({ response }) => Promise.reject({ ...response?.data.error, isFailedCall: true });

const httpOf = (device) => {
  const overLink = async (method, path, body) => {
    if (device.offline || device.blocks?.(method, path)) throw noSignal();
    const loss = device.losses.shift();
    if (method === 'post' && device.uploadMs) await sleep(device.uploadMs);
    const data = loss !== 'request' && (await device.person.api(method, path, body).catch(refusal));
    // An answer that was on its way is lost with the signal.
    if (loss || device.offline) throw noSignal();
    return { data: device.rewrite?.(data) ?? data };
  };
  return {
    post: (path, body) => overLink('post', path, device.tamper?.(body) ?? body),
    get: (path, { params }) =>
      sleep(params.wait ? 30 : 0).then(() =>
        overLink('get', `${path}?columns=${params.columns}&cursor=${params.cursor}`),
      ),
  };
};

/**
 * The real sync code on a `disk` of its own, over a link that a test controls: `offline`, `blocks(method, path)`, a
 * list of `losses` ('request' or 'reply'), `uploadMs`, `tamper(body)` to alter what is sent and `rewrite(body)` what
 * comes back.
 */
export const newDevice = async (person, settings) => {
  const device = {
    person,
    disk: new Map(),
    capacity: Infinity,
    writes: [],
    losses: [],
    warnings: [],
    faults: [],
    ...settings,
  };
  device.state = () => device.store.getState();
  device.all = (kind) => device.state().records.all(kind);
  device.submit = async (op, payload, base) =>
    (await device.replica.submit(op, [{ payload: { id: randomUUID(), ...payload }, base }]))[0];
  device.restart = async () => {
    await device.replica?.close(false);
    device.store = create(emptyCopy);
    device.replica = await openReplica({
      server: device.server ?? serverUrl(),
      member: person.member,
      store: device.store,
      storage: storageOf(device),
      http: httpOf(device),
      newId: randomUUID,
      slowAfterMs: device.slowAfterMs,
      onPage: () => {},
      onFault: (error) => device.faults.push(error),
      onWarning: (message) => device.warnings.push(message),
    });
  };
  device.until = async (test) => {
    for (device.replica.wake(); !test(device.state()); device.replica.wake()) {
      if (!open.has(device)) throw new Error('The test ended while this device was still waiting.');
      await sleep(60);
    }
  };
  device.caughtUp = async () => {
    Object.assign(device, { losses: [], offline: false, blocks: null });
    // The first pull to end may have begun before this call, so a second is awaited too.
    for (const since of [() => new Date().toISOString(), () => device.state().lastSyncAt]) {
      const time = since();
      await device.until(({ waiting, ready, lastSyncAt }) => !waiting.length && ready && lastSyncAt > time);
    }
    return device;
  };
  await device.restart();
  open.add(device);
  return device;
};
