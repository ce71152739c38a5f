import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { pickFile } from '../src/services/platform/pick-file';
import { newAccount, newAdmin, newMember, openApp, openAppAs, PASSWORD } from './support/app';
import { serverUrl, signIn, tap, type, until } from './support/app';

jest.mock('../src/services/platform/pick-file', () => ({ pickFile: jest.fn() }));

const crewWithSite = async () => {
  const admin = await newAdmin();
  const viewer = await newMember(admin, 'viewer');
  await admin.api('post', '/locations', { name: 'Mill Lane', lat: 52.41, lng: -1.51 });
  return { admin, viewer };
};

const openSite = async (name) => {
  await tap('Show list');
  await tap(name);
};

test('acceptance check 1: register and create a workspace, then import sites and make an invite', async () => {
  openApp();
  await tap('Create an account');
  await type('Name', 'Grid Admin');
  await type('Server address', serverUrl());
  await type('E-mail', 'founder@example.com');
  await type('Password', PASSWORD);
  await tap('Register');
  await type('Workspace name', 'North Grid');
  await tap('Create workspace');
  await screen.findByLabelText('Add your first site');

  const bytes = new Uint8Array(readFileSync('test/fixtures/sites.csv')).buffer;
  pickFile.mockResolvedValue({ name: 'sites.csv', size: bytes.byteLength, read: async () => bytes });
  await tap('Import sites');
  await tap('Choose file');
  await tap('Confirm import');
  await tap('Done');
  await screen.findByText('3 sites');

  await tap('Settings tab');
  await screen.findByText(/Your role: Admin/);
  await tap('Team');
  await tap('Create invite code');
  expect(await screen.findByTestId('invite-code')).toHaveTextContent(/^[A-Z2-9]{6}$/);
});

test('acceptance check 3: join as viewer', async () => {
  const { admin } = await crewWithSite();
  const newcomer = await newAccount('Newcomer');
  openApp();
  await signIn(newcomer);
  await type('Invite code', (await admin.api('post', '/invites', { role: 'viewer' })).code.toLowerCase());
  await tap('Join with code');
  await screen.findByLabelText('Mill Lane, completed');
  expect(screen.queryByLabelText(/^Add site|^Import sites/)).toBeNull();
  await openSite('Mill Lane');
  await screen.findByLabelText('Log visit');
  expect(screen.queryByLabelText(/^Add task|^Edit site|^Delete site/)).toBeNull();
});

test("the admin's pin follows a task from assignment to completion", async () => {
  const { admin, viewer } = await crewWithSite();
  await openAppAs(admin);
  await tap('Mill Lane, completed');
  await tap('Add task');
  await type('Title', 'Inspect');
  await tap('Assignee');
  await tap('Crew viewer');
  await tap('Save task');
  await until(() => viewer.api('get', '/tasks'), { items: [{ title: 'Inspect' }] });
  const [{ id }] = (await viewer.api('get', '/tasks')).items;
  await tap('Back');
  await screen.findByLabelText('Mill Lane, pending');
  await viewer.api('post', `/tasks/${id}/status`, { status: 'active' });
  await screen.findByLabelText('Mill Lane, active');
  await viewer.api('post', `/tasks/${id}/status`, { status: 'completed' });
  expect(await screen.findByLabelText('Mill Lane, completed')).toBeTruthy();
});
