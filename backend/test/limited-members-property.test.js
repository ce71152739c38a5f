import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { KINDS } from '@field-service/rules';
import { seededRandom } from '@field-service/rules/planning/random.js';
import { newAdmin } from './support/client.js';
import { deviceOf, newMemberOn, succeeded } from './support/limited.js';
import { forkStandIn } from './support/fork-stand-in.js';

const { url, stop } = await forkStandIn();
after(stop);

const SEEDS = Number(process.env.SEEDS ?? 3);
const STEPS = 90;
const TODAY = new Date().toISOString().slice(0, 10);
const DAYS = `from=${TODAY}&to=${TODAY}`;
const LISTS = ['locations', 'tasks', 'visits', 'defects', 'photos', 'routes', 'inbox', 'removed-tasks'];
const REPORTS = [
  `reports/visits?${DAYS}`,
  ...['taskCount', 'defectsOpened'].map((figure) => `reports/records?${DAYS}&figure=${figure}`),
];
const FILES = ['sites', 'tasks', 'visits', 'answers', 'defects'].map((name) => `exports/${name}.csv`);

/** The permission table and the paragraph on limits, read plainly. `all` is what an admin's device holds. */
const plainReading = (all, { userId, role, regionIds }) => {
  const isEditor = role === 'editor';
  const isOwnOpenTask = (task) => task.assigneeId === userId && task.status !== 'completed';
  const site = (id) =>
    !regionIds ||
    regionIds.includes(all.get('locations', id).regionId) ||
    all.where('tasks', 'locationId', id).some(isOwnOpenTask);
  const asParent = ({ taskId, visitId, defectId, locationId }) => {
    if (taskId) return sees.tasks(all.get('tasks', taskId));
    if (visitId) return sees.visits(all.get('visits', visitId));
    return defectId ? sees.defects(all.get('defects', defectId)) : site(locationId);
  };
  const sees = {
    regions: ({ id }) => !regionIds || regionIds.includes(id),
    locations: ({ id }) => site(id),
    tasks: (task) => task.assigneeId === userId || (isEditor && site(task.locationId)),
    visits: (visit) => visit.userId === userId || (isEditor && site(visit.locationId)),
    defects: (defect) => site(defect.locationId) && (isEditor || defect.status === 'open'),
    routes: (route) => route.createdBy === userId || route.stopIds.every(site),
    notes: asParent,
    answers: asParent,
    photos: asParent,
    history: asParent,
  };
  return sees;
};

/** Changes that anyone may try. Many are refused. Every text but a site's name carries the mark of its site or record. */
const changesFor = ({ pick, some, anyOf, people, templateId }) => {
  let marks = 0;
  const mark = () => `mark${(marks += 1)}x`;
  const place = () => ({ locationId: anyOf('locations') });
  const assignee = () => ({ assigneeId: pick([null, ...people.map(({ user }) => user.id)]) });
  const region = () => ({ regionId: pick([null, anyOf('regions'), anyOf('regions')]) ?? null });
  const parent = () =>
    pick([place(), { taskId: anyOf('tasks') }, { defectId: anyOf('defects') }, { visitId: anyOf('visits') }]);
  const finish = async (by, id) => {
    await by.post(`/tasks/${id}/status`, { status: 'active' });
    return by.post(`/tasks/${id}/status`, { status: 'completed' });
  };
  const newSite = (by) =>
    by.post('/locations', { name: `Site ${marks}`, notes: mark(), lat: 52, lng: -1, ...region() });
  const newTask = (by) => by.post('/tasks', { templateId, description: mark(), ...place(), ...assignee() });
  const moveSite = (by) => by.patch(`/locations/${anyOf('locations')}`, region());
  const assign = (by) => by.patch(`/tasks/${anyOf('tasks')}`, assignee());
  const limit = () => ({ regionIds: pick([null, [], some('regions'), some('regions')]) });
  const changes = [
    ...[newSite, newTask, newTask, moveSite, moveSite, moveSite, assign, assign],
    (by) => by.patch(`/locations/${anyOf('locations')}`, { notes: mark() }),
    (by) => by.patch(`/tasks/${anyOf('tasks')}`, { ...place(), ...pick([{}, assignee()]) }),
    (by) => finish(by, anyOf('tasks')),
    (by) => by.post(`/tasks/${anyOf('tasks')}/status`, { status: 'active' }),
    (by) => by.delete(`/tasks/${anyOf('tasks')}`),
    (by) => by.post(`/tasks/${anyOf('tasks')}/notes`, { text: mark() }),
    (by) => by.put(`/tasks/${anyOf('tasks')}/answers/remark`, { value: mark() }),
    (by) => by.post('/visits', { ...place(), outcome: pick(['done', 'issue', 'no_access']), note: mark() }),
    (by) => by.post('/defects', { ...place(), text: mark() }),
    (by) => by.post(`/defects/${anyOf('defects')}/close`, { reason: mark() }),
    (by) => by.post('/photos', parent()),
    (by) => by.post('/routes', { name: mark(), startLat: 52, startLng: -1, stopIds: some('locations').slice(0, 2) }),
    (by) => by.patch(`/members/${pick(people).member.id}`, pick([limit(), { role: pick(['editor', 'viewer']) }])),
    (by) => by.delete(pick([`/regions/${anyOf('regions')}`, ...some('locations').map((id) => `/locations/${id}`)])),
  ];
  return { newSite, newTask, changes };
};

const idsOf = (records) => records.map(({ id }) => id).sort();
const textOf = (body) => (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body));
const marksIn = (body) => textOf(body).match(/mark\d+x/g) ?? [];

const checkPerson = async (person, { admin, records: all }, where, isThorough) => {
  const member = all.get('members', person.member.id);
  const sees = plainReading(all, member);
  const answers = [await person.device.pull()];
  const allowedMarks = new Set();
  for (const kind of KINDS.filter((one) => one !== 'inbox')) {
    const allowed = all.all(kind).filter(sees[kind] ?? Boolean);
    assert.deepEqual(idsOf(person.device.records.all(kind)), idsOf(allowed), `${kind}, ${where}`);
    marksIn(allowed).forEach((mark) => allowedMarks.add(mark));
  }
  for (const { locationId, locationName } of ['tasks', 'visits'].flatMap((kind) => person.device.records.all(kind))) {
    const site = all.get('locations', locationId);
    assert.equal(locationName, sees.locations(site) ? undefined : site.name, `the site's name, ${where}`);
  }

  if (isThorough) {
    const removed = (await admin.get('/removed-tasks')).body.items;
    // No device holds removed tasks, or the answers of finished ones.
    const finished = all.all('tasks').filter((task) => task.completedAt && sees.tasks(task));
    const given = await Promise.all(finished.map(({ id }) => succeeded(admin.get(`/tasks/${id}/answers`))));
    marksIn([removed.filter(sees.tasks), given]).forEach((mark) => allowedMarks.add(mark));
    const fresh = deviceOf(person);
    answers.push(await fresh.pull());
    assert.deepEqual(person.device.records.tables, fresh.records.tables, `a new device holds the same, ${where}`);
    const paths = [...LISTS, ...REPORTS, ...FILES];
    for (const { body } of await Promise.all(paths.map((path) => person.get(`/${path}`)))) answers.push(body);
  }
  const leaked = answers.flatMap(marksIn).filter((mark) => !allowedMarks.has(mark));
  assert.deepEqual(leaked, [], `words from out of scope, ${where}`);
  return all.all('locations').filter((site) => !sees.locations(site)).length;
};

for (let seed = 1; seed <= SEEDS; seed += 1) {
  test(`after any changes, devices hold what the table allows and hear of nothing else (seed ${seed})`, async () => {
    const random = seededRandom(seed);
    const pick = (list) => list[Math.floor(random() * list.length)];
    const admin = await newAdmin(url, 'UTC');
    const desk = Object.assign(deviceOf(admin), { admin });
    const make = async (path, body) => (await succeeded(admin.post(path, body))).id;
    const regionIds = [];
    for (const name of ['North', 'South', 'East']) regionIds.push(await make('/regions', { name }));
    const templateId = await make('/templates', {
      title: 'Inspect',
      checks: [{ id: 'remark', label: 'Remark', kind: 'text' }],
    });
    const people = [];
    for (const [role, count] of [
      ['editor', 1],
      ['editor', 0],
      ['viewer', 2],
      ['viewer', 0],
    ]) {
      const person = await newMemberOn(admin, { role, regionIds: regionIds.slice(0, count) });
      people.push({ ...person, device: deviceOf(person) });
    }
    const heldIds = (kind) => desk.records.all(kind).map(({ id }) => id);
    const some = (kind) => heldIds(kind).filter(() => random() < 0.5);
    const { newSite, newTask, changes } = changesFor({
      pick,
      some,
      anyOf: (kind) => pick(heldIds(kind)),
      people,
      templateId,
    });

    let hiddenSites = 0;
    await desk.pull();
    for (let step = 0; step < STEPS; step += 1) {
      const opening = step < 10 && (step < 5 ? newSite : newTask);
      const { status } = await (opening || pick(changes))(opening || random() < 0.7 ? admin : pick(people));
      assert.ok(status < 500);
      await desk.pull();
      // A device is away for several changes at a time.
      if (random() < 0.6) hiddenSites += await checkPerson(pick(people), desk, `step ${step}`, step % 4 === 0);
    }
    for (const person of people) await checkPerson(person, desk, 'at the end', true);
    assert.ok(hiddenSites > STEPS / 2, 'the limits hid sites');
  });
}
