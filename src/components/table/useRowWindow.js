import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';
import { useAfterPaint } from '../useAfterPaint';

/** Rows drawn above those in view, so that scrolling, Tab and the arrows always find the next one there. */
const SPARE_ROWS = 4;
/** Building rows takes several times as long as filling them, so a new table paints these before it builds the rest. */
const FIRST_ROWS = 8;

/**
 * Which of `count` rows to draw, and the props of the view that scrolls them. `draw(index)` brings that row among them.
 * A list that recycles its rows would leave them out of order for Tab and for a screen reader.
 */
export const useRowWindow = (count, sort, resetKey) => {
  const ref = useRef(null);
  const [scrolledPast, setScrolledPast] = useState(0);
  // The window is taller than the table, which leaves some to spare below.
  const inView = Math.ceil(useWindowDimensions().height / sizes.row);
  const isEmpty = count === 0;
  const most = useAfterPaint(isEmpty ? FIRST_ROWS : Infinity, FIRST_ROWS, { isPressing: true });
  const offset = useRef(0);
  useEffect(() => {
    // Scrolling makes a browser lay the page out at once, even when there is no way to go.
    if (offset.current) ref.current?.scrollTo({ y: 0, animated: false });
    setScrolledPast(0);
  }, [sort?.key, sort?.descending, resetKey, isEmpty]);

  const top = Math.max(0, Math.min(scrolledPast, count - inView));
  const onScroll = ({ nativeEvent }) => {
    offset.current = nativeEvent.contentOffset.y;
    setScrolledPast(Math.floor(offset.current / sizes.row));
  };
  return {
    first: Math.max(0, top - SPARE_ROWS),
    last: top + Math.min(inView, most),
    draw: (index) => setScrolledPast((past) => Math.min(Math.max(past, index + 1 - inView), index + SPARE_ROWS)),
    scrolling: { ref, onScroll, scrollEventThrottle: 16 },
  };
};
