import { useLayoutEffect, useRef, useState } from 'react';

const STEPS = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

const between = (least, value, most) => Math.max(least, Math.min(value, most));

/**
 * Makes a grid one stop for Tab, with the arrows moving inside it. Its rows count from 0, and the row of headings, if it
 * `hasHeads`, is -1 and starts at column 1. The grid takes `onKeyDown` and must draw the row of the `stop`. Each of its
 * buttons takes `propsAt(row, column, isStop)`.
 */
export const useGridKeys = ({ rowCount, columnCount, hasHeads }) => {
  const [wanted, setWanted] = useState({ row: 0, column: 0 });
  const row = between(hasHeads ? -1 : 0, wanted.row, rowCount - 1);
  const column = between(row < 0 ? 1 : 0, wanted.column, columnCount - 1);

  const stopRef = useRef(null);
  useLayoutEffect(() => {
    if (wanted.isByKey) stopRef.current?.focus();
  }, [wanted]);

  const onKeyDown = (event) => {
    const step = STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    setWanted({ row: row + step[0], column: column + step[1], isByKey: true });
  };
  // A place keeps its props, so that only the two buttons that a move concerns are redrawn.
  const [propsAt] = useState(() => {
    const known = new Map();
    const asStop = { ref: stopRef, tabIndex: 0 };
    return (atRow, atColumn, isStop) => {
      const key = `${atRow} ${atColumn}`;
      if (!known.has(key)) known.set(key, { tabIndex: -1, onFocus: () => setWanted({ row: atRow, column: atColumn }) });
      return isStop ? asStop : known.get(key);
    };
  });
  return { stop: { row, column }, propsAt, onKeyDown };
};
