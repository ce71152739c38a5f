import { colours, tint } from './index';

export const mapColours = {
  water: '#161b20',
  land: '#33312e',
  border: '#6b665f',
  radius: colours.cream,
  radiusFill: tint(colours.cream),
};

export const mapSizes = { pin: 30, cluster: 46, ring: 5 };

/** Each status has a glyph of its own, so that colour is never the only sign. */
export const PIN_IMAGES = {
  pending: require('../../assets/pins/pending.png'),
  active: require('../../assets/pins/active.png'),
  completed: require('../../assets/pins/completed.png'),
  pendingOverdue: require('../../assets/pins/pending-overdue.png'),
  activeOverdue: require('../../assets/pins/active-overdue.png'),
  chosen: require('../../assets/pins/chosen.png'),
};

export const pinImageOf = ({ status, overdue }) => PIN_IMAGES[overdue ? `${status}Overdue` : status];
