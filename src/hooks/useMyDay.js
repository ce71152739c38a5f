import { dayOf, dayStart } from '@field-service/rules';
import { useMemo } from 'react';
import { tasksOfDay } from '../utils/planning/today';
import { useLocal, useMe, useNow, useZone } from './useLocal';

export const useToday = () => {
  const [now, zone] = [useNow(), useZone()];
  return useMemo(() => dayOf(now, zone), [now, zone]);
};

/** What the signed-in person has to do today, in order. */
export const useMyDay = () => {
  const [userId, today, zone] = [useMe()?.userId, useToday(), useZone()];
  return useLocal(['my day', userId, today, zone], ['tasks'], (records) =>
    userId ? tasksOfDay(records.where('tasks', 'assigneeId', userId), today, dayStart(today, zone, 1)) : [],
  );
};
