import { useRef, useState } from 'react';
import { useLatest } from '../useLatest';

/** What a table's rows can do, by their index. It keeps its identity, so that only a row that changed is redrawn. */
export const useRowActions = ({ drawnRows, ...table }) => {
  const latest = useLatest(table);
  const lastTickedId = useRef(null);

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
