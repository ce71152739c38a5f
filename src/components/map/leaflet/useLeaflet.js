import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useRef, useState } from 'react';
import { colours, fonts, radii, sizes } from '../../../theme';
import { mapColours } from '../../../theme/map';
import { distanceUnit } from '../../../utils/format';
import { nearestTo, wrapLng } from '../../../utils/map/map-bounds';
import { addBaseLayer, MAX_ZOOM } from './base-layer';
import { addLand } from './land-layer';

const STILL = { dragging: false, touchZoom: false, doubleClickZoom: false, boxZoom: false, keyboard: false };
// Leaflet's own tiles are at 200, and its shapes at 400.
const PANES = { land: 150, towns: 350 };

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

const addControls = (map, still) => {
  const side = `${sizes.target}px`;
  const dark = { background: colours.card, color: colours.cream, borderColor: colours.controlEdge };
  const imperial = distanceUnit() === 'mi';
  L.control.scale({ imperial, metric: !imperial, maxWidth: 80 }).addTo(map);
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
  return map;
};

export const showBounds = (map, { west, east, south, north }) => {
  const centre = (west + east) / 2;
  const shift = wrapLng(centre) - centre;
  map.fitBounds(L.latLngBounds([south, west + shift], [north, east + shift]), { animate: false });
};

/** The point, on the copy of the world that the map is showing. */
export const inView = (map, { lat, lng }) => ({ lat, lng: nearestTo(map.getCenter().lng, lng) });

/**
 * A Leaflet map over the bundled land and a `layer`. `element` is the ref for its `div`, and `map` is null until that
 * has a size. `keepTownsClear(placeNames)` takes a function that lays out other names and gives the boxes they take.
 */
export const useLeaflet = (layer, { still = false, scrollWheelZoom = false, freeCorner = 'topleft' }) => {
  const { url, streets, credit } = layer ?? {};
  const element = useRef(null);
  const names = useRef({ place: () => [], layOutTowns: null });
  const [map, setMap] = useState(null);

  useEffect(() => {
    if (!map) return undefined;
    const base = addBaseLayer(
      map,
      { url, streets, credit },
      { takenBoxes: () => names.current.place(), corner: freeCorner },
    );
    names.current.layOutTowns = base.layOutTowns;
    return base.remove;
  }, [map, url, streets, credit, freeCorner]);

  useEffect(() => {
    const node = element.current;
    let created, timer;
    const fillNode = () => {
      if (!node.clientWidth || !node.clientHeight) return;
      if (created) created.invalidateSize();
      else setMap((created = createMap(node, { still, scrollWheelZoom })));
    };
    // An observer is called before the page is painted, and a panel that opens should not wait for the map.
    const observer = new ResizeObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(fillNode);
    });
    observer.observe(node);
    return () => {
      observer.disconnect();
      clearTimeout(timer);
      created?.remove();
    };
  }, [still, scrollWheelZoom]);

  const keepTownsClear = useCallback((placeNames) => {
    names.current.place = placeNames;
    (names.current.layOutTowns ?? placeNames)();
  }, []);
  return { element, map, keepTownsClear };
};

/** The style of the map's element. Its own stacking context keeps Leaflet's panes under the app's controls. */
export const FILL = { position: 'absolute', inset: 0, zIndex: 0 };
