import { execFileSync } from 'node:child_process';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { written } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import * as reports from '../src/services/api/reports';
import { hidesText, moveToNoon, newAdmin, newMember, openAppAs, send, setFault, shows, tap } from './support/app';
import { controlTicks } from './support/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  const written = new Map();
  class File {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create() {}
    write(bytes) {
      written.set(this.uri, bytes);
    }
  }
  return { File, Paths: { cache: 'file:///cache' }, written };
});

afterEach(() => jest.clearAllMocks());

// The readers need Node itself, which the phone presets hide.
const COUNT_ROWS = `
  import { buffer } from 'node:stream/consumers';
  import { countRows } from './backend/test/support/read-export.js';
  console.log(JSON.stringify(await countRows(process.argv[1], await buffer(process.stdin))));`;
const countRows = (uri) =>
  JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '-e', COUNT_ROWS, uri], { input: written.get(uri) }),
  );

const seesTotals = async (totals) => {
  for (const [label, figure] of Object.entries(totals)) await screen.findByLabelText(`${label}: ${figure}`);
};

const pickDay = async (label, day) => {
  const control = new RegExp(`^${label}: `);
  const date = new Date(`${day}T12:00:00Z`);
  if (Platform.OS === 'ios') return send(control, 'valueChange', {}, date);
  await tap(control);
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
};

/** Three visits and two tasks today. One visit and the completed task are the viewer's, in the North region. */
const workingDay = async () => {
  const admin = await newAdmin();
  await moveToNoon(admin);
  const viewer = await newMember(admin, 'viewer');
  const region = await admin.api('post', '/regions', { name: 'North' });
  const mast = await admin.api('post', '/locations', { name: 'Mast', lat: 53, lng: -2, regionId: region.id });
  const depot = await admin.api('post', '/locations', { name: 'Depot', lat: 52, lng: -2 });
  const visit = (person, site, note) => person.api('post', '/visits', { locationId: site.id, outcome: 'done', note });
  await visit(viewer, mast, 'Fence mended');
  await visit(admin, depot, 'Keys collected');
  await visit(admin, depot, 'Keys returned');
  await admin.api('post', '/tasks', { title: 'Sweep', locationId: depot.id });
  const task = await admin.api('post', '/tasks', { title: 'Paint', locationId: mast.id, assigneeId: viewer.user.id });
  for (const status of ['active', 'completed']) await viewer.api('post', `/tasks/${task.id}/status`, { status });
  return { admin, viewer, region, depot, visit };
};

const openReportsAs = async (person) => {
  await openAppAs(person);
  await tap('Reports tab');
};

test('acceptance check 11: export', async () => {
  const { admin } = await workingDay();
  await openReportsAs(await newMember(admin, 'editor'));
  const totals = { Visits: 3, Tasks: 2 };
  await seesTotals(totals);
  for (const [button, ending, mimeType] of [
    ['Export Excel', 'xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
    ['Export PDF', 'pdf', 'application/pdf'],
  ]) {
    await waitFor(() => expect(screen.getByLabelText(button)).toBeEnabled());
    await tap(button);
    const file = expect.stringMatching(`^file:.*\\.${ending}$`);
    await waitFor(() => expect(shareAsync).toHaveBeenLastCalledWith(file, expect.objectContaining({ mimeType })));
    expect(countRows(shareAsync.mock.lastCall[0])).toEqual(totals);
  }
});

test('filters narrow the figures, the history and the per-user table', async () => {
  const { admin, region } = await workingDay();
  await openReportsAs(admin);
  await seesTotals({ Visits: 3, 'Tasks completed': 1, 'Overdue now': 0 });
  expect(screen.getByLabelText(/^Visits per day: .*3 visits$/)).toBeTruthy();
  expect(screen.getByLabelText(/^Crew viewer, Visits: 1, Completed: 1/)).toBeTruthy();

  await tap('User filter', 'Grid Admin');
  await seesTotals({ Visits: 2, Tasks: 0 });
  await screen.findByText('Keys returned');
  await hidesText('Fence mended');

  await tap('Region filter', 'North');
  await screen.findByText('No visits or tasks');
  await admin.api('delete', `/regions/${region.id}`);
  await seesTotals({ Visits: 2 });

  await pickDay('To', '2020-01-31');
  await screen.findByText('The range must not end before it starts.');
  await pickDay('From', '2020-01-01');
  await screen.findByText('No visits or tasks');
  await tap('This month');
  await seesTotals({ Visits: 2 });
});

test('a viewer sees their own figures, kept up to date, and no exports', async () => {
  const { viewer, depot, visit } = await workingDay();
  await openReportsAs(viewer);
  await seesTotals({ Visits: 1, Tasks: 1 });
  expect(screen.queryByLabelText(/^(Export|User filter)/)).toBeNull();
  expect(screen.queryByText('Per user')).toBeNull();
  await visit(viewer, depot, 'Van loaded');
  await seesTotals({ Visits: 2 });
  await screen.findByText('Van loaded');
  expect(screen.queryByText('Keys returned')).toBeNull();
});

test('a slow report shows a skeleton, and a failed report or export says so', async () => {
  const { admin } = await workingDay();
  await setFault({ match: 'GET /api/reports', delayMs: 1000, status: 500 });
  await openReportsAs(admin);
  await screen.findByLabelText('Loading');
  await screen.findByText('The report did not load');
  await setFault({ match: 'GET /api/exports', status: 403 });
  await tap('Try again');
  await seesTotals({ Visits: 3 });
  await tap('Export PDF');
  await screen.findByText('Your role does not allow this.');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('an open report counts a task that falls overdue, though no record changes', async () => {
  const admin = await newAdmin();
  await moveToNoon(admin);
  const site = await admin.api('post', '/locations', { name: 'Depot', lat: 53, lng: -2 });
  const dueAt = new Date(Date.now() + 30 * 60_000).toISOString();
  await admin.api('post', '/tasks', { title: 'Inspect', locationId: site.id, dueAt });
  const pass = controlTicks();
  await openAppAs(admin);
  await shows('Depot, pending');
  await tap('Reports tab');
  await shows('Overdue now: 0');
  // The server's clock cannot be moved on, so its later answer is given here.
  const { fetchReport } = reports;
  jest
    .spyOn(reports, 'fetchReport')
    .mockImplementation(async (filter) => ({ ...(await fetchReport(filter)), overdue: 1 }));
  pass(31);
  await shows('Overdue now: 1');
});

test('a figure opens its records, people sort by any figure, and a site narrows the report', async () => {
  const { admin, depot } = await workingDay();
  await openReportsAs(admin);
  await seesTotals({ Visits: 3 });
  await tap('Sort filter');
  await shows('Time on site');
  expect(screen.queryByText(/^Defects opened/)).toBeNull();
  await tap('Close');
  await admin.api('post', '/defects', { locationId: depot.id, text: 'Rust', severity: 'minor' });
  await seesTotals({ 'Defects opened': 1 });
  await tap('Sort filter', 'Visits');
  const people = screen.getAllByLabelText(/, Visits: \d+, /).map(({ props }) => props['aria-label'].split(',')[0]);
  expect(people).toEqual(['Grid Admin', 'Crew viewer', 'Unassigned']);

  await tap('Unassigned, Overdue: 0');
  await screen.findByText(/^There are none/);
  await tap('Back', 'Site filter', 'Mast');
  await seesTotals({ Visits: 1 });
  await tap('Tasks completed: 1');
  await screen.findByText('Mast · Crew viewer');
});

test('a new admin is offered sites, crew and a first task in turn', async () => {
  const admin = await newAdmin();
  await openAppAs(admin);
  await screen.findByText('Add your sites');
  await tap('Reports tab');
  await screen.findByText('No visits or tasks');
  expect(screen.queryByLabelText('Visits: 0')).toBeNull();
  await tap('Tasks tab', 'Go to the map');
  const site = await admin.api('post', '/locations', { name: 'Depot', lat: 53, lng: -2 });
  await shows('Invite your crew');
  await newMember(admin, 'viewer');
  await shows('Create a first task');
  await admin.api('post', '/tasks', { title: 'Sweep', locationId: site.id });
  await hidesText(/^Step \d of 3/);
});
