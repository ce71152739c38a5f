const { readdirSync, readFileSync } = require('node:fs');

const pathsIn = (file) => [...readFileSync(file, 'utf8').matchAll(/path: '(.*?)'/g)].map(([, path]) => path);

/** The path of every screen of a member. Settings comes last, because it signs out. */
exports.screenPaths = () => {
  const lists = readdirSync('src/screens', { recursive: true }).filter((file) => file.endsWith('screens.js'));
  const paths = ['src/navigation/tab-list.js', ...lists.map((file) => `src/screens/${file}`)].flatMap(pathsIn);
  return [...paths.filter((path) => path !== 'settings'), 'settings'];
};

/** Gives each list a few rows. Resolves to functions that each make one more record, and resolve to its id. */
exports.furnish = async (admin) => {
  let made = 0;
  const named = (kind) => `Sample ${kind}${(made += 1)}`;
  const create = async (path, record) => {
    const { body } = await admin.post(path, record);
    if (body.error) throw new Error(`${path}: ${body.error.message}`);
    return body.id ?? body.code;
  };
  const several = (count, make) => Promise.all(Array.from({ length: count }, () => make()));

  const regionId = await create('/regions', { name: named('Region') });
  const site = (more) => create('/locations', { name: named('Site'), lat: 53 + made / 10, lng: -2, ...more });
  const stopIds = await several(3, () => site({ regionId }));
  const [locationId] = stopIds;
  const overdue = { locationId, assigneeId: admin.user.id, dueAt: '2020-01-01T12:00:00Z' };
  const samples = {
    site,
    task: () => create('/tasks', { title: named('Task'), ...overdue }),
    defect: () => create('/defects', { text: named('Defect'), locationId }),
    template: () =>
      create('/templates', {
        title: named('Template'),
        checks: [{ id: 'check', label: named('Check'), kind: 'pass_fail' }],
      }),
    programme: () =>
      create('/programmes', {
        title: named('Programme'),
        every: { count: 1, unit: 'year' },
        leadDays: 14,
        startOn: '2040-01-01',
      }),
    member: async () => (await admin.invite('viewer', named('Member'))).member.id,
    invite: () => create('/invites', { role: 'viewer' }),
  };
  await Promise.all([
    several(3, samples.task),
    samples.defect(),
    samples.template(),
    samples.programme(),
    several(2, async () => admin.delete(`/locations/${await site()}`)),
    several(2, async () => admin.delete(`/tasks/${await samples.task()}`)),
    create('/routes', { name: named('Route'), startLat: 53, startLng: -2, stopIds }),
  ]);
  return samples;
};

const KIND_AT = [
  [/^(sites|dispatch)\/$|site-form\/$/, 'site'],
  [/task/, 'task'],
  [/defect/, 'defect'],
  [/template/, 'template'],
  [/programme/, 'programme'],
  [/team|working-hours/, 'member'],
  [/join/, 'invite'],
];

/** A screen's addresses: with and without an optional id. Its records are new, since earlier screens may have deleted any. */
const addressesOf = async (path, samples) => {
  if (path.startsWith('reports/')) return ['/reports/overdue/2020-01-01/2020-01-31/all/all/all'];
  const [, before, isOptional, after] = /^(.*?):\w+(\??)(.*)$/.exec(path) ?? [];
  if (!before) return [`/${path}`];
  const [, kind] = KIND_AT.find(([pattern]) => pattern.test(before)) ?? [];
  if (!kind) throw new Error(`Add the kind of record that ${path} shows to KIND_AT.`);
  const withId = await addressesOf(before + (await samples[kind]()) + after, samples);
  if (!isOptional) return withId;
  // A new task cannot be saved without a site.
  const query = kind === 'task' ? `?locationId=${await samples.site()}` : '';
  return [`/${before.slice(0, -1)}${query}`, ...withId];
};

exports.addressesOf = addressesOf;
