import L from 'leaflet';
import { mapSizes } from '../../../theme/map';

const LETTER_PX = 6.6;

/** The box around a place on the screen, by default a pin's. `shift` moves it by `[right, down]` pixels. */
export const boxAt = (map, place, { width = mapSizes.pin, height = width } = {}, shift = [0, 0]) => {
  const centre = map.latLngToContainerPoint(place).add(shift);
  return L.bounds(centre.subtract([width / 2, height / 2]), centre.add([width / 2, height / 2]));
};

/** About how much room a name takes. */
export const sizeOf = (name) => ({
  width: Math.min(mapSizes.caption.width, name.length * LETTER_PX + 10),
  height: mapSizes.caption.height,
});

/** The shifts that put a name of this size below, above, right or left of a marker. */
export const shiftsAround = (side, { width, height }) => {
  const [across, down] = [(side + width) / 2 + 1, (side + height) / 2 + 1];
  // prettier-ignore
  return [[0, down], [0, -down], [across, 0], [-across, 0]];
};

/** Whether the box lies on the screen and clear of those `taken`. */
export const isFree = (map, taken, box) =>
  L.bounds([0, 0], map.getSize()).contains(box) && !taken.some((other) => other.overlaps(box));

/** The style that centres a caption on its marker, shifted by `[right, down]` pixels. */
export const shiftedBy = ([right, down]) => ({
  position: 'absolute',
  top: `calc(50% + ${down}px)`,
  left: `calc(50% + ${right}px)`,
  transform: 'translate(-50%, -50%)',
});
