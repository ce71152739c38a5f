const { test, expect, moveToNoon } = require('./fixtures');

test('a day is planned and undone, and a task that changed unseen is skipped and named', async ({ admin, open }) => {
  await moveToNoon(admin);
  const technician = await admin.invite('viewer', 'Asha');
  const tasks = [];
  for (const at of [1, 2, 3]) {
    const site = await admin.post('/locations', { name: `Mast ${at}`, lat: 53 + at / 100, lng: -2 });
    tasks.push((await admin.post('/tasks', { title: 'Inspect', locationId: site.body.id })).body);
  }
  const assignees = () => Promise.all(tasks.map(async ({ id }) => (await admin.get(`/tasks/${id}`)).body.assigneeId));
  const desk = await open(admin, { viewport: { width: 1440, height: 900 } });
  await desk.page.goto(`${admin.url}/plan`);
  await desk.tap('Plan the day', 'Propose a plan');
  await desk.text('Proposed: 3 tasks for 1 person').waitFor();
  await desk.reload();
  await desk.text('Proposed: 3 tasks for 1 person').waitFor();

  await desk.context.setOffline(true);
  await admin.patch(`/tasks/${tasks[1].id}`, { durationMin: 200 });
  await desk.tap('Accept plan');
  await desk.context.setOffline(false);
  await expect(desk.page.getByRole('alert').filter({ hasText: 'Skipped 1 task' })).toContainText('Inspect at Mast 2');
  await expect.poll(assignees).toEqual([technician.user.id, null, technician.user.id]);

  const phone = await open(technician);
  await phone.page.goto(`${admin.url}/inbox`);
  await phone.text('2 tasks were planned for you').waitFor();

  await desk.reload();
  await desk.tap('Undo plan');
  await expect.poll(assignees).toEqual([null, null, null]);
  await desk.control('Plan the day').waitFor();
  await expect(desk.text(/^Skipped \d/)).toHaveText('Skipped 1 task that changed meanwhile');

  await desk.tap('Dismiss skipped tasks', 'Plan the day', 'Propose a plan');
  await desk.text('Proposed: 3 tasks for 1 person').waitFor();
  await admin.patch(`/tasks/${tasks[0].id}`, { title: 'Paint', durationMin: 40 });
  await desk.page.getByLabel(/^Asha, .*3 tasks, 4.5 h work/).waitFor();
  await desk.tap('Accept plan');
  await desk.control('Undo plan').waitFor();
  await desk.reload();
  await expect(desk.page.getByRole('alert').filter({ hasText: 'Skipped 1 task' })).toContainText('at Mast 1');
});

test('the board is one stop for Tab, and the arrows reach every day of a crew taller than the window', async ({
  admin,
  open,
}) => {
  const names = Array.from({ length: 12 }, (_, at) => `Technician ${at + 1}`);
  for (const name of names) await admin.invite('viewer', name);
  const { page, control, text } = await open(admin, { viewport: { width: 1440, height: 500 } });
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await page.goto(`${admin.url}/plan`);
  await control('Plan the day').focus();
  await press('Tab');
  await expect(control('Hours and absences of Technician 1')).toBeFocused();
  await press('ArrowUp');
  await expect(page.getByLabel(/^All routes on/).first()).toBeFocused();

  await press(...names.map(() => 'ArrowDown'), 'End', 'ArrowLeft');
  const cell = page.getByLabel(/^Technician 12, /).nth(5);
  await expect(cell).toBeFocused();
  await expect(cell).toBeInViewport();
  await press('Tab');
  await expect(control('Search unplanned tasks')).toBeFocused();
  await press('Shift+Tab');
  await expect(cell).toBeFocused();
  await press('Enter');
  await expect(text(/^Technician 12 · /)).toBeVisible();
});

test('beside a panel, the board shows one day in place of seven narrow ones', async ({ admin, open }) => {
  await admin.invite('viewer', 'Asha');
  const { page, tap } = await open(admin, { viewport: { width: 1440, height: 900 } });
  const days = page.getByLabel(/^Asha, /).filter({ visible: true });
  await tap('Plan');
  await expect(days).toHaveCount(7);
  await tap('Hours and absences of Asha', 'Working hours and base');
  await expect(days).toHaveCount(1);
  await tap('Save hours');
  await expect(days).toHaveCount(7);
});

test('distances follow the workspace into miles', async ({ admin, open }) => {
  const [member] = (await admin.get('/members')).body.items;
  await admin.put(`/members/${member.id}/workday`, {
    from: '08:00',
    to: '16:30',
    weekdays: [1],
    baseLat: 53,
    baseLng: -2,
  });
  const site = await admin.post('/locations', { name: 'Mast', lat: 53.1, lng: -2 });
  const user = await open(admin);
  await user.tap('Settings tab', 'Name, time zone, units and speed', 'Miles');
  await user.text('25 mph').waitFor();
  await user.tap('Save workspace');
  await user.text('Workspace saved').waitFor();
  await user.page.goto(`${admin.url}/dispatch/${site.body.id}`);
  await expect(user.text('6.9 mi from their base')).toBeVisible();
});
