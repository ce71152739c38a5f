import L from 'leaflet';
import { mapSizes } from '../../../theme/map';
import { lookOf } from '../cluster-look';
import { markerIcon } from './icons';
import { boxAt, isFree, shiftedBy, shiftsAround, sizeOf } from './labels';

const HOLD_MS = 500;

const sideOf = ({ site }) => (site ? mapSizes.pin : mapSizes.cluster);

const listen = (map, element, { press, hold }) => {
  let timer;
  let held = false;
  const cancel = () => clearTimeout(timer);
  element.addEventListener('pointerdown', ({ button }) => {
    held = false;
    if (button !== 0) return;
    map.once('movestart', cancel);
    timer = setTimeout(() => {
      held = true;
      hold();
    }, HOLD_MS);
  });
  ['pointerup', 'pointerleave', 'pointercancel'].forEach((name) => element.addEventListener(name, cancel));
  element.addEventListener('contextmenu', (event) => event.preventDefault());
  element.addEventListener('keydown', ({ key }) => (key === 'Enter' || key === ' ') && press());
  return () => held || press();
};

/**
 * `show(markers)` touches only the markers that came, went or changed. `placeNames()` shows each name that has room,
 * and returns the boxes that markers and names then take up.
 */
export const markerLayer = (map, { onPress, onLongPress }) => {
  let shown = new Map();

  const add = (marker) => {
    const { icon, name } = markerIcon(marker);
    const layer = L.marker([marker.lat, marker.lng], { icon, title: marker.label, autoPanOnFocus: false }).addTo(map);
    const entry = { layer, name, marker };
    layer.getElement().setAttribute('aria-label', marker.label);
    const actions = { press: () => onPress(entry.marker), hold: () => onLongPress(entry.marker) };
    layer.on('click', listen(map, layer.getElement(), actions));
    return entry;
  };

  const show = (markers) => {
    const next = new Map();
    for (const marker of markers) {
      const key = `${marker.key} ${lookOf(marker)}`;
      const entry = shown.get(key) ?? add(marker);
      entry.marker = marker;
      entry.layer.setLatLng([marker.lat, marker.lng]);
      next.set(key, entry);
    }
    shown.forEach(({ layer }, key) => next.has(key) || layer.remove());
    shown = next;
  };

  const placeNames = () => {
    const entries = [...shown.values()];
    const taken = entries.map(({ marker }) => boxAt(map, marker, { width: sideOf(marker) }));
    for (const { marker, name } of entries.filter((entry) => entry.name)) {
      const size = sizeOf(marker.name);
      const shift = shiftsAround(sideOf(marker), size).find((one) => isFree(map, taken, boxAt(map, marker, size, one)));
      name.hidden = !shift;
      if (!shift) continue;
      Object.assign(name.style, shiftedBy(shift));
      taken.push(boxAt(map, marker, size, shift));
    }
    return taken;
  };

  return { show, placeNames };
};
