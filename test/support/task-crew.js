import { randomUUID } from 'node:crypto';
import { DAY_MS, nowInstant, toInstant } from '@field-service/rules';
import { newAdmin, newMember, openAppAs, tap } from './app';

export const inDays = (days) => toInstant(Date.now() + days * DAY_MS);

export const tasksOf = async (person) => (await person.api('get', '/tasks')).items;

/** Sends `[op, payload]` pairs as one batch, all done at `createdAt`. */
export const push = (person, operations, createdAt = nowInstant()) =>
  person.api('post', '/sync', {
    sentAt: nowInstant(),
    items: operations.map(([op, payload]) => ({ id: randomUUID(), op, payload, createdAt })),
  });

/** An admin, a viewer and two sites in "North". `assign` makes a task, by default the viewer's at the first site. */
export const newCrew = async () => {
  const admin = await newAdmin();
  const viewer = await newMember(admin, 'viewer');
  const { id: regionId } = await admin.api('post', '/regions', { name: 'North' });
  const addSite = (name, lat) => admin.api('post', '/locations', { name, lat, lng: -1.5, regionId });
  const sites = [await addSite('Mill Lane', 53), await addSite('Moor Top', 54)];
  const theirs = { locationId: sites[0].id, assigneeId: viewer.user.id };
  const assign = (title, fields) => admin.api('post', '/tasks', { title, ...theirs, ...fields });
  return { admin, viewer, sites, theirs, assign };
};

export const openTasksAs = async (person) => {
  await openAppAs(person);
  await tap('Tasks tab');
};
