import L from 'leaflet';
import { markerIcon } from './icons';

const HOLD_MS = 500;
const MOST_NAMED = 25;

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

/** Returns a function that shows the given markers, touching only those that came, went or moved. */
export const markerLayer = (map, { onPress, onLongPress }) => {
  let shown = new Map();

  const add = (marker, named) => {
    const layer = L.marker([marker.lat, marker.lng], { icon: markerIcon(marker, named), autoPanOnFocus: false });
    const entry = { layer: layer.addTo(map), marker };
    const element = layer.getElement();
    element.setAttribute('aria-label', marker.label);
    element.title = marker.label;
    const actions = { press: () => onPress(entry.marker), hold: () => onLongPress(entry.marker) };
    layer.on('click', listen(map, element, actions));
    return entry;
  };

  return (markers) => {
    const named = markers.length <= MOST_NAMED;
    const next = new Map();
    for (const marker of markers) {
      const key = `${marker.key} ${named}`;
      const entry = shown.get(key) ?? add(marker, named);
      entry.marker = marker;
      entry.layer.setLatLng([marker.lat, marker.lng]);
      next.set(key, entry);
    }
    shown.forEach(({ layer }, key) => next.has(key) || layer.remove());
    shown = next;
  };
};
