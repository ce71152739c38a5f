// prettier-ignore
export default ({ make, NAME }) => ({
  'POST /api-keys':               ['201 403 403 403 403 201 403 401', { body: NAME }],
  'GET /api-keys':                ['200 403 403 403 403 200 403 401'],
  'DELETE /api-keys/:id':         ['204 403 403 403 403 404 403 401', { id: () => make('/api-keys', NAME) }],
  'GET /exports/tasks.csv':       ['200 200 403 403 403 200 403 401'],
  'GET /exports/visits.csv':      ['200 200 403 403 403 200 403 401'],
  'GET /exports/answers.csv':     ['200 200 403 403 403 200 403 401'],
  'GET /exports/defects.csv':     ['200 200 403 403 403 200 403 401'],
  'GET /openapi.json':            ['200 200 200 200 200 200 200 200'],
});
