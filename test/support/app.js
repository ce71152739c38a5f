import { fork } from 'node:child_process';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import App from '../../App';

configure({ asyncUtilTimeout: 20_000 });

export const PASSWORD = 'correct horse battery';
const server = { url: null, process: null };
let accounts = 0;

beforeAll(async () => {
  server.process = fork('backend/test/support/stand-in-process.js', { execArgv: [] });
  [server.url] = await once(server.process, 'message');
});

afterEach(async () => {
  await closeApp();
  await setFault({});
  await AsyncStorage.clear();
});

afterAll(async () => {
  server.process.disconnect();
  await once(server.process, 'exit');
});

export const serverUrl = () => server.url;

/** Makes the server delay, fail or drop replies: `{match: 'POST /api/sync', status: 500}`. `{}` clears it. */
export const setFault = (fault) => axios.put(`${server.url}/faults`, fault);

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
    ...(await account.api('post', '/workspaces', { name: 'North Grid', timeZone: 'Europe/London' })),
  };
};

export const newMember = async (admin, role, name = `Crew ${role}`) => {
  const account = await newAccount(name);
  return {
    ...account,
    ...(await account.api('post', '/workspaces/join', await admin.api('post', '/invites', { role }))),
  };
};

export const tap = async (label) => fireEvent.press((await screen.findAllByLabelText(label)).at(-1));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Waits for what `read` resolves to to match. */
export const until = (read, expected) =>
  waitFor(async () => expect(await read()).toMatchObject(expected), { interval: 200 });

let app = null;

export const openApp = () => {
  app = render(<App />);
};

export const closeApp = async () => {
  app?.unmount();
  app = null;
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
};

export const signIn = async ({ user }) => {
  await type('Server address', server.url);
  await type('E-mail', user.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
};

export const openAppAs = async (person) => {
  openApp();
  await signIn(person);
  await screen.findByLabelText('Settings tab');
};
