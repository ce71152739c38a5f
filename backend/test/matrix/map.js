// prettier-ignore
export default ({ POINT }) => ({
  'PUT /positions/me':            ['409 409 409 409 403 409 403 401', { body: { ...POINT, accuracyM: 5 } }],
  'GET /positions':               ['200 200 403 403 403 200 403 401'],
  'GET /geocode':                 ['200 200 200 200 403 200 403 401', { query: '?q=52,-1' }],
});
