/** Each status has a glyph of its own, so that colour is never the only sign. */
export const PIN_IMAGES = {
  pending: require('../../assets/pins/pending.png'),
  active: require('../../assets/pins/active.png'),
  completed: require('../../assets/pins/completed.png'),
  pendingOverdue: require('../../assets/pins/pending-overdue.png'),
  activeOverdue: require('../../assets/pins/active-overdue.png'),
  chosen: require('../../assets/pins/chosen.png'),
};
