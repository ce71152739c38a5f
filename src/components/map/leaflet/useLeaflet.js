import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef, useState } from 'react';
import { colours, fonts, radii, sizes } from '../../../theme';
import { mapColours } from '../../../theme/map';
import { nearestTo, wrapLng } from '../../../utils/map/map-bounds';
import { readBasemap } from './basemap';
import { caption } from './icons';
import { addLand } from './land-layer';
import { addTowns } from './town-layer';

const STILL = { dragging: false, touchZoom: false, doubleClickZoom: false, boxZoom: false, keyboard: false };
const MAX_ZOOM = 19;
// Leaflet's own tiles are at 200, and its shapes at 400.
const PANES = { land: 150, towns: 350 };
const TOWNS_CREDIT = 'Towns: GeoNames, CC BY 4.0';

// Faint lines, so that a map with no streets is still seen to move.
const Grid = L.GridLayer.extend({
  createTile: () => {
    const tile = document.createElement('div');
    tile.style.boxShadow = `inset 1px 1px ${mapColours.grid}`;
    return tile;
  },
});

const restyle = (map, selector, style) =>
  map
    .getContainer()
    .querySelectorAll(selector)
    .forEach((element) => Object.assign(element.style, style));

const addCredit = (map, text) => {
  const style = { margin: 0, fontSize: '10px', lineHeight: '14px', whiteSpace: 'normal', color: colours.meta };
  Object.assign(L.control({ position: 'bottomleft' }), { onAdd: () => caption(text, style) }).addTo(map);
  // Leaflet stacks a bottom corner's controls upwards, and this one belongs at the foot.
  const corner = map.getContainer().querySelector('.leaflet-bottom.leaflet-left');
  corner.append(corner.firstChild);
};

const addControls = (map, still) => {
  const side = `${sizes.target}px`;
  const dark = { background: colours.card, color: colours.cream, borderColor: colours.controlEdge };
  L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  // Fingers can pinch, and a phone has no room to spare.
  if (!still && !matchMedia('(pointer: coarse)').matches) L.control.zoom({ position: 'bottomleft' }).addTo(map);
  restyle(map, '.leaflet-control-scale-line', { ...dark, textShadow: 'none', borderColor: colours.meta });
  restyle(map, '.leaflet-bar', { border: `1px solid ${colours.controlEdge}`, borderRadius: `${radii.card}px` });
  restyle(map, '.leaflet-bar', { overflow: 'hidden' });
  restyle(map, '.leaflet-bar a', { ...dark, width: side, height: side, font: `22px/${side} ${fonts.regular}` });
};

const createMap = (element, { still, scrollWheelZoom }) => {
  const map = L.map(element, {
    attributionControl: false,
    zoomControl: false,
    // Leaflet throws when a map is removed in the middle of a zoom animation.
    zoomAnimation: false,
    fadeAnimation: false,
    zoomSnap: 0.1,
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    worldCopyJump: true,
    trackResize: false,
    scrollWheelZoom,
    ...(still && STILL),
  }).setView([20, 0], 1);
  Object.assign(element.style, { background: mapColours.water, fontFamily: fonts.regular });
  Object.entries(PANES).forEach(([name, zIndex]) => (map.createPane(name).style.zIndex = zIndex));
  addLand(map);
  new Grid({ tileSize: 128, minZoom: 10, maxZoom: MAX_ZOOM }).addTo(map);
  addControls(map, still);

  let takenBoxes = () => [];
  let layOut = () => takenBoxes();
  let isRemoved = false;
  map.on('unload', () => (isRemoved = true));
  readBasemap('settings').then((settings) => {
    if (isRemoved) return;
    const { tileUrl, tileCredit } = settings ?? {};
    if (tileUrl) L.tileLayer(tileUrl, { maxZoom: MAX_ZOOM, zIndex: 2 }).addTo(map);
    else layOut = addTowns(map, () => takenBoxes());
    if (tileCredit || !tileUrl) addCredit(map, tileUrl ? tileCredit : TOWNS_CREDIT);
  });
  const keepTownsClear = (boxes) => {
    takenBoxes = boxes;
    layOut();
  };
  return { map, keepTownsClear };
};

export const showBounds = (map, { west, east, south, north }) => {
  const centre = (west + east) / 2;
  const shift = wrapLng(centre) - centre;
  map.fitBounds(L.latLngBounds([south, west + shift], [north, east + shift]), { animate: false });
};

/** The point, on the copy of the world that the map is showing. */
export const inView = (map, { lat, lng }) => ({ lat, lng: nearestTo(map.getCenter().lng, lng) });

/**
 * A Leaflet map over land and town names, or over the operator's tiles. `element` is the ref for its `div`, and `map`
 * is missing until that has a size. `keepTownsClear(boxes)` takes a function that gives what names must not cover.
 */
export const useLeaflet = ({ still = false, scrollWheelZoom = false } = {}) => {
  const element = useRef(null);
  const [parts, setParts] = useState(null);
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const node = element.current;
    let created;
    const observer = new ResizeObserver(() => {
      const hasSize = node.clientWidth > 0 && node.clientHeight > 0;
      setShown(hasSize);
      if (!hasSize) return;
      if (created) created.map.invalidateSize();
      else setParts((created = createMap(node, { still, scrollWheelZoom })));
    });
    observer.observe(node);
    return () => {
      observer.disconnect();
      created?.map.remove();
    };
  }, [still, scrollWheelZoom]);
  return { element, isShown, ...parts };
};

/** The style of the map's element. Its own stacking context keeps Leaflet's panes under the app's controls. */
export const FILL = { position: 'absolute', inset: 0, zIndex: 0 };
