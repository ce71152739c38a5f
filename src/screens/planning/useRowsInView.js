import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAfterPaint } from '../../components/useAfterPaint';

// Drawn above what is in view. The window is taller than the grid, which leaves as much to spare below.
const SPARE_HEIGHT = 150;
const SCROLL_STEP = 50;
// A new grid paints this much before it builds the rest.
const FIRST_HEIGHT = 300;

/**
 * Which of `count` rows of differing heights to draw: those in view, and the one `kept` wherever it is. Each comes as
 * `{at, gap}`, with the height left out before it, and `rest` is the height after the last. A row counts as `guess`
 * high until it is `measured`. A list that recycles its rows would leave them out of order and lose the focus.
 */
export const useRowsInView = (count, guess, kept) => {
  const most = useAfterPaint(Infinity, FIRST_HEIGHT, { isPressing: true });
  const reach = Math.min(useWindowDimensions().height, most);
  const [top, setTop] = useState(0);
  const heights = useRef([]);
  const [, redraw] = useState();
  const [measured] = useState(() => (at, height) => {
    // A covered screen's rows have no height.
    if (!height || height === heights.current[at]) return;
    heights.current[at] = height;
    redraw({});
  });

  const drawn = [];
  let [y, drawnTo] = [0, 0];
  for (let at = 0; at < count; at += 1) {
    const end = y + (heights.current[at] ?? guess);
    if (at === kept || (end > top - SPARE_HEIGHT && y < top + reach - SCROLL_STEP)) {
      drawn.push({ at, gap: y - drawnTo });
      drawnTo = end;
    }
    y = end;
  }
  const onScroll = ({ nativeEvent }) => setTop(Math.ceil(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP);
  return { drawn, rest: y - drawnTo, measured, scrolling: { onScroll, scrollEventThrottle: 16 } };
};
