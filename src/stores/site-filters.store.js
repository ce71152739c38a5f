import { create } from 'zustand';
import { NO_FILTERS } from '../utils/site-search';

/** What the map and the list share. `memberId` says whose choices these are, once they have been restored. */
export const useSiteFilters = create(() => ({
  memberId: null,
  filters: NO_FILTERS,
  byRegion: false,
  nearestFirst: false,
  listShown: false,
  view: null,
}));

export const changeFilters = (patch) =>
  useSiteFilters.setState(({ filters }) => ({ filters: { ...filters, ...patch } }));
