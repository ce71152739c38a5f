import { useSiteFilters } from '../stores/site-filters.store';
import { NO_FILTERS } from '../utils/site-search';
import { storage } from './storage';

const KEY = 'map-choices';

const readSaved = async () => JSON.parse((await storage.read([KEY]))[0] ?? 'null');

// Losing the last view costs one tap, so a storage failure here is not worth a message.
const ignore = () => null;

const textOf = ({ memberId, filters, byRegion, nearestFirst, listShown, view }) =>
  JSON.stringify({ memberId, filters: { ...filters, search: '' }, byRegion, nearestFirst, listShown, view });

const save = (state, before) => {
  if (textOf(state) !== textOf(before)) storage.write([[KEY, textOf(state)]]).catch(ignore);
};

export const forgetMapChoices = () => storage.remove([KEY]).catch(ignore);

/** Restores this member's filters and last view, and keeps saving them until the returned function is called. */
export const rememberMapChoices = (memberId) => {
  let stopped = false;
  let unsubscribe;
  readSaved()
    .catch(ignore)
    .then((saved) => {
      if (stopped) return;
      const own = saved?.memberId === memberId ? saved : {};
      const filters = { ...NO_FILTERS, ...own.filters };
      useSiteFilters.setState({ ...useSiteFilters.getInitialState(), ...own, filters, memberId }, true);
      unsubscribe = useSiteFilters.subscribe(save);
    });
  return () => {
    stopped = true;
    unsubscribe?.();
    useSiteFilters.setState(useSiteFilters.getInitialState(), true);
  };
};
