// The real server, for the tests of one file, and accounts on it.
import axios from 'axios';
import { noonZone, PASSWORD } from '../../backend/test/support/client';
import { forkStandIn } from '../../backend/test/support/fork-stand-in';
import { keepClearOfMidnight } from '../../backend/test/support/midnight';

const ZONE = 'Europe/London';

let server;
let accounts = 0;

export const serverUrl = () => server.url;

/** Makes the server delay, fail or drop replies: `{match: 'POST /api/sync', status: 500}`. `{}` clears it. */
export const setFault = (fault) => axios.put(`${server.url}/faults`, fault);

beforeAll(async () => {
  server = await forkStandIn();
});
beforeEach(async () => {
  await keepClearOfMidnight(ZONE);
  await setFault({});
});
afterAll(() => server.stop());

const call = (token) => async (method, url, data) =>
  (await axios({ baseURL: `${server.url}/api`, method, url, data, headers: { Authorization: `Bearer ${token}` } }))
    .data;

/** A registered account. `person.api('post', '/tasks', body)` resolves to the answer's body. */
export const newAccount = async (name) => {
  const email = `person${(accounts += 1)}@example.com`;
  const { token, user } = await call()('post', '/auth/register', { name, email, password: PASSWORD });
  return { user, api: call(token) };
};

export const newAdmin = async () => {
  const account = await newAccount('Grid Admin');
  return {
    ...account,
    ...(await account.api('post', '/workspaces', { name: 'North Grid', timeZone: ZONE })),
  };
};

/** Call before opening the app, in a test that depends on which day it is. */
export const moveToNoon = (admin) => admin.api('patch', '/workspaces/current', { timeZone: noonZone() });

export const newMember = async (admin, role, name = `Crew ${role}`) => {
  const account = await newAccount(name);
  return {
    ...account,
    ...(await account.api('post', '/workspaces/join', await admin.api('post', '/invites', { role }))),
  };
};
