const DOUBLE_TAP_MS = 500;
// Less than the distance between two neighbouring controls.
const FINGER_WIDTH = 30;

let last = null;

// A key press or a screen reader's action has no place on the screen.
const tapOf = ({ pageX, pageY, timestamp, timeStamp } = {}) =>
  pageX || pageY ? { x: pageX, y: pageY, at: timestamp ?? timeStamp } : null;

/** Notes that the tap of this native event has done something. */
export const rememberTap = (nativeEvent) => {
  last = tapOf(nativeEvent);
};

/** Whether this is the second half of a double tap, whatever has come to lie under the finger since the first. */
export const isSecondTap = (nativeEvent) => {
  const tap = tapOf(nativeEvent);
  if (!tap || !last) return false;
  return Math.abs(tap.at - last.at) < DOUBLE_TAP_MS && Math.hypot(tap.x - last.x, tap.y - last.y) < FINGER_WIDTH;
};
