import { colours, tint } from './index';
import { PIN_IMAGES } from './pin-images';

export const mapColours = {
  water: '#161b20',
  land: '#33312e',
  border: '#6b665f',
  radius: colours.cream,
  radiusFill: tint(colours.cream),
};

export const mapSizes = { cluster: 46, ring: 5 };

export const pinImageOf = ({ status, overdue }) => PIN_IMAGES[overdue ? `${status}Overdue` : status];
