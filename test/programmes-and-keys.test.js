import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { onServer, serverUrl, shows, tap, type } from './support/app';
import { newCrew, openTasksAs } from './support/task-crew';

test('an admin sets up a programme, lets another system read it by key, and revokes the key', async () => {
  const { admin } = await newCrew();
  await openTasksAs(admin);
  await tap('More', 'Programmes', 'New programme');
  await type('Title', 'Inspect');
  await screen.findByText('Covers 2 sites');
  await tap('Save programme', 'Inspect, 0% up to date', 'Never done: 2');
  await shows('Mill Lane, never done');
  await tap('Back', 'Pause programme', 'Pause');
  await shows('Resume programme');
  await onServer(admin, '/programmes', [{ title: 'Inspect', paused: true }]);

  await tap('Back', 'Back', 'Settings tab', 'API keys');
  await screen.findByText('No keys');
  await type('Name of the system', 'Power BI');
  await tap('Create key');
  const [key] = (await screen.findByTestId('api-key')).children;
  const readByKey = () =>
    axios(`${serverUrl()}/api/programmes`, { headers: { Authorization: `Bearer ${key}` }, validateStatus: null });
  await tap('I have saved it');
  expect(screen.queryByText(key)).toBeNull();
  expect((await readByKey()).data.items).toMatchObject([{ title: 'Inspect' }]);

  await tap('Revoke the key for Power BI', 'Revoke key');
  await screen.findByText('No keys');
  expect((await readByKey()).status).toBe(401);
});
