import { useState } from 'react';
import { toggled } from '../../../utils/lists';

/** Which held rows are ticked. They are kept as exceptions to "all" or "none", so that the `params` stay short. */
export const useHeldTicks = () => {
  const [{ isAll, exceptions }, setTicks] = useState({ isAll: false, exceptions: [] });
  return {
    has: (row) => exceptions.includes(row) !== isAll,
    isChanged: isAll || exceptions.length > 0,
    toggle: (row) => setTicks({ isAll, exceptions: toggled(exceptions, row) }),
    setAll: (ticked) => setTicks({ isAll: ticked, exceptions: [] }),
    params: isAll ? { accept: 'all', decline: exceptions.join() } : { accept: exceptions.join() },
  };
};
