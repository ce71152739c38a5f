import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS, nowInstant, ROLES, toInstant } from '@field-service/rules';
import { runServer } from '../backend/src/run-server.js';
import { clientOf } from '../backend/test/support/client.js';
import { throwawayFolder } from '../backend/test/support/throwaway.js';

const REGIONS = { Midlands: [52.6, -1.5], 'North West': [53.7, -2.3], South: [51.3, -1.2] };
const TYPES = ['Substation', 'Base station', 'Branch'];
const TITLES = ['Quarterly inspection', 'Test the backup battery', 'Clear vegetation', 'Replace the gate lock'];
const SITES = 900;

const url = await runServer({
  dataDir: throwawayFolder(),
  mongoUri: undefined,
  port: Number(process.env.PORT || 4001),
});
const password = randomBytes(6).toString('hex');

const people = [];
for (const role of ROLES) {
  const account = { name: `Demo ${role}`, email: `${role}@example.com`, password };
  const { token, user } = (await clientOf(url).post('/auth/register', account)).body;
  const person = { ...clientOf(url, token), user, role, outbox: [] };
  if (people.length) await person.post('/workspaces/join', (await people[0].post('/invites', { role })).body);
  else await person.post('/workspaces', { name: 'Demo Grid', timeZone: 'Europe/London' });
  people.push(person);
}

const add = (op, fields, person = people[0]) => {
  const payload = { id: randomUUID(), ...fields };
  person.outbox.push({ id: randomUUID(), op, payload, createdAt: nowInstant() });
  return payload.id;
};
const pick = (list) => list[Math.floor(Math.random() * list.length)];
const around = (degrees, spread) => degrees + (Math.random() - Math.random()) * spread;

const regions = Object.entries(REGIONS).map(([name, centre]) => ({ name, centre, id: add('region.create', { name }) }));
for (let number = 1; number <= SITES; number += 1) {
  const [type, { name, centre, id: regionId }] = [pick(TYPES), pick(regions)];
  const position = { lat: around(centre[0], 0.45), lng: around(centre[1], 0.7) };
  const site = { name: `${name} ${type.toLowerCase()} ${number}`, code: `S-${number}`, type, regionId, ...position };
  const locationId = add('location.create', site);
  if (number % 4) continue;
  const dueAt = toInstant(Date.now() + around(3, 7) * DAY_MS);
  const assignee = pick(people);
  const id = add('task.create', { title: pick(TITLES), locationId, assigneeId: assignee.user.id, dueAt });
  if (number % 8) continue;
  add('task.status', { id, status: 'active' }, assignee);
  if (number % 16) continue;
  add('task.status', { id, status: 'completed' }, assignee);
  add('visit.create', { locationId, taskId: id, outcome: 'done', ...position }, assignee);
}
for (const { outbox, post } of people) {
  while (outbox.length) {
    const { body } = await post('/sync', { sentAt: nowInstant(), items: outbox.splice(0, LIMITS.batchItems) });
    const error = body.error ?? body.results.find((result) => result.error)?.error;
    if (error) throw new Error(`The demo's records were refused: ${error.message}`);
  }
}

console.log('This workspace is generated, and is gone when you stop the server. Sign in as:');
people.forEach(({ role, user }) => console.log(`  ${role.padEnd(7)} ${user.email.padEnd(19)} ${password}`));
