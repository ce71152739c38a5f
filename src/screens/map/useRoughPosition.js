import { useShallow } from 'zustand/react/shallow';
import { usePosition } from '../../stores/position.store';

const roughly = ({ lat, lng }) => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

/** The device's position if it `isWanted` and known, to about 100 m so that a wavering fix does not shuffle rows. */
export const useRoughPosition = (isWanted) =>
  usePosition(useShallow(({ point }) => (isWanted && point ? roughly(point) : null)));
