import { useLayoutEffect, useRef, useState } from 'react';

/** What a table's rows can do, by their index. It keeps its identity, so that only a row that changed is redrawn. */
export const useRowActions = ({ drawnRows, ...table }) => {
  const latest = useRef(table);
  const lastTickedId = useRef(null);
  useLayoutEffect(() => {
    latest.current = table;
  });

  const [actions] = useState({
    open: (index) => latest.current.onOpen?.(latest.current.rows[index]),
    moveFocus: (from, step) => {
      drawnRows.current.get(from + step)?.focus();
      // The next key may come before the scroll that this causes is reported.
      latest.current.draw(from + 2 * step);
    },
    register: (index, view) => {
      drawnRows.current.set(index, view);
      return () => drawnRows.current.delete(index);
    },
    tick: (index, isRange) => {
      const { rows, selection, canSelect } = latest.current;
      const anchor = isRange ? rows.findIndex(({ id }) => id === lastTickedId.current) : -1;
      const from = anchor < 0 ? index : anchor;
      const range = rows.slice(Math.min(from, index), Math.max(from, index) + 1).filter(canSelect);
      lastTickedId.current = rows[index].id;
      if (selection.chosenIds?.has(rows[index].id)) selection.drop(range);
      else selection.add(range);
    },
  });
  return actions;
};
