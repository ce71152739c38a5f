// prettier-ignore
export default ({ make, NAME }) => ({
  'POST /api-keys':               ['201 403 403 403 403 201 403 401', { body: NAME }],
  'GET /api-keys':                ['200 403 403 403 403 200 403 401'],
  'DELETE /api-keys/:id':         ['204 403 403 403 403 404 403 401', { id: () => make('/api-keys', NAME) }],
});
