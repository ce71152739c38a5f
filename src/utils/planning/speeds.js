import { KM_PER_MILE } from '@field-service/rules';

const SCALES = { km: { name: 'km/h', kmh: 1, most: 130 }, mi: { name: 'mph', kmh: KM_PER_MILE, most: 80 } };
const STEP = 5;
const WALKING = 3;

/** The speeds on offer, the current one among them, with values in km/h and titles in the `unit`. */
export const speedOptions = (unit, currentKmh) => {
  const { name, kmh, most } = SCALES[unit];
  const current = Math.round(currentKmh / kmh);
  const steps = Array.from({ length: most / STEP }, (_, at) => (at + 1) * STEP);
  return [...new Set([WALKING, current, ...steps])]
    .sort((a, b) => a - b)
    .map((speed) => ({ value: speed === current ? currentKmh : speed * kmh, title: `${speed} ${name}` }));
};
