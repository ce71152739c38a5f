import { Unreadable } from '../unreadable.js';
import { featureRows } from './features.js';
import { readXml } from './xml.js';

const HEADERS = new Map(
  Object.entries({ name: 'name', desc: 'description', cmt: 'comment', type: 'type', sym: 'symbol', ele: 'elevation' }),
);

/** Calls `onRow` for each waypoint, and returns the `headers`. */
export const readGpx = async (chunks, onRow) => {
  const rows = featureRows(onRow);
  let properties, coordinates;
  await readXml(chunks, {
    open: (name, { lon, lat }) => {
      if (name === 'wpt') [properties, coordinates] = [[], [lon, lat]];
    },
    close: (name, text, parent) => {
      if (parent === 'wpt' && HEADERS.has(name)) properties.push([HEADERS.get(name), text]);
      if (name === 'wpt') rows.add(properties, { type: 'Point', coordinates });
    },
  });
  if (!coordinates) throw new Unreadable('This GPX file has no waypoints. Tracks and routes are not imported.');
  return { headers: rows.headers() };
};
