/** The browser's bundle ignores `@3x` files, so its pins are large ones scaled down. */
export const PIN_IMAGES = {
  pending: require('../../assets/pins/web/pending.png'),
  active: require('../../assets/pins/web/active.png'),
  completed: require('../../assets/pins/web/completed.png'),
  pendingOverdue: require('../../assets/pins/web/pending-overdue.png'),
  activeOverdue: require('../../assets/pins/web/active-overdue.png'),
  chosen: require('../../assets/pins/web/chosen.png'),
};

// Loaded at once and held, so that a pin can change its look with no connection.
export const LOADED_PINS = Object.values(PIN_IMAGES).map((image) =>
  Object.assign(new Image(), { src: image.uri ?? image }),
);
