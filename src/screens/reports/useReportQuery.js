import { isOverdue } from '@field-service/rules';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useIsShown } from '../../hooks/useIsShown';
import { useLocal, useMe, useNow } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';

const REFRESH_MS = 3000;

// A task falls overdue with no change to any record.
const useOverdueCount = (isShown) => {
  const now = useNow();
  return useLocal(
    ['overdue-count', isShown && now],
    ['tasks'],
    (records) => isShown && records.all('tasks').filter((task) => isOverdue(task, now)).length,
  );
};

/** Asks the server, and again on return to the tab, on reconnecting, and every few seconds while work is changing. */
const useReportQuery = (key, ask, options) => {
  const me = useMe();
  const isShown = useIsShown();
  const overdue = useOverdueCount(isShown);
  const news = useRecords(({ versions, reachable }) =>
    [versions.visits, versions.tasks, versions.defects, reachable, overdue].join(),
  );
  const askedAfter = useRef(news);
  return useQuery({
    queryKey: ['reports', me?.id, me?.role, me?.regionIds, ...key],
    queryFn: () => {
      askedAfter.current = news;
      return ask();
    },
    enabled: isShown,
    refetchInterval: () => askedAfter.current !== news && REFRESH_MS,
    ...options,
  });
};

export default useReportQuery;
