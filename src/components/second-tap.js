const DOUBLE_TAP_MS = 500;
const FINGER_WIDTH = 30;

let last = null;

// A key press or a screen reader's action has no place on the screen.
const tapOf = ({ pageX, pageY, timestamp, timeStamp } = {}) =>
  pageX || pageY ? { x: pageX, y: pageY, at: timestamp ?? timeStamp } : null;

/** Notes that the tap of this native event has done something. Boxes are ticked in quick runs, and lie close together. */
export const rememberTap = (nativeEvent, { isTick } = {}) => {
  const tap = tapOf(nativeEvent);
  last = tap && { ...tap, reach: isTick ? FINGER_WIDTH / 2 : FINGER_WIDTH };
};

/** Whether this is the second half of a double tap, whatever has come to lie under the finger since the first. */
export const isSecondTap = (nativeEvent) => {
  const tap = tapOf(nativeEvent);
  if (!tap || !last) return false;
  return Math.abs(tap.at - last.at) < DOUBLE_TAP_MS && Math.hypot(tap.x - last.x, tap.y - last.y) < last.reach;
};
