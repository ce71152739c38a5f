import { useState } from 'react';

/** Which held rows are ticked. They are kept as exceptions to "all" or "none", so that the `params` stay short. */
export const useHeldTicks = () => {
  const [{ isAll, exceptions }, setTicks] = useState({ isAll: false, exceptions: [] });
  const toggled = (row) => (exceptions.includes(row) ? exceptions.filter((one) => one !== row) : [...exceptions, row]);
  return {
    has: (row) => exceptions.includes(row) !== isAll,
    isChanged: isAll || exceptions.length > 0,
    toggle: (row) => setTicks({ isAll, exceptions: toggled(row) }),
    setAll: (ticked) => setTicks({ isAll: ticked, exceptions: [] }),
    params: isAll ? { accept: 'all', decline: exceptions.join() } : { accept: exceptions.join() },
  };
};
