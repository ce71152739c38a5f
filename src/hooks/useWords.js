import { useMemo } from 'react';
import { useRecords } from '../stores/records.store';
import { wordsFor } from '../utils/field-words';
import { useZone } from './useLocal';

/** `wordsFor` the local copy and the workspace's time zone. */
export const useWords = () => {
  const records = useRecords((state) => state.records);
  const zone = useZone();
  return useMemo(() => wordsFor(records, zone), [records, zone]);
};
