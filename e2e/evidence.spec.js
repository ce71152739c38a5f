const { readFileSync } = require('node:fs');
const { expect, test } = require('./fixtures');

const SITE = { name: 'Mill Lane', lat: 53, lng: -2 };
const ON_SITE = { geolocation: { latitude: 53.0002, longitude: -2 }, permissions: ['geolocation'] };
const DESK = { viewport: { width: 1440, height: 900 } };
const LABELS = ['Fence', 'Gate', 'Signs', 'Earthing', 'Bund', 'Lighting', 'Batteries'];

// EXIF that says "turn a quarter clockwise".
const TURNED = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');

/** A camera's photo: 4,000 by 3,000, taken with the phone upright. */
const cameraPhoto = async (page) => {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const pen = canvas.getContext('2d');
    for (let n = 0; n < 30_000; n += 1) {
      pen.fillStyle = `hsl(${(n * 47) % 360} 50% ${20 + ((n * 13) % 60)}%)`;
      pen.fillRect((n % 200) * 20, Math.floor(n / 200) * 20, 20, 20);
    }
    return canvas.toDataURL('image/jpeg', 0.95).split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), TURNED, jpeg.subarray(2)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
};

const pick = async ({ page, tap }, label, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(label)]);
  await chooser.setFiles(file);
};

test('a pasted template becomes an inspection that takes nine taps', async ({ admin, open, server }) => {
  const viewer = await admin.invite('viewer', 'Tia');
  const site = (await admin.post('/locations', SITE)).body;
  const desk = await open(admin, DESK);
  await desk.page.goto(`${server.url}/templates`);
  await desk.tap('New template');
  await desk.fill({ Title: 'Inspection', 'New checks, one a line': LABELS.map((label) => `• ${label}`).join('\n') });
  await desk.tap('Add checks', 'Move Gate up', 'Save template');
  await desk.text('7 checks').waitFor();
  await desk.page.goto(`${server.url}/task-form?locationId=${site.id}`);
  await desk.tap('Template', 'Inspection', 'Save task');
  const tasks = async () => (await admin.get('/tasks')).body.items;
  await expect.poll(tasks).toMatchObject([{ title: 'Inspection' }]);
  const [{ id }] = await tasks();
  await admin.patch(`/tasks/${id}`, { assigneeId: viewer.user.id });
  await desk.page.close();

  const phone = await open(viewer, ON_SITE);
  await phone.page.goto(`${server.url}/tasks/${id}`);
  const inOrder = ['Gate', 'Fence', ...LABELS.slice(2)];
  await phone.tap('Start', ...inOrder.map((label) => `Pass: ${label}`), 'Complete');
  await expect.poll(tasks).toMatchObject([{ status: 'completed', completedDistanceM: 22 }]);
  await expect
    .poll(async () => (await admin.get('/visits')).body.items)
    .toMatchObject([{ taskId: id, outcome: 'done' }]);
  expect((await admin.get(`/tasks/${id}/answers`)).body.items.map(({ label }) => label)).toEqual(inOrder);
});

test('a failed check and its photo outlast no signal and a reload, and reach the desk', async ({
  admin,
  open,
  server,
}) => {
  const viewer = await admin.invite('viewer', 'Tia');
  const site = (await admin.post('/locations', SITE)).body;
  const checks = [
    { id: 'fence', label: 'Fence', kind: 'pass_fail', required: true },
    { id: 'oil', label: 'Oil', kind: 'number', unit: '°C', max: 80, required: true },
  ];
  const templateId = (await admin.post('/templates', { title: 'Inspection', checks })).body.id;
  const task = (await admin.post('/tasks', { templateId, locationId: site.id, assigneeId: viewer.user.id })).body;
  const list = async (path) => (await admin.get(path)).body.items;

  const phone = await open(viewer, ON_SITE);
  await phone.page.goto(`${server.url}/tasks/${task.id}`);
  await phone.text('0 of 2 answered').waitFor();
  await phone.context.route('**/api/**', (route) => route.abort());
  await phone.tap('Fail: Fence');
  await phone.fill({ 'What is wrong: Fence': 'Cut by the road' });
  await phone.tap('Dangerous');
  await pick(phone, 'Choose photo: Fence', { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not one') });
  await phone.text('could not be read as a picture').waitFor();
  await pick(phone, 'Take photo: Fence', await cameraPhoto(phone.page));
  await phone.control('Photo 1: Fence, waiting to upload').waitFor();
  await phone.reload();
  await phone.tap('Complete');
  await phone.text('Still to answer: Oil.').waitFor();
  await phone.fill({ Oil: '61,5' });
  await phone.tap('Complete');
  await phone.context.unrouteAll();
  await phone.reload();

  await expect.poll(() => list(`/photos?taskId=${task.id}`)).toMatchObject([{ uploadedAt: expect.any(String) }]);
  expect((await list(`/tasks/${task.id}/answers`)).map(({ value }) => value)).toEqual(['fail', 61.5]);
  expect(await list('/defects')).toMatchObject([{ severity: 'dangerous', text: 'Fence: failed. Cut by the road' }]);
  const file = (await admin.get(`/photos/${(await list(`/photos?taskId=${task.id}`))[0].id}/file`)).body;
  expect([file.length < 450_000, file.includes('Exif')]).toEqual([true, false]);
  await phone.page.close();

  const desk = await open(admin, DESK);
  await desk.page.goto(`${server.url}/defects`);
  await desk.text('Fence: failed. Cut by the road').click();
  await desk.tap('Photo 1: the defect');
  const size = () =>
    desk.page.getByAltText('Photo 1 of 1').evaluate((image) => [image.naturalWidth, image.naturalHeight]);
  await expect.poll(size).toEqual([1200, 1600]);
  await desk.tap('Close photo', 'Create task: Fence: failed. Cut by the road', 'Save task');
  await expect.poll(() => list('/defects')).toMatchObject([{ fixTaskId: expect.any(String) }]);

  await desk.page.goto(`${server.url}/sites/${site.id}`);
  const [download] = await Promise.all([desk.page.waitForEvent('download'), desk.tap('Site record', 'Export PDF')]);
  expect(readFileSync(await download.path()).includes(file)).toBe(true);
});
