import { randomUUID } from 'node:crypto';
import { RECORDS } from '../../src/models/records.model.js';
import { newAdmin, newMember } from './client.js';

export const WEEK = 'from=2024-03-04&to=2024-03-10';
export const MONDAY_0030 = '2024-03-03T21:30:00.000Z';
export const NAME = 'Şişli Łódź Αθήνα Москва';

// The API dates records by the clock, so past ones are put straight into the database.
export const crew = async (url, zone = 'Europe/Istanbul') => {
  const admin = await newAdmin(url, zone);
  const viewer = await newMember(admin, 'viewer');
  const { body: region } = await admin.post('/regions', { name: 'North' });
  const { body: site } = await admin.post('/locations', { name: NAME, lat: 41, lng: 29, regionId: region.id });
  const { body: other } = await admin.post('/locations', { name: 'Mill Lane', lat: 41, lng: 28 });
  const seed = (kind, usual) => (list) =>
    RECORDS[kind].collection.insertMany(
      list.map((fields) => ({
        id: randomUUID(),
        workspaceId: site.workspaceId,
        locationId: site.id,
        ...usual,
        ...fields,
      })),
    );
  const addVisits = seed('visits', {
    userId: viewer.user.id,
    at: MONDAY_0030,
    outcome: 'done',
    note: '',
    taskId: null,
  });
  const addTasks = seed('tasks', {
    ...{ title: 'Inspect', description: '', assigneeId: viewer.user.id, status: 'pending', deleted: false },
    ...{ createdAt: '2024-01-01T00:00:00.000Z', dueAt: null, startedAt: null, completedAt: null },
  });
  return { admin, viewer, region, site, other, addVisits, addTasks };
};

export const busyWeek = async (url) => {
  const people = await crew(url);
  const { admin, other, addVisits, addTasks } = people;
  await addVisits([
    { note: '=1+1' },
    { at: '2024-03-10T20:59:59.000Z', userId: admin.user.id, locationId: other.id, note: 'a\u0000\u0007b\uffff' },
    { at: '2024-03-03T20:59:59.000Z' },
    { at: '2024-03-10T21:00:00.000Z' },
  ]);
  await addTasks([
    { status: 'completed', startedAt: '2024-03-05T08:00:00.000Z', completedAt: '2024-03-05T09:30:00.000Z' },
    { dueAt: '2024-03-06T08:00:00.000Z', locationId: other.id, assigneeId: null },
    { dueAt: '2024-02-01T08:00:00.000Z', createdAt: MONDAY_0030, locationId: other.id },
    { dueAt: '2024-03-06T08:00:00.000Z', deleted: true },
  ]);
  return people;
};
