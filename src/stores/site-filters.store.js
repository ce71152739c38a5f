import { create } from 'zustand';
import { clearOfControls } from '../utils/map-bounds';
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
  mapSize: null,
}));

export const changeFilters = (patch) =>
  useSiteFilters.setState(({ filters }) => ({ filters: { ...filters, ...patch } }));

export const moveMap = (bounds) =>
  useSiteFilters.setState(({ filters, mapSize }) => {
    const view = mapSize ? clearOfControls(bounds, mapSize) : bounds;
    return { view, target: { bounds, view, filters } };
  });

export const resizeMap = ({ width, height }) => {
  if (!width || !height) return;
  const { mapSize, target } = useSiteFilters.getState();
  useSiteFilters.setState({ mapSize: { width, height } });
  // Until now there was no size by which to keep the target clear of the buttons.
  if (target && !mapSize) moveMap(target.bounds);
};
