// prettier-ignore
export default () => ({
  'GET /reports':                 ['200 200 200 200 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07' }],
  'GET /reports/visits':          ['200 200 200 200 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07' }],
  'GET /reports/records':         ['200 200 200 200 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07&figure=overdue' }],
  'GET /exports/xlsx':            ['200 200 403 403 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07' }],
  'GET /exports/pdf':             ['200 200 403 403 403 200 403 401', { query: '?from=2026-01-01&to=2026-01-07' }],
});
