const { addressesOf, furnish, screenPaths } = require('./double-tap/screens');
const { startWalk } = require('./double-tap/walk');
const { expect, test } = require('./fixtures');

const VIEWPORTS = { phone: { width: 390, height: 844 }, desk: { width: 1440, height: 900 } };
const AT_A_SITE = { permissions: ['geolocation'], geolocation: { latitude: 53, longitude: -2 } };

// A screen is in the first tour that `takes` its path. A tour that made none of the changes in `makes` proves little.
const MEMBERS_TOURS = [
  {
    name: 'the route and deleted sites',
    takes: /^(route|deleted-sites)$/,
    makes: ['change the route', 'location.restore'],
  },
  {
    name: 'tasks and planning',
    takes: /task|work(load|ing)|plan|dispatch/,
    makes: ['task.status', 'task.update', 'task.create'],
  },
  { name: 'the map and sites', takes: /^$|map|site|import|region|defect/, makes: ['location.create', 'visit.create'] },
  { name: 'the other screens', takes: /./, makes: ['POST /api/invites', 'POST /api/auth/sign-out-by-id'] },
];
const pathsOf = (tour) => screenPaths().filter((path) => MEMBERS_TOURS.find(({ takes }) => takes.test(path)) === tour);

const TOURS = [
  ...MEMBERS_TOURS.map((tour) => ({ ...tour, paths: pathsOf(tour), isSignedIn: true })),
  {
    name: 'signing up',
    paths: ['sign-in', 'reset-password', 'register', 'set-up/delete-account', 'set-up'],
    makes: ['POST /api/auth/register', 'POST /api/workspaces'],
  },
  { name: 'joining', paths: ['join/:code'], makes: ['POST /api/auth/register'] },
];

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  for (const { name, paths, makes, isSignedIn } of TOURS) {
    test(`at ${size} width, a double tap makes at most one change in ${name}`, async ({ admin, open }) => {
      const samples = await furnish(admin);
      const { page, signIn } = await open(null, { viewport, isHurried: true, serviceWorkers: 'block', ...AT_A_SITE });
      const { untilSynced, doubleTapAllAt, outcomes, missed } = await startWalk(page);
      if (isSignedIn) await signIn(admin);
      for (const path of paths) {
        const addresses = await addressesOf(path, samples);
        // Records arrive in order, so the screen's own are there before this task.
        if (isSignedIn) await untilSynced(await samples.task());
        await test.step(`/${path}`, () => doubleTapAllAt(addresses));
      }
      await test
        .info()
        .attach('controls', { body: JSON.stringify({ outcomes, missed }), contentType: 'application/json' });

      expect(outcomes.filter(({ first, second }) => first.length && second.length)).toEqual([]);
      expect(outcomes.flatMap(({ first, second }) => [...first, ...second])).toEqual(expect.arrayContaining(makes));
      // A few are gone before their turn, as Pause is once the task is complete.
      expect(missed.length, missed.join('\n')).toBeLessThan(outcomes.length / 4);
    });
  }
}
