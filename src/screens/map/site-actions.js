import { counted, dayOf, LIMITS, nowInstant } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';
import { findMe } from '../../services/position/position';
import { tell, warn } from '../../services/platform/toast';
import { addStops, useBasket } from '../../stores/basket.store';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { changeFilters, moveMap, useSiteFilters } from '../../stores/site-filters.store';
import { fitGroup } from '../../utils/map/map-markers';
import { statesBySite } from '../../utils/programmes/compliance';
import { siteIndexOf } from '../../utils/sites/site-index';
import { NO_FILTERS, predicateOf } from '../../utils/sites/site-search';

export const openTab = (navigation, screen) => navigation.navigate('Tabs', { screen }, { pop: true });

export const addToRoute = async (site) => {
  if (!addStops([site.id])) return warn(`A route holds ${LIMITS.maxStops} stops. Remove one to add another.`);
  tell(`${site.name} is on the route (${counted(useBasket.getState().stopIds.length, 'stop')}).`);
  // Not every device can vibrate.
  return Haptics.selectionAsync()?.catch(() => {});
};

export const addAllToRoute = (sites) => {
  const before = useBasket.getState().stopIds;
  const added = sites.map(({ id }) => id).filter((id) => !before.includes(id));
  if (!added.length) return tell('These sites are on the route already.');
  if (!addStops(added)) {
    const room = LIMITS.maxStops - before.length;
    const advice = room ? `Select at most ${counted(room, 'site')} to add.` : 'Remove one to add another.';
    return warn(`A route holds ${LIMITS.maxStops} stops. ${advice}`);
  }
  const undo = () => useBasket.setState(({ stopIds }) => ({ stopIds: stopIds.filter((id) => !added.includes(id)) }));
  return tell(`${counted(added.length, 'site')} added to the route`, { action: { label: 'Undo', onPress: undo } });
};

export const openInGoogleMaps = ({ lat, lng, zoom }) =>
  Linking.openURL(
    `https://www.google.com/maps/@?api=1&map_action=map&center=${lat.toFixed(6)}%2C${lng.toFixed(6)}&zoom=${Math.round(zoom)}`,
  ).catch(() => warn('Google Maps could not be opened.'));

/** Sends the map to a site, and drops whatever would hide its pin. */
export const revealSite = (id) => {
  const [{ records }, { filters }] = [useRecords.getState(), useSiteFilters.getState()];
  const site = siteIndexOf(records).read(nowInstant()).siteAt(id);
  if (!site) return;
  const today = dayOf(nowInstant(), useSession.getState().workspace.timeZone);
  const states = statesBySite(records, today, filters.programmeId);
  if (predicateOf(filters, states)?.(site) === false) changeFilters(NO_FILTERS);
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
