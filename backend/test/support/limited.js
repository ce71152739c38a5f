import assert from 'node:assert/strict';
import { agedOut, KINDS, RecordSet } from '@field-service/rules';
import { newAccount } from './client.js';

/** The body of an answer, which must be a success. */
export const succeeded = async (call) => {
  const { status, body } = await call;
  assert.ok(status < 300, JSON.stringify(body));
  return body;
};

/** A member who has joined by an invite with these `terms`. */
export const newMemberOn = async (admin, terms, name = 'Contractor') => {
  const account = await newAccount(admin.url, name);
  const { code } = await succeeded(admin.post('/invites', terms));
  return { ...account, ...(await succeeded(account.post('/workspaces/join', { code }))) };
};

/** A member in this `role` whose last day has passed. */
export const newLeaver = async (admin, role) => {
  const leaver = await newMemberOn(admin, { role });
  const ended = admin.patch(`/members/${leaver.member.id}`, { accessUntil: '2020-01-01T00:00:00Z' });
  return { ...leaver, member: await succeeded(ended) };
};

/** Keeps `records` as the app does. `pull()` brings them up to date, and resolves to the pages that it read. */
export const deviceOf = (client) => {
  const device = { records: new RecordSet(), cursor: '' };
  device.pull = async (wait = 0) => {
    const page = await succeeded(client.get(`/sync?cursor=${device.cursor}&wait=${wait}`));
    if (page.reset) device.records = new RecordSet();
    const { records } = Object.assign(device, { cursor: page.cursor });
    for (const kind of KINDS) {
      page.removed[kind].forEach((id) => records.set(kind, id));
      page.changes[kind].forEach((record) => records.set(kind, record.id, record));
    }
    if (page.more) return [page, ...(await device.pull())];
    agedOut(records, page.now).forEach(([kind, id]) => records.set(kind, id));
    return [page];
  };
  return device;
};
