import { useEffect, useState } from 'react';
import { useRecords } from '../../stores/records.store';

const DELAY_MS = 500;

/** `countIn(records)` a moment behind, so that a badge takes nothing from start-up or from a first sync. */
export const useLateCount = (countIn) => {
  const [count, setCount] = useState(0);
  useEffect(() => {
    let timer = null;
    const recount = () => {
      timer = null;
      const { ready, records } = useRecords.getState();
      setCount(ready ? countIn(records) : 0);
    };
    const soon = () => (timer ??= setTimeout(recount, DELAY_MS));
    const unsubscribe = useRecords.subscribe(soon);
    soon();
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [countIn]);
  return count;
};
