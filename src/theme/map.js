import { colours, radii, tint } from './index';
import { PIN_IMAGES } from './pin-images';

export const mapColours = {
  water: '#161b20',
  land: '#33312e',
  border: '#6b665f',
  grid: 'rgba(255, 243, 229, 0.05)',
  town: '#aaa49b',
  city: '#d9d0c4',
  radius: colours.cream,
  radiusFill: tint(colours.cream),
};

/** `pin` is the part of a pin's image that is drawn on. */
export const mapSizes = { pin: 32, cluster: 46, ring: 5, badge: 14, caption: { width: 130, height: 18 } };

export const CENTRED = { x: 0.5, y: 0.5 };

export const pinFrame = { borderRadius: radii.tile, overflow: 'hidden' };

export const pinImageOf = ({ status, overdue }) => PIN_IMAGES[overdue ? `${status}Overdue` : status];
