import { useMemo } from 'react';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useIsDesk } from '../../hooks/useDesk';
import { useRecord } from '../../hooks/useLocal';
import { useOpenId } from '../../hooks/useOpenId';
import { boundsAround } from '../../utils/map/map-bounds';
import { sitesWithin } from '../../utils/map/map-markers';

const isOnMap = (site, group, routes) =>
  [...sitesWithin(group, boundsAround(site, 1)), ...routes.flatMap(({ stops }) => stops)].some(
    ({ id }) => id === site.id,
  );

/** Where the site is that a panel shows, or that its task is at. Null unless this map `isShown` beside it and has it. */
export const usePanelPin = ({ group, routes, isShown }) => {
  const isDesk = useIsDesk();
  const task = useRecord('tasks', useOpenId('TaskDetail'));
  const site = useRecord('locations', useOpenId('LocationDetail') ?? task?.locationId);
  const { id, lat, lng } = isDesk && isShown && site && isOnMap(site, group, routes) ? site : {};
  return useAfterPaint(useMemo(() => (id ? { lat, lng } : null), [id, lat, lng]));
};
