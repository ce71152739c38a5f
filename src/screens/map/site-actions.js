import { counted, LIMITS, nowInstant } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { findMe } from '../../services/position/position';
import { tell, warn } from '../../services/platform/toast';
import { addStops, useBasket } from '../../stores/basket.store';
import { useRecords } from '../../stores/records.store';
import { changeFilters, moveMap, useSiteFilters } from '../../stores/site-filters.store';
import { fitGroup } from '../../utils/map/map-markers';
import { siteIndexOf } from '../../utils/sites/site-index';
import { NO_FILTERS, predicateOf } from '../../utils/sites/site-search';

export const openTab = (navigation, screen) => navigation.navigate('Tabs', { screen }, { pop: true });

export const addToRoute = async (site) => {
  if (!addStops([site.id])) return warn(`A route holds ${LIMITS.maxStops} stops. Remove one to add another.`);
  tell(`${site.name} is on the route (${counted(useBasket.getState().stopIds.length, 'stop')}).`);
  // Not every device can vibrate.
  return Haptics.selectionAsync()?.catch(() => {});
};

/** Sends the map to a site, and drops whatever would hide its pin. */
export const revealSite = (id) => {
  const site = siteIndexOf(useRecords.getState().records).read(nowInstant()).siteAt(id);
  if (!site) return;
  if (predicateOf(useSiteFilters.getState().filters)?.(site) === false) changeFilters(NO_FILTERS);
  useSiteFilters.setState({ byRegion: false });
  moveMap(fitGroup(site));
};

export const showOnMap = (navigation, id) => {
  revealSite(id);
  useSiteFilters.setState({ listShown: false });
  openTab(navigation, 'Map');
};

/** `locate()` hands the device's position to `onFound`, or says why there is none. */
export const useLocate = (onFound) => {
  const { mutate, isPending } = useMutation({
    mutationFn: () => findMe(),
    onSuccess: (point) =>
      point ? onFound?.(point) : warn("Couldn't find your position. Check that location is allowed for this app."),
  });
  return { locating: isPending, locate: () => mutate() };
};
