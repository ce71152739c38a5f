import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef, useState } from 'react';
import { colours, fonts, sizes } from '../../../theme';
import { mapColours } from '../../../theme/map';
import { wrapLng } from '../../../utils/map-bounds';
import { landPolygons } from './countries';

const LAND = { color: mapColours.border, weight: 1, fillColor: mapColours.land, fillOpacity: 1, interactive: false };
const STILL = { dragging: false, touchZoom: false, doubleClickZoom: false, boxZoom: false, keyboard: false };

const createMap = (element, { still, scrollWheelZoom }) => {
  const map = L.map(element, {
    attributionControl: false,
    zoomControl: !still,
    // Leaflet throws when a map is removed in the middle of a zoom animation.
    zoomAnimation: false,
    zoomSnap: 0.25,
    minZoom: 0,
    maxZoom: 19,
    worldCopyJump: true,
    trackResize: false,
    scrollWheelZoom,
    ...(still && STILL),
  }).setView([20, 0], 1);
  Object.assign(element.style, { background: mapColours.water, fontFamily: fonts.regular });
  const land = L.canvas({ padding: 0.5, pane: 'tilePane' });
  landPolygons().forEach((rings) => L.polygon(rings, { ...LAND, renderer: land }).addTo(map));
  L.control.scale({ imperial: false }).addTo(map);
  element.querySelectorAll('.leaflet-bar a, .leaflet-control-scale-line').forEach(({ style }) => {
    Object.assign(style, { background: colours.card, color: colours.cream, textShadow: 'none' });
  });
  const side = `${sizes.target}px`;
  element.querySelectorAll('.leaflet-bar a').forEach(({ style }) => {
    Object.assign(style, { width: side, height: side, lineHeight: side, borderColor: colours.controlEdge });
  });
  return map;
};

export const showBounds = (map, { west, east, south, north }) => {
  const centre = (west + east) / 2;
  const shift = wrapLng(centre) - centre;
  map.fitBounds(L.latLngBounds([south, west + shift], [north, east + shift]), { animate: false });
};

/** A Leaflet map over the bundled countries, as `[ref for its element, map]`. The map is null until it has a size. */
export const useLeaflet = ({ still = false, scrollWheelZoom = false } = {}) => {
  const element = useRef(null);
  const [map, setMap] = useState(null);
  useEffect(() => {
    const node = element.current;
    let created;
    const observer = new ResizeObserver(() => {
      if (!node.clientWidth || !node.clientHeight) return;
      if (created) created.invalidateSize();
      else setMap((created = createMap(node, { still, scrollWheelZoom })));
    });
    observer.observe(node);
    return () => {
      observer.disconnect();
      created?.remove();
    };
  }, [still, scrollWheelZoom]);
  return [element, map];
};

/** The style of the map's element. Its own stacking context keeps Leaflet's panes under the app's controls. */
export const FILL = { position: 'absolute', inset: 0, zIndex: 0 };
