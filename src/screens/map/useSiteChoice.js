import { useMemo, useState } from 'react';

/** Sites ticked in the list, kept across searches and filters. `chosenIds` is null unless sites are being selected. */
export const useSiteChoice = () => {
  const [chosenIds, setChosenIds] = useState(null);
  const [actions] = useState({
    start: () => setChosenIds(new Set()),
    stop: () => setChosenIds(null),
    toggle: (id) =>
      setChosenIds((before) => {
        const ids = new Set(before);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      }),
  });
  return useMemo(() => ({ chosenIds, ...actions }), [chosenIds, actions]);
};
