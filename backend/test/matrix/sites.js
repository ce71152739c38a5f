import { randomUUID } from 'node:crypto';

const label = () => ({ label: randomUUID() });

// prettier-ignore
export default ({ CSV, deletedSite, editor, make, NAME, POINT, region, site }) => ({
  'GET /regions':                 ['200 200 200 200 403 200 403 401'],
  'POST /regions':                ['201 403 403 403 403 201 403 401', { body: () => ({ name: randomUUID() }) }],
  'PATCH /regions/:id':           ['200 403 403 403 403 404 403 401', { id: region, body: () => ({ name: randomUUID() }) }],
  'DELETE /regions/:id':          ['204 403 403 403 403 404 403 401', { id: region }],
  'GET /locations':               ['200 200 200 200 403 200 403 401'],
  'GET /locations/:id':           ['200 200 200 200 403 404 403 401', { id: site }],
  'POST /locations':              ['201 201 403 403 403 201 403 401', { body: { ...NAME, ...POINT } }],
  'PATCH /locations/:id':         ['200 200 403 403 403 404 403 401', { id: site, body: NAME }],
  'DELETE /locations/:id':        ['204 403 403 403 403 404 403 401', { id: site }],
  'POST /locations/:id/restore':  ['200 403 403 403 403 404 403 401', { id: deletedSite }],
  'GET /site-fields':             ['200 200 200 200 403 200 403 401'],
  'POST /site-fields':            ['201 201 403 403 403 201 403 401', { body: label }],
  'PATCH /site-fields/:id':       ['200 200 403 403 403 404 403 401', { id: () => make('/site-fields', label()), body: label }],
  'DELETE /site-fields/:id':      ['204 403 403 403 403 404 403 401', { id: () => make('/site-fields', label()) }],
  'POST /imports/locations':      ['200 200 403 403 403 200 403 401', { body: CSV }],
  'GET /imports':                 ['200 200 403 403 403 200 403 401'],
  'POST /imports/:id/undo':       ['200 200 403 403 403 404 403 401', { id: async () => (await editor.post('/imports/locations', CSV)).body.importId }],
  'GET /coordinate-systems':      ['200 200 403 403 403 200 403 401'],
  'GET /exports/sites.csv':       ['200 200 403 403 403 200 403 401'],
  'GET /exports/sites.xlsx':      ['200 200 403 403 403 200 403 401'],
  'GET /exports/sites.geojson':   ['200 200 403 403 403 200 403 401'],
  'POST /exports/sites.csv':      ['200 200 403 403 403 200 403 401', { body: { ids: [] } }],
  'POST /exports/sites.xlsx':     ['200 200 403 403 403 200 403 401', { body: { ids: [] } }],
  'POST /exports/sites.geojson':  ['200 200 403 403 403 200 403 401', { body: { ids: [] } }],
  'GET /imports/:id':             ['404 404 403 403 403 404 403 401'],
});
