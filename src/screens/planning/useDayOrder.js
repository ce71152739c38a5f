import { useMemo } from 'react';
import { useToday } from '../../hooks/useMyDay';
import { withPlanFirst } from '../../utils/planning/today';

/** A `useTaskList` that, if it `isMine`, opens on today's plan. */
export const useDayOrder = (list, isMine) => {
  const today = useToday();
  const groups = useMemo(
    () => (isMine ? withPlanFirst(list.groups, today) : list.groups),
    [list.groups, isMine, today],
  );
  return { ...list, groups };
};
