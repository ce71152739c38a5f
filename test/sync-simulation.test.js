import { randomUUID } from 'node:crypto';
import { KINDS, Refusal } from '@field-service/rules';
import fc from 'fast-check';
import { newAdmin, newMember } from './support/server';
import { newDevice, sleep } from './support/device';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const NEXT_STATUS = { pending: 'active', active: 'completed', completed: 'active' };
const CREATED_KINDS = { 'note.create': 'notes', 'visit.create': 'visits', 'task.create': 'tasks' };

test.each([1, 2, 3])(
  'five devices end equal to the server, with each operation applied once or parked (seed %i)',
  async (seed) => {
    const admin = await newAdmin();
    const people = [admin];
    for (const role of ['editor', 'viewer', 'viewer', 'viewer']) people.push(await newMember(admin, role));
    const site = await admin.api('post', '/locations', { name: 'Mill Lane', lat: 52, lng: -1 });
    const newTask = ({ user }) => ({ title: 'Inspect', locationId: site.id, assigneeId: user.id });
    for (const person of people) await admin.api('post', '/tasks', newTask(person));
    const sentItems = new Map();
    const tamper = ({ items }) => items.forEach((item) => sentItems.set(item.id, item));
    const devices = await Promise.all(people.map(async (person) => (await newDevice(person, { tamper })).caughtUp()));

    const accepted = [];
    const submit = (device, op, payload) =>
      device.submit(op, payload).then(
        ({ id }) => accepted.push({ device, op, id }),
        (error) => expect(error).toBeInstanceOf(Refusal),
      );
    const ACTIONS = {
      note: (device, task) => submit(device, 'note.create', { taskId: task.id, text: randomUUID() }),
      visit: (device, task) =>
        submit(device, 'visit.create', { taskId: task.id, locationId: site.id, outcome: 'done' }),
      status: (device, { id, status }) =>
        submit(device, 'task.status', { id, from: status, status: NEXT_STATUS[status] }),
      create: (device, task, other) => submit(device, 'task.create', newTask(other)),
      remove: (device, { id }) => submit(device, 'task.delete', { id }),
      reassign: (device, { id }, other) => submit(devices[seed % 2], 'task.update', { id, assigneeId: other.user.id }),
      rename: (device, task, other) => submit(device, 'location.update', { id: site.id, name: other.user.email }),
      changeRole: async (device, task, { member }) => {
        if (member.id === admin.member.id) return;
        Object.assign(
          member,
          await admin.api('patch', `/members/${member.id}`, { role: member.role === 'viewer' ? 'editor' : 'viewer' }),
        );
      },
      loseRequest: (device) => device.losses.push('request', 'request'),
      loseReply: (device) => device.losses.push('reply'),
      toggleSignal: (device) => Object.assign(device, { offline: !device.offline }),
      restart: (device) => device.restart(),
    };
    const step = fc.tuple(fc.constantFrom('note', 'status', ...Object.keys(ACTIONS)), fc.nat(4), fc.nat(4));
    for (const [action, first, second] of fc.sample(step, { seed, numRuns: 200, unbiased: true })) {
      const tasks = devices[first].all('tasks').filter(({ deleted }) => !deleted);
      const task = tasks[second % tasks.length];
      if (task || ACTIONS[action].length < 2) await ACTIONS[action](devices[first], task, people[second]);
      await sleep(5);
    }

    // Once to send everything, and again to hear what the others sent.
    for (const device of [...devices, ...devices]) await device.caughtUp();
    for (const device of devices) {
      const { changes } = await device.person.api('get', '/sync');
      device.offline = true;
      await device.restart();
      for (const kind of KINDS) expect(byId(device.all(kind))).toEqual(byId(changes[kind]));
    }

    // Every accepted operation reached the server under one id, and each that made no record is parked.
    expect(accepted.length).toBeGreaterThan(20);
    expect(sentItems.size).toBe(accepted.length);
    const { changes, removed } = await admin.api('get', '/sync');
    const parked = devices.flatMap((device) => device.state().parked);
    const isParked = (op, id) => parked.some((entry) => entry.op === op && entry.parts[0].payload.id === id);
    for (const { op, id } of accepted.filter((one) => one.op in CREATED_KINDS)) {
      const kind = CREATED_KINDS[op];
      expect(id in byId(changes[kind]) || removed[kind].includes(id)).toBe(!isParked(op, id));
    }
    const kept = new Set(changes.tasks.map(({ id }) => id));
    const moves = accepted.filter(({ op, id }) => op === 'task.status' && kept.has(id));
    const parkedMoves = parked.filter(({ op, parts }) => op === 'task.status' && kept.has(parts[0].payload.id));
    const logged = changes.history.filter(({ action }) => /^(started|paused|completed|reopened)$/.test(action));
    expect(logged.length + parkedMoves.length).toBe(moves.length);
  },
);
