const { expect, test } = require('./fixtures');

test('at a desk, a lasso or a box selects sites in the map and the table, for one change to all', async ({
  admin,
  open,
}) => {
  const add = async (path, body) => (await admin.post(path, body)).body;
  const ann = await admin.invite('viewer', 'Ann Hall');
  const coast = await add('/regions', { name: 'Coast' });
  for (const [name, lat, lng] of [
    ['Quay', 52, -2],
    ['Pier', 52.3, -2],
    ['Moor', 53, -1],
    ['Fell', 51, -3],
  ]) {
    await add('/tasks', { title: name, locationId: (await add('/locations', { name, lat, lng })).id });
  }
  const { page, control, tap, text } = await open(admin, { viewport: { width: 1440, height: 900 } });
  const listed = async (path) => (await admin.get(path)).body.items.map(({ name, title }) => name ?? title).sort();
  const dragRound = async (label, corners) => {
    const { x, y } = await control(label).boundingBox();
    for (const [index, [across, down]] of corners.entries()) {
      await page.mouse.move(x + across, y + down, { steps: 3 });
      if (!index) await page.mouse.down();
    }
    await page.mouse.up();
  };

  await control('Quay, pending').waitFor();
  await tap('Select by lasso');
  await dragRound('Quay, pending', [
    [-30, 70],
    [24, -200],
    [80, 70],
  ]);
  await expect(control('Pier, pending, selected')).toBeVisible();
  await expect(page.getByRole('grid').getByRole('checkbox', { checked: true })).toHaveCount(2);
  await tap('Assign open tasks', 'Ann Hall');
  await expect.poll(() => listed(`/tasks?assigneeId=${ann.user.id}`)).toEqual(['Pier', 'Quay']);

  await page.keyboard.down('Shift');
  await dragRound('Moor, pending', [
    [-20, 70],
    [40, 5],
  ]);
  await page.keyboard.up('Shift');
  await expect(text('3 selected')).toBeVisible();
  await tap('Add to route');
  const toast = page.getByRole('alert').filter({ hasText: '3 sites added to the route' });
  const [table, actions] = [await page.getByRole('grid').boundingBox(), await control('Set region').boundingBox()];
  const liesOverRows = ({ y, height }) => y > table.y && y + height < actions.y;
  await expect.poll(async () => liesOverRows(await toast.boundingBox())).toBe(true);
  await tap('Set region', 'Coast');
  await expect.poll(() => listed(`/locations?regionId=${coast.id}`)).toEqual(['Moor', 'Pier', 'Quay']);
  await page.keyboard.press('Escape');
  await expect(text('4 sites')).toBeVisible();
});
