import { useMemo, useState } from 'react';

/** The rows ticked in a list, kept across searches and filters. `chosenIds` is null unless rows are being selected. */
export const useSelection = () => {
  const [chosenIds, setChosenIds] = useState(null);
  const [actions] = useState(() => {
    const change = (edit) =>
      setChosenIds((before) => {
        const ids = new Set(before);
        edit(ids);
        return ids;
      });
    return {
      start: () => setChosenIds(new Set()),
      stop: () => setChosenIds(null),
      choose: (rows) => setChosenIds(new Set(rows.map(({ id }) => id))),
      add: (rows) => change((ids) => rows.forEach(({ id }) => ids.add(id))),
      drop: (rows) => change((ids) => rows.forEach(({ id }) => ids.delete(id))),
      toggle: (id) => change((ids) => ids.delete(id) || ids.add(id)),
    };
  });
  return useMemo(() => ({ chosenIds, ...actions }), [chosenIds, actions]);
};
