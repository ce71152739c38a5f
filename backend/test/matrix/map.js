const LAYER = { name: 'Aerial', url: 'https://tiles.example.com/{z}/{x}/{y}.png' };

// prettier-ignore
export default ({ make, NAME, POINT }) => ({
  'PUT /positions/me':            ['409 409 409 409 403 409 403 401', { body: { ...POINT, accuracyM: 5 } }],
  'GET /positions':               ['200 200 403 403 403 200 403 401'],
  'GET /geocode':                 ['200 200 200 200 403 200 403 401', { query: '?q=52,-1' }],
  'GET /map-layers':              ['200 200 200 200 403 200 403 401'],
  'POST /map-layers':             ['201 403 403 403 403 201 403 401', { body: LAYER }],
  'PATCH /map-layers/:id':        ['200 403 403 403 403 404 403 401', { id: () => make('/map-layers', LAYER), body: NAME }],
  'DELETE /map-layers/:id':       ['204 403 403 403 403 404 403 401', { id: () => make('/map-layers', LAYER) }],
});
