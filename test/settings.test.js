import { screen, waitFor } from '@testing-library/react-native';
import { reportCrash, startCrashReports } from '../src/services/platform/crash-reports';
import { outboxMirror } from '../src/services/platform/outbox-mirror';
import { openPhotoFolder } from '../src/services/platform/photo-folder';
import * as timeZones from '../src/utils/time-zones';
import { newAdmin, newMember, openAppAs, PASSWORD, tap, type, until } from './support/app';

const DSN = 'https://key@localhost/1';

const sentryDouble = () => {
  const Sentry = { init: jest.fn(), captureException: jest.fn() };
  return [Sentry, jest.fn(async () => Sentry)];
};

test('a member changes their profile and password, and then deletes their account', async () => {
  const admin = await newAdmin();
  const viewer = await newMember(admin, 'viewer');
  await openAppAs(viewer);
  await tap('Settings tab');
  await tap('Edit profile');
  await type('Name', 'Night crew');
  await type('Phone (optional)', '+44 20 7946 0000');
  await tap('Save profile');
  await screen.findByText('Night crew');
  expect((await viewer.api('get', '/me')).user.phone).toBe('+44 20 7946 0000');

  await tap('Change password');
  await type('Current password', PASSWORD);
  await type('New password', 'another long phrase');
  await tap('Save password');
  await screen.findByText('Password changed');

  const people = [viewer, admin].map(({ user }) => user.id);
  const photosOf = (userId) => openPhotoFolder(`workspace_${userId}`);
  for (const id of people) {
    await outboxMirror.write(id, JSON.stringify({ id, format: 2, owner: `outbox|server|workspace|${id}|` }));
    await photosOf(id).write('unsent.full', Uint8Array.of(1));
  }
  await tap('Delete my account');
  await type('Password', 'another long phrase');
  await tap('Delete for good');
  await screen.findByLabelText('Sign in');
  expect((await admin.api('get', '/members')).items.filter(({ removedAt }) => !removedAt)).toHaveLength(1);
  await until(() => Promise.all(people.map((id) => photosOf(id).names())), [[], ['unsent.full']]);
  await until(async () => (await outboxMirror.readAll()).map((text) => JSON.parse(text).id), [admin.user.id]);
});

test('crash reports are off without a DSN and in tests', async () => {
  const [, load] = sentryDouble();
  startCrashReports(undefined, 'production', load);
  startCrashReports(DSN, process.env.NODE_ENV, load);
  expect(load).not.toHaveBeenCalled();
});

test('a crash report holds no personal data', async () => {
  const [Sentry, load] = sentryDouble();
  startCrashReports(DSN, 'production', load);
  await reportCrash(new Error('Broken'));
  const [options] = Sentry.init.mock.lastCall;
  expect(options).toMatchObject({ dsn: DSN, sendDefaultPii: false, maxBreadcrumbs: 0 });
  const personal = { user: { email: 'a' }, request: { url: 'b' }, extra: { c: 1 }, breadcrumbs: [{ message: 'd' }] };
  expect(options.beforeSend({ message: 'Broken', ...personal })).toEqual({ message: 'Broken' });
});

test('a screen that throws is reported, and offers a way back that keeps the session', async () => {
  const [Sentry, load] = sentryDouble();
  startCrashReports(DSN, 'production', load);
  await openAppAs(await newAdmin());
  const error = new Error('Broken');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(timeZones, 'zoneOptions').mockImplementation(() => {
    throw error;
  });
  await tap('Settings tab', 'Name, time zone, units and speed');
  await screen.findByText('Something went wrong');
  await waitFor(() => expect(Sentry.captureException).toHaveBeenCalledWith(error));
  broken.mockRestore();
  await tap('Back to the start');
  await tap('Settings tab', 'Name, time zone, units and speed');
  await screen.findByLabelText('Save workspace');
});
