import L from 'leaflet';
import { colours } from '../../../theme';
import { isWithin } from '../../../utils/map/map-bounds';
import { caption } from './icons';
import { addTowns } from './town-layer';

export const MAX_ZOOM = 19;

const TOWNS_CREDIT = 'Towns: GeoNames, CC BY 4.0';
const NO_PICTURES = 'This layer did not load here. Check your connection, or choose another.';
const CREDIT_LINE_PX = 14;
const OVER_GRID = { maxZoom: MAX_ZOOM, zIndex: 2 };

/** The map hears `creditwrap` with the `height` that the credit takes beyond its first line. */
const addCredit = (map, text) => {
  const style = {
    margin: 0,
    fontSize: '10px',
    lineHeight: `${CREDIT_LINE_PX}px`,
    whiteSpace: 'normal',
    color: colours.meta,
  };
  const credit = Object.assign(L.control({ position: 'bottomleft' }), { onAdd: () => caption(text, style) }).addTo(map);
  // Leaflet stacks a bottom corner's controls upwards, and this one belongs at the foot.
  const element = credit.getContainer();
  element.parentNode.append(element);
  const report = () => map.fire('creditwrap', { height: Math.max(0, element.offsetHeight - CREDIT_LINE_PX) });
  const observer = new ResizeObserver(report);
  observer.observe(element);
  const remove = () => {
    observer.disconnect();
    credit.remove();
    report();
  };
  return { remove };
};

/** Picture tiles with their credit, and a warning while none of the tiles last asked for has come. */
const addPictures = (map, url, credit) => {
  let [note, shown, hasAny] = [null, null, false];
  const show = (text) => {
    if (text === shown) return;
    note?.remove();
    [note, shown] = [text ? addCredit(map, text) : null, text];
  };
  show(credit);
  const handlers = {
    loading: () => (hasAny = false),
    tileload: () => (hasAny = true),
    load: () => show(hasAny ? credit : [NO_PICTURES, credit].filter(Boolean).join(' · ')),
  };
  const layer = L.tileLayer(url, OVER_GRID).on(handlers).addTo(map);
  const remove = () => {
    layer.off(handlers).remove();
    show(null);
  };
  return { remove };
};

const addStreets = (map, streets) => {
  let [drawn, isRemoved] = [null, false];
  // Most servers have no map file, so the code that draws one is fetched apart. Whatever failed to arrive is tried
  // again at each move, and when the signal returns.
  const draw = async () => {
    const code = await import('./street-layer').catch(() => null);
    if (isRemoved || !code) return;
    drawn ??= code.streetLayer(streets, OVER_GRID);
    drawn.layer.addTo(map);
    drawn.fillGaps();
  };
  map.on('moveend', draw);
  window.addEventListener('online', draw);
  draw();
  const remove = () => {
    isRemoved = true;
    map.off('moveend', draw);
    window.removeEventListener('online', draw);
    drawn?.layer.remove();
  };
  return { remove };
};

/**
 * Lays a layer over the bundled land: picture tiles from its `url`, or else town names and its `streets`, if any.
 * Returns how to `remove` it, and `layOutTowns`, which keeps their names clear of `takenBoxes()`.
 */
export const addBaseLayer = (map, { url, streets, credit }, { takenBoxes, corner }) => {
  if (url) return addPictures(map, url, credit);
  const hasStreetsAt = (point) => streets && isWithin(streets.bounds, point);
  const towns = addTowns(map, { takenBoxes, corner, hasStreetsAt });
  const credits = [credit, TOWNS_CREDIT].filter(Boolean).join(' · ');
  const parts = [towns, streets && addStreets(map, streets), addCredit(map, credits)].filter(Boolean);
  return { layOutTowns: towns.layOut, remove: () => parts.forEach((part) => part.remove()) };
};
