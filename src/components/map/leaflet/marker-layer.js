import L from 'leaflet';
import { mapSizes } from '../../../theme/map';
import { isSecondTap, rememberTap } from '../../second-tap';
import { faceOf, lookOf } from '../marker-faces';
import { markerIcon } from './icons';
import { boxAt, isFree, shiftedBy, shiftsAround, sizeOf } from './labels';

const HOLD_MS = 500;

const sideOf = ({ mix }) => (mix ? mapSizes.marker - 4 : mapSizes.pin);

const listen = (map, element, { press, hold }) => {
  let timer;
  let held = false;
  let holdAt = Infinity;
  const cancel = () => {
    clearTimeout(timer);
    holdAt = Infinity;
  };
  const takeHold = () => {
    cancel();
    held = true;
    hold();
  };
  element.addEventListener('pointerdown', ({ button, timeStamp }) => {
    held = false;
    if (button !== 0) return;
    map.once('movestart', cancel);
    holdAt = timeStamp + HOLD_MS;
    timer = setTimeout(takeHold, HOLD_MS);
  });
  // A busy page hears that the finger has lifted before it runs an overdue timer.
  element.addEventListener('pointerup', ({ timeStamp }) => (timeStamp >= holdAt ? takeHold() : cancel()));
  ['pointerleave', 'pointercancel'].forEach((name) => element.addEventListener(name, cancel));
  element.addEventListener('contextmenu', (event) => event.preventDefault());
  element.addEventListener('keydown', ({ key }) => (key === 'Enter' || key === ' ') && press());
  return ({ originalEvent }) => {
    if (held || isSecondTap(originalEvent)) return;
    rememberTap(originalEvent);
    press();
  };
};

/**
 * `show(markers)` touches only the markers that came, went or changed. `placeNames()` shows each name that has room,
 * and returns the boxes that markers and names then take up.
 */
export const markerLayer = (map, { onPress, onLongPress }) => {
  let shown = new Map();

  const add = (marker) => {
    const face = faceOf(marker);
    const { icon, name } = markerIcon(face, marker.name);
    const options = { icon, title: marker.label, zIndexOffset: 1000 * face.rank, autoPanOnFocus: false };
    const layer = L.marker([marker.lat, marker.lng], options).addTo(map);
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
      const shifts = shiftsAround(sideOf(marker), size);
      const free = shifts.find((one) => isFree(map, taken, boxAt(map, marker, size, one)));
      // A region's count means nothing without its name.
      const shift = free ?? (marker.region && shifts[0]);
      name.hidden = !shift;
      if (!shift) continue;
      // A name takes its marker's taps, unless it may be lying over another marker.
      Object.assign(name.style, shiftedBy(shift), { pointerEvents: free ? 'auto' : 'none' });
      taken.push(boxAt(map, marker, size, shift));
    }
    return taken;
  };

  return { show, placeNames };
};
