const { doubleTapEverything } = require('./double-tap/walk');
const { expect, test } = require('./fixtures');

const VIEWPORTS = { phone: { width: 390, height: 844 }, desk: { width: 1440, height: 900 } };
const AT_A_SITE = { permissions: ['geolocation'], geolocation: { latitude: 53, longitude: -2 } };
// A walk that made none of these changes would prove little.
const MUST_BE_MADE = [
  'task.create',
  'task.status',
  'task.update',
  'visit.create',
  'location.restore',
  'change the route',
  'POST /api/invites',
];

const furnish = async (admin) => {
  const { user } = await admin.invite('viewer', 'Sample Technician');
  const { body: region } = await admin.post('/regions', { name: 'Sample Region' });
  const ids = [];
  for (let index = 0; index < 6; index += 1) {
    const site = { name: `Sample Site${index}`, lat: 53 + index / 10, lng: -2, regionId: region.id };
    ids.push((await admin.post('/locations', site)).body.id);
  }
  for (const id of ids.splice(4)) await admin.delete(`/locations/${id}`);
  for (const [index, locationId] of [...ids, ...ids].entries()) {
    const assigneeId = index % 4 ? admin.user.id : user.id;
    await admin.post('/tasks', { title: `Sample Task${index}`, locationId, assigneeId, dueAt: '2020-01-01T12:00:00Z' });
  }
  await admin.post('/routes', { name: 'Sample Route', startLat: 53, startLng: -2, stopIds: ids });
};

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test(`at ${size} width, a double tap on any button of any screen makes at most one change`, async ({
    admin,
    open,
  }) => {
    await furnish(admin);
    const { page } = await open(admin, { viewport, isHurried: true, ...AT_A_SITE });
    const { outcomes, missed } = await doubleTapEverything(page);

    const actedTwice = [...outcomes].filter(([, [first, second]]) => first.length && second.length);
    expect(actedTwice).toEqual([]);
    expect([...outcomes.values()].flat(2)).toEqual(expect.arrayContaining(MUST_BE_MADE));
    // Some are gone before their turn, as a toast is.
    expect(missed.length, missed.join('\n')).toBeLessThan(outcomes.size / 4);
  });
}
