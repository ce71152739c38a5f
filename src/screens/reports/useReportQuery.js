import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useMe } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';

const REFRESH_MS = 3000;

/** Asks the server, and again on return to the tab, on reconnecting, and every few seconds while work is changing. */
const useReportQuery = (key, ask, options) => {
  const me = useMe();
  const news = useRecords(({ versions, reachable }) => [versions.visits, versions.tasks, reachable].join());
  const askedAfter = useRef(news);
  return useQuery({
    queryKey: ['reports', me?.id, me?.role, ...key],
    queryFn: () => {
      askedAfter.current = news;
      return ask();
    },
    enabled: useIsFocused(),
    refetchInterval: () => askedAfter.current !== news && REFRESH_MS,
    ...options,
  });
};

export default useReportQuery;
