// No site has this type, so that no task is made while other rows are checked.
const BODY = {
  title: 'Inspect',
  every: { count: 6, unit: 'month' },
  leadDays: 14,
  startOn: '2999-01-01',
  types: ['None'],
};

export default ({ make }) => {
  const id = () => make('/programmes', BODY);
  // prettier-ignore
  return {
    'GET /programmes':           ['200 200 200 200 403 200 403 401'],
    'GET /programmes/:id':       ['200 200 404 404 403 404 403 401', { id }],
    'GET /programmes/:id/sites': ['200 200 403 403 403 404 403 401', { id }],
    'GET /programmes/:id/register.xlsx': ['200 200 403 403 403 404 403 401', { id, query: '?from=2026-01-01&to=2026-01-07' }],
    'POST /programmes/:id/exclude':      ['200 200 403 403 403 404 403 401', { id, body: { locationId: 'site' } }],
    'POST /programmes':          ['201 201 403 403 403 201 403 401', { body: BODY }],
    'PATCH /programmes/:id':     ['200 200 403 403 403 404 403 401', { id, body: { paused: true } }],
    'DELETE /programmes/:id':    ['204 204 403 403 403 404 403 401', { id }],
  };
};
