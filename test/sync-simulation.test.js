import { randomUUID } from 'node:crypto';
import { ageCheckFor, HOUR_MS, KINDS, Refusal, toInstant } from '@field-service/rules';
import fc from 'fast-check';
import { statusAtEndOf } from '../rules/test/support/timeline';
import { newAdmin, newMember } from './support/server';
import { newDevice, sleep } from './support/device';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const NEXT_STATUS = { pending: 'active', active: 'completed', completed: 'active' };
const EVIDENCE_KINDS = {
  'note.create': 'notes',
  'visit.create': 'visits',
  'photo.create': 'photos',
  'defect.create': 'defects',
};
const CHECKS = Array.from({ length: 40 }, (_, n) => ({ id: `check-${n}`, label: `Check ${n}`, kind: 'pass_fail' }));

/** A batch as it would leave a device whose clock is this far ahead. */
const ahead = (ms, { sentAt, items, ...rest }) => {
  const shifted = (instant) => toInstant(Date.parse(instant) + ms);
  return {
    ...rest,
    sentAt: shifted(sentAt),
    items: items.map((item) => ({ ...item, createdAt: shifted(item.createdAt) })),
  };
};

test.each([1, 2, 3])(
  'five devices end equal to the server, with no field work lost or doubled (seed %i)',
  async (seed) => {
    const admin = await newAdmin();
    const people = [admin];
    for (const role of ['editor', 'viewer', 'viewer', 'viewer']) people.push(await newMember(admin, role));
    const site = await admin.api('post', '/locations', { name: 'Mill Lane', lat: 52, lng: -1 });
    const template = await admin.api('post', '/templates', { title: 'Inspect', checks: CHECKS });
    const unanswered = [...CHECKS];
    const newTask = ({ user }) => ({ templateId: template.id, locationId: site.id, assigneeId: user.id });
    for (const person of people) await admin.api('post', '/tasks', newTask(person));
    const sentItems = new Map();
    const tamper = ({ items }) => items.forEach((item) => sentItems.set(item.id, item));
    const devices = await Promise.all(people.map(async (person) => (await newDevice(person, { tamper })).caughtUp()));

    const accepted = [];
    const submit = (device, op, payload) =>
      device.submit(op, payload).then(
        (record) => record && accepted.push({ op, ...payload, id: record.id }),
        (error) => expect(error).toBeInstanceOf(Refusal),
      );
    const ACTIONS = {
      note: (device, task) => submit(device, 'note.create', { taskId: task.id, text: randomUUID() }),
      visit: (device, task) =>
        submit(device, 'visit.create', { taskId: task.id, locationId: site.id, outcome: 'done' }),
      status: (device, { id, status }) =>
        submit(device, 'task.status', { id, from: status, status: NEXT_STATUS[status] }),
      pause: (device, { id }) => submit(device, 'task.status', { id, from: 'active', status: 'pending' }),
      answer: (device, task) =>
        submit(device, 'answer.set', { taskId: task.id, checkId: unanswered.pop().id, value: 'pass' }),
      photo: (device, task) => submit(device, 'photo.create', { taskId: task.id }),
      defect: (device) => submit(device, 'defect.create', { locationId: site.id, text: randomUUID() }),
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
      restore: async () => {
        const [removed] = (await admin.api('get', '/removed-tasks')).items;
        if (removed) await submit(devices[0], 'task.restore', { id: removed.id });
      },
      toggleSlowUploads: (device) => Object.assign(device, { uploadMs: device.uploadMs ? 0 : 150 }),
      stepClock: (device) => {
        const ms = device.aheadMs > 0 ? -2 * HOUR_MS : 3 * HOUR_MS;
        Object.assign(device, { aheadMs: ms, tamper: (body) => tamper(body) ?? ahead(ms, body) });
      },
      loseRequest: (device) => device.losses.push('request', 'request'),
      loseReply: (device) => device.losses.push('reply'),
      toggleSignal: (device) => Object.assign(device, { offline: !device.offline }),
      restart: (device) => device.restart(),
    };
    const step = fc.tuple(fc.constantFrom('status', 'status', 'status', ...Object.keys(ACTIONS)), fc.nat(4), fc.nat(4));
    for (const [action, first, second] of fc.sample(step, { seed, numRuns: 250, unbiased: true })) {
      const tasks = devices[first].all('tasks').filter(({ deleted }) => !deleted);
      const task = tasks[second % tasks.length];
      if (task || ACTIONS[action].length < 2) await ACTIONS[action](devices[first], task, people[second]);
      await sleep(5);
    }

    // Once to send everything, and again to hear what the others sent.
    for (const device of [...devices, ...devices]) await device.caughtUp();
    for (const device of devices) {
      const { changes, now } = await device.person.api('get', '/sync');
      device.offline = true;
      await device.restart();
      for (const kind of KINDS) {
        // A device drops what has aged only once a day.
        const hasAged = ageCheckFor(device.state().records, kind, now);
        expect(byId(device.all(kind).filter((record) => !hasAged(record)))).toEqual(byId(changes[kind]));
      }
    }

    // Every accepted operation reached the server under one id.
    expect(accepted.length).toBeGreaterThan(20);
    expect(sentItems.size).toBe(accepted.length);

    for (const { id } of (await admin.api('get', '/removed-tasks')).items)
      await admin.api('post', `/tasks/${id}/restore`);
    const { changes } = await admin.api('get', '/sync');
    const acceptedOf = (op) => accepted.filter((one) => one.op === op);
    const idsOf = (list) => list.map(({ id }) => id).sort();
    const parked = devices.flatMap((device) => device.state().parked);
    const parkedFor = (op, field, value) =>
      parked.find((entry) => entry.op === op && entry.parts[0].payload[field] === value);
    const wasMade = ({ taskId }) => !taskId || !parkedFor('task.create', 'id', taskId);
    for (const { id } of acceptedOf('task.create')) expect(id in byId(changes.tasks)).toBe(wasMade({ taskId: id }));
    for (const [op, kind] of Object.entries(EVIDENCE_KINDS)) {
      const gathered = idsOf(acceptedOf(op).filter(wasMade));
      const lost = gathered.filter((id) => !(id in byId(changes[kind])));
      expect(lost.map((id) => parkedFor(op, 'id', id) ?? { op, id })).toEqual([]);
      expect({ [kind]: idsOf(changes[kind]) }).toEqual({ [kind]: gathered });
    }
    // Only a completion that came before it refuses an answer.
    for (const { taskId, checkId } of acceptedOf('answer.set').filter(wasMade)) {
      const { items } = await admin.api('get', `/tasks/${taskId}/answers`);
      const isKept = items.some((answer) => answer.checkId === checkId);
      expect(parkedFor('answer.set', 'checkId', checkId)?.error.code).toBe(isKept ? undefined : 'task_completed');
    }
    for (const { id, status, startedAt, completedAt } of changes.tasks) {
      expect(statusAtEndOf(changes.history.filter(({ taskId }) => taskId === id))).toBe(status);
      if (completedAt) expect(startedAt <= completedAt).toBe(true);
    }
  },
);
