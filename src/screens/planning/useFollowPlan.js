import { byPlannedOrder, LIMITS } from '@field-service/rules';
import { useEffect } from 'react';
import { useLocal, useMe, useReady } from '../../hooks/useLocal';
import { useMyDay, useToday } from '../../hooks/useMyDay';
import { setStopIds, startAt, useBasket } from '../../stores/basket.store';

const sitesOf = (tasks) => [...new Set(tasks.map(({ locationId }) => locationId))];

/**
 * Refills the route whenever the day's plan changes or urgent work joins it: the day's sites in order, then any stops
 * added by hand that are not among `doneIds`. Until then, the route is the person's own to change. Returns how many
 * of the day's sites did not fit.
 */
export const useFollowPlan = (doneIds) => {
  const [ready, userId, today, wanted] = [useReady(), useMe()?.userId, useToday(), useMyDay()];
  const followed = useBasket((basket) => basket.followed);
  // Finished tasks stay in the key, so that finishing one is no change of plan.
  const planKey = useLocal(['my plan', userId, today], ['tasks'], (records) => {
    const plan = records
      .where('tasks', 'assigneeId', userId)
      .filter((task) => task.plannedOn === today && !task.deleted);
    return plan.length ? [today, ...sitesOf(plan.sort(byPlannedOrder))].join() : '';
  });

  useEffect(() => {
    const tasks = planKey ? wanted : [];
    const urgentIds = tasks.filter(({ urgent }) => urgent).map(({ id }) => id);
    const isSame = planKey === followed.planKey && urgentIds.every((id) => followed.urgentIds.includes(id));
    if (!ready || !userId || isSame) return;
    const siteIds = sitesOf(tasks).filter((id) => !doneIds.has(id));
    const own = useBasket.getState().stopIds.filter((id) => !followed.siteIds.includes(id) && !doneIds.has(id));
    if (!own.length) startAt(null);
    setStopIds([...new Set([...siteIds, ...own])].slice(0, LIMITS.maxStops));
    useBasket.setState({ followed: { planKey, urgentIds, siteIds } });
  }, [ready, userId, planKey, wanted, followed, doneIds]);

  return Math.max(0, followed.siteIds.length - LIMITS.maxStops);
};
