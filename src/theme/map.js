import { colours, radii, tint } from './index';

export const mapColours = {
  water: '#161b20',
  land: '#33312e',
  border: '#6b665f',
  grid: 'rgba(255, 243, 229, 0.05)',
  town: '#aaa49b',
  city: '#d9d0c4',
  park: '#2d382e',
  works: '#393532',
  building: '#45413c',
  path: '#6b665f',
  rail: '#7d776e',
  street: '#5c574f',
  mainRoad: '#777064',
  motorway: '#94825f',
  streetName: '#f0e6d8',
  houseNumber: '#c4bcb0',
  halo: '#242220',
  radius: colours.cream,
  radiusFill: tint(colours.cream),
};

/** `marker` is the side of every marker's picture, and `pin` the part of it that a pin covers. */
export const mapSizes = { marker: 48, pin: 32, caption: { width: 130, height: 18 } };

export const CENTRED = { x: 0.5, y: 0.5 };

export const pinFrame = { borderRadius: radii.tile, overflow: 'hidden' };
