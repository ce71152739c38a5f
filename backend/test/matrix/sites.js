import { randomUUID } from 'node:crypto';

// prettier-ignore
export default ({ CSV, deletedSite, NAME, POINT, region, site }) => ({
  'GET /regions':                 ['200 200 200 200 403 200 403 401'],
  'POST /regions':                ['201 403 403 403 403 201 403 401', { op: 'region.create', body: () => ({ name: randomUUID() }) }],
  'PATCH /regions/:id':           ['200 403 403 403 403 404 403 401', { op: 'region.update', id: region, body: () => ({ name: randomUUID() }) }],
  'DELETE /regions/:id':          ['204 403 403 403 403 404 403 401', { op: 'region.delete', id: region }],
  'GET /locations':               ['200 200 200 200 403 200 403 401'],
  'GET /locations/:id':           ['200 200 200 200 403 404 403 401', { id: site }],
  'POST /locations':              ['201 201 403 403 403 201 403 401', { op: 'location.create', body: { ...NAME, ...POINT } }],
  'PATCH /locations/:id':         ['200 200 403 403 403 404 403 401', { op: 'location.update', id: site, body: NAME }],
  'DELETE /locations/:id':        ['204 403 403 403 403 404 403 401', { op: 'location.delete', id: site }],
  'POST /locations/:id/restore':  ['200 403 403 403 403 404 403 401', { op: 'location.restore', id: deletedSite }],
  'POST /imports/locations':      ['200 200 403 403 403 200 403 401', { body: CSV }],
  'GET /imports/:id':             ['404 404 403 403 403 404 403 401'],
});
