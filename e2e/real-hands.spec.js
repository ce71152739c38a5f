const { randomUUID } = require('node:crypto');
const { expect, test } = require('./fixtures');

const DESK = { viewport: { width: 1440, height: 900 } };
const MOST_ELEMENTS = 3000;

const createMany = async (admin, op, count, payloadOf) => {
  const now = new Date().toISOString();
  const payloads = Array.from({ length: count }, (_, index) => ({ id: randomUUID(), ...payloadOf(index) }));
  for (let start = 0; start < count; start += 200) {
    const items = payloads
      .slice(start, start + 200)
      .map((payload) => ({ id: payload.id, op, payload, createdAt: now }));
    const { body } = await admin.post('/sync', { sentAt: now, items });
    expect(body.results.filter(({ error }) => error)).toEqual([]);
  }
  return payloads;
};

const newTask = async (admin, fields) => {
  const { body: site } = await admin.post('/locations', { name: 'Mill Lane', lat: 53, lng: -2 });
  return (await admin.post('/tasks', { title: 'Inspect', locationId: site.id, ...fields })).body;
};

const cachedKeys = async ({ storedKeys }, { user }) =>
  (await storedKeys()).filter((key) => key.startsWith('cache|') && key.includes(user.id));

for (const [size, options] of Object.entries({ phone: {}, desk: DESK })) {
  test(`at ${size} width, a covered list stays light and keeps its place`, async ({ admin, open }) => {
    const sites = await createMany(admin, 'location.create', 600, (n) => ({
      name: `Mast ${n}`,
      lat: 53,
      lng: n / 100,
    }));
    await createMany(admin, 'task.create', 600, (n) => ({
      title: `Inspect ${n}`,
      locationId: sites[n].id,
      assigneeId: admin.user.id,
    }));
    const { page, tap } = await open(admin, options);
    const { width, height } = page.viewportSize();

    for (const [way, words] of [
      [size === 'phone' ? 'Show list' : 'Map tab', /^Mast \d+$/],
      ['Tasks tab', /^Inspect \d+$/],
    ]) {
      await tap(way);
      const rows = page
        .locator(':is(button, [role=row]):not(.leaflet-container *)')
        .getByText(words)
        .filter({ visible: true });
      const middleRow = () =>
        rows.evaluateAll((all, middle) => {
          const placed = all.map((row) => ({ text: row.textContent, ...row.getBoundingClientRect().toJSON() }));
          const [{ text, x, y }] = placed.sort((a, b) => Math.abs(a.y - middle) - Math.abs(b.y - middle));
          return { text, x, y };
        }, height / 2);
      await rows.nth(2).hover();
      const first = await middleRow();
      await page.mouse.wheel(0, 2 * width + height);
      await expect.poll(async () => (await middleRow()).text).not.toBe(first.text);
      await expect.poll(async () => Math.abs((await middleRow()).y - height / 2)).toBeLessThan(100);
      await rows.getByText((await middleRow()).text, { exact: true }).hover();
      const place = await middleRow();
      await page.mouse.click(place.x + 5, place.y + 5);
      await page.waitForURL(/(sites|tasks)\/./);
      expect(await page.locator('*').count()).toBeLessThan(MOST_ELEMENTS);
      await tap(size === 'phone' ? 'Back' : 'Close panel');
      await expect.poll(middleRow).toEqual(place);
    }
  });
}

test('a task with a thousand notes stays light', async ({ admin, open, server }) => {
  const task = await newTask(admin);
  await createMany(admin, 'note.create', 1000, (n) => ({ taskId: task.id, text: `Reading ${n}` }));
  const { page, text } = await open(admin);
  await page.goto(`${server.url}/tasks/${task.id}`);
  await text(/^Reading \d+$/).waitFor();
  expect(await page.locator('*').count()).toBeLessThan(MOST_ELEMENTS);
});

test('a note outlives a reload, and can be copied once its task has been handed over', async ({
  admin,
  open,
  server,
}) => {
  const viewer = await admin.invite('viewer');
  const task = await newTask(admin, { assigneeId: viewer.user.id });
  const { page, control, fill, tap, text, reload } = await open(viewer, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const note = 'Asbestos in the switch room';
  await page.goto(`${server.url}/tasks/${task.id}`);
  await fill({ Note: note });
  await reload();
  await expect(control('Note')).toHaveValue(note);
  await admin.patch(`/tasks/${task.id}`, { assigneeId: admin.user.id });
  await tap('See your unsaved text', 'Copy text');
  await expect(text('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(note);
});

test('a signed-out form outlives a reload in its own tab, without its password or the choice to stay', async ({
  open,
}) => {
  const user = await open();
  await user.fill({ 'E-mail': 'priya@example.com', Password: 'secret words' });
  await user.tap('Keep me signed in');
  await user.page.reload();
  await expect(user.control('E-mail')).toHaveValue('priya@example.com');
  await expect(user.control('Password')).toHaveValue('');
  await expect(user.control('Keep me signed in')).not.toBeChecked();
  const next = await open(null, { context: user.context });
  await expect(next.control('E-mail')).toHaveValue('');
});

test('a date that is impossible or half typed is never saved', async ({ admin, open, server }) => {
  const task = await newTask(admin);
  const { page, control, tap } = await open(admin, { locale: 'en-US' });
  const error = page.getByRole('alert').getByText('Enter a real date, with a four-digit year.');
  await page.goto(`${server.url}/task-form/${task.id}`);
  const saveWith = async (keys) => {
    await tap('No date');
    await expect(error).toBeHidden();
    await control('Due date').pressSequentially(keys);
    await tap('Save task');
  };
  for (const keys of ['02312031', '0315', '031527']) {
    await saveWith(keys);
    await expect(error).toBeVisible();
  }
  expect((await admin.get(`/tasks/${task.id}`)).body.dueAt).toBeNull();
  await saveWith('03152031');
  await expect.poll(async () => (await admin.get(`/tasks/${task.id}`)).body.dueAt).toMatch(/^2031-03-15/);
});

test('Space ticks a box, and a sign-out with no signal reaches the other tab', async ({ admin, open }) => {
  const first = await open();
  await first.control('Keep me signed in').press('Space');
  await expect(first.control('Keep me signed in')).toBeChecked();
  await first.signIn(admin);
  const second = await open(null, { context: first.context });
  await second.control('Settings tab').waitFor();
  await first.context.setOffline(true);
  await first.tap('Settings tab', 'Sign out');
  await expect(second.text(/^You were signed out/)).toBeVisible();
});

test('the records of a tab that was closed are erased, and those of an open tab are not', async ({ admin, open }) => {
  const viewer = await admin.invite('viewer');
  const first = await open(admin);
  await expect.poll(() => cachedKeys(first, admin)).not.toEqual([]);
  const second = await open(viewer, { context: first.context });
  await second.tap('Settings tab', 'Sign out');
  await second.control('Sign in').waitFor();
  expect(await cachedKeys(second, admin)).not.toEqual([]);
  await first.page.close();
  await second.signIn(viewer);
  await expect.poll(() => cachedKeys(second, admin)).toEqual([]);
});
