import { randomBytes, randomUUID } from 'node:crypto';
import { DEFAULT_WORKDAY, endOfDay, inZone, LIMITS, nowInstant } from '@field-service/rules';
import { clientOf } from '../../backend/test/support/client.js';
import { dayIn, near, NOW, weekdayOf, ZONE } from './chance.mjs';

const TECHNICIANS = 12;

export const PASSWORD = randomBytes(6).toString('hex');

const accepted = ({ body }) => {
  const error = body.error ?? body.results?.find((result) => result.error)?.error;
  if (error) throw new Error(`The demo's records were refused: ${error.message}`);
  return body;
};

/** An account with an outbox, as a phone has: `queue` dates a change and returns its record's id, and `send` uploads. */
const register = async (url, name, mailbox, role) => {
  const account = { name, email: `${mailbox}@example.com`, password: PASSWORD };
  const { token, user } = accepted(await clientOf(url).post('/auth/register', account));
  const client = clientOf(url, token);
  const outbox = [];
  const post = async (path, body) => accepted(await client.post(path, body));
  return {
    url,
    user,
    role,
    post,
    patch: async (path, body) => accepted(await client.patch(path, body)),
    list: async (path, filter) => {
      const query = new URLSearchParams({ ...filter, limit: LIMITS.pageSize });
      return accepted(await client.get(`${path}?${query}`)).items;
    },
    queue: (op, fields, createdAt = nowInstant()) => {
      const payload = { id: randomUUID(), ...fields };
      outbox.push({ id: randomUUID(), op, payload, createdAt });
      return payload.id;
    },
    send: async () => {
      outbox.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
      while (outbox.length) {
        await post('/sync', { sentAt: nowInstant(), clockErrorMs: 0, items: outbox.splice(0, LIMITS.batchItems) });
      }
    },
  };
};

export const foundWorkspace = async (url) => {
  const admin = await register(url, 'Admin', 'admin', 'admin');
  await admin.post('/workspaces', { name: 'Demo Grid', timeZone: ZONE });
  return admin;
};

const join = async (admin, name, mailbox, terms) => {
  const person = await register(admin.url, name, mailbox, terms.role);
  const { code } = await admin.post('/invites', terms);
  const { member } = await person.post('/workspaces/join', { code });
  return { ...person, member };
};

// One technician of each region starts a five-day rota today, on the late shift if the morning is over, so that there
// is work to see on a Sunday evening too.
const ROTA = {
  weekdays: [0, 1, 2, 3, 4].map((days) => weekdayOf(dayIn(days))),
  ...(inZone(NOW, ZONE).hour >= 13 && { from: '12:00', to: '20:30' }),
  ...(inZone(NOW, ZONE).hour >= 17 && { from: '15:30', to: '23:59' }),
};

const joinTechnician = async (admin, index, regions) => {
  const region = regions[index % regions.length];
  const base = near(region, 0.2);
  const mailbox = index ? `technician${index + 1}` : 'viewer';
  const technician = await join(admin, `Technician ${index + 1}`, mailbox, { role: 'viewer' });
  const workday = { ...DEFAULT_WORKDAY, ...(index < regions.length && ROTA), baseLat: base.lat, baseLng: base.lng };
  admin.queue('member.workday', { id: technician.member.id, ...workday });
  // Numbers from 07700 900000 are kept for fiction, and ring nobody.
  await technician.patch('/me', { phone: `07700 ${900101 + index}` });
  return { ...technician, member: { ...technician.member, workday }, region };
};

export const inviteCrew = async (admin, regions) => {
  const region = regions.at(-1);
  const limits = { regionIds: [region.id], accessUntil: endOfDay(dayIn(60), ZONE) };
  const [dispatcher, contractor, ...technicians] = await Promise.all([
    join(admin, 'Dispatcher', 'editor', { role: 'editor' }),
    join(admin, 'Contractor', 'contractor', { role: 'viewer', ...limits }),
    ...Array.from({ length: TECHNICIANS }, (_, index) => joinTechnician(admin, index, regions)),
  ]);
  await admin.send();
  return { dispatcher, technicians, contractor: { ...contractor, region } };
};
