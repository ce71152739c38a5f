import { ANYONE } from '../operation.js';
import { anything, file, mapOf, object, text } from '../shapes.js';

export const tag = 'The browser’s base map';

// Public map data, which is served outside /api.
const call = (summary, answer, about) => ({ summary, about, answer, needs: ANYONE, servers: [{ url: '/' }] });

export default {
  'GET /basemap/settings': call(
    'Read which base maps the server has',
    object({ 'tileUrl?': text, 'tileCredit?': text, 'streets?': mapOf(anything) }),
  ),
  'GET /basemap/countries': call('Fetch the outlines of countries, as TopoJSON', anything),
  'GET /basemap/towns/:zoom/:x/:y': call('List the towns of a map square', anything, 'Zoom is 0 to 10.'),
  'GET /basemap/streets/:zoom/:x/:y.mvt': call(
    'Fetch a tile of the server’s map file',
    file('application/vnd.mapbox-vector-tile'),
    'A square outside the file is 204.',
  ),
};
