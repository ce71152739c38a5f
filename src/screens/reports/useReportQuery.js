import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useMe } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';

const SETTLE_MS = 2000;

/** Asks the server, and again on return to the tab, on reconnecting, and soon after visits or tasks change. */
const useReportQuery = (key, queryFn, options) => {
  const me = useMe();
  const enabled = useIsFocused();
  const news = useRecords(({ versions, reachable }) => [versions.visits, versions.tasks, reachable].join());
  const query = useQuery({ queryKey: ['reports', me?.id, me?.role, ...key], queryFn, enabled, ...options });
  const { refetch } = query;
  const seen = useRef(news);
  useEffect(() => {
    const isNew = seen.current !== news;
    seen.current = news;
    if (!isNew || !enabled) return undefined;
    const timer = setTimeout(refetch, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [news, enabled, refetch]);
  return query;
};

export default useReportQuery;
