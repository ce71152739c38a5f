import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { useRecords } from '../src/stores/records.store';
import { eventually, hidesText, tap, type } from './support/app';
import { inDays, newCrew, openTasksAs, push } from './support/task-crew';

// A row's face is labelled with its title, so the labels drawn say which rows were.
const mockDrawn = new Set();
jest.mock('../src/components/Touch', () => {
  const Touch = jest.requireActual('../src/components/Touch').default;
  const Counted = (props) => {
    if (/^Job \d+$/.test(props.label)) mockDrawn.add(props.label);
    return <Touch {...props} />;
  };
  return { __esModule: true, default: Counted };
});

// The clock's tick redraws the rows on purpose, and would land in a count now and then.
jest.mock('../src/hooks/useLocal', () => {
  const now = new Date().toISOString();
  return { ...jest.requireActual('../src/hooks/useLocal'), useNow: () => now };
});

const drawnBy = async (action) => {
  mockDrawn.clear();
  await action();
  return [...mockDrawn];
};

test('only rows on screen are drawn, and a keystroke, a change or a selection redraws no row but its own', async () => {
  const { admin, theirs } = await newCrew();
  const ids = Array.from({ length: 400 }, () => randomUUID());
  const job = (id, n) => ['task.create', { id, title: `Job ${n}`, dueAt: inDays(20 + n), ...theirs }];
  await push(admin, ids.map(job));
  await openTasksAs(admin);
  await screen.findByLabelText('Job 5');
  await eventually(async () =>
    expect(await drawnBy(() => new Promise((resolve) => setTimeout(resolve, 700)))).toEqual([]),
  );
  expect(screen.getAllByLabelText(/^Job/).length).toBeLessThan(30);

  const search = async () => {
    for (const text of ['j', 'jo', 'job', 'job m']) await type('Search tasks', text);
  };
  expect(await drawnBy(search)).toEqual([]);

  const startElsewhere = async () => {
    await admin.api('post', `/tasks/${ids[2]}/status`, { status: 'active' });
    await screen.findByLabelText('Complete Job 2');
  };
  expect(await drawnBy(startElsewhere)).toEqual(['Job 2']);

  const startHere = async () => {
    await tap('Start Job 1');
    await screen.findByLabelText('Complete Job 1');
    await hidesText('Pending sync');
    // The server's copy of the task follows in the next pull, and draws its row once more.
    await eventually(() => expect(useRecords.getState().waiting).toEqual([]));
  };
  expect(await drawnBy(startHere)).toEqual(['Job 1']);

  await tap('Select tasks');
  expect(await drawnBy(() => tap('Job 3'))).toEqual(['Job 3']);
});
