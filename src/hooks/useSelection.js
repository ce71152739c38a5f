import { useMemo, useState } from 'react';

/** The rows ticked in a list, kept across searches and filters. `chosenIds` is null unless rows are being selected. */
export const useSelection = () => {
  const [chosenIds, setChosenIds] = useState(null);
  const [actions] = useState({
    start: () => setChosenIds(new Set()),
    stop: () => setChosenIds(null),
    choose: (rows) => setChosenIds(new Set(rows.map(({ id }) => id))),
    toggle: (id) =>
      setChosenIds((before) => {
        const ids = new Set(before);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      }),
  });
  return useMemo(() => ({ chosenIds, ...actions }), [chosenIds, actions]);
};
