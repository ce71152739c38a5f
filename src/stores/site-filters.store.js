import { create } from 'zustand';
import { NO_FILTERS } from '../utils/site-search';

/**
 * What the map and the list share. `memberId` says whose choices these are, once they have been restored.
 * `view` is what the map shows, and `target` is where it was last sent, with the filters that it was sent under.
 */
export const useSiteFilters = create(() => ({
  memberId: null,
  filters: NO_FILTERS,
  byRegion: false,
  nearestFirst: false,
  listShown: false,
  view: null,
  target: null,
}));

export const changeFilters = (patch) =>
  useSiteFilters.setState(({ filters }) => ({ filters: { ...filters, ...patch } }));

export const moveMap = (bounds) =>
  useSiteFilters.setState(({ filters }) => ({ view: bounds, target: { bounds, filters } }));
