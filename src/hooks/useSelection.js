import { useMemo, useState } from 'react';

const NOTHING = { chosenIds: null, lastAdded: null };

const idsOf = (rows) => rows.map(({ id }) => id);

/**
 * The rows ticked in a list, kept across searches and filters. `chosenIds` is null unless rows are being selected.
 * `lastAdded` holds the rows given to the last change, if that added them.
 */
export const useSelection = () => {
  const [chosen, setChosen] = useState(NOTHING);
  const [actions] = useState(() => {
    const change = (edit) =>
      setChosen(({ chosenIds }) => {
        const ids = new Set(chosenIds);
        edit(ids);
        return { ...NOTHING, chosenIds: ids };
      });
    return {
      start: () => setChosen({ ...NOTHING, chosenIds: new Set() }),
      stop: () => setChosen(NOTHING),
      choose: (rows) => setChosen({ ...NOTHING, chosenIds: new Set(idsOf(rows)) }),
      add: (rows) =>
        setChosen(({ chosenIds }) => ({
          chosenIds: new Set([...(chosenIds ?? [])].concat(idsOf(rows))),
          lastAdded: rows,
        })),
      drop: (rows) => change((ids) => rows.forEach(({ id }) => ids.delete(id))),
      toggle: (id) => change((ids) => ids.delete(id) || ids.add(id)),
    };
  });
  return useMemo(() => ({ ...chosen, ...actions }), [chosen, actions]);
};
