import { clearOfControls } from '../utils/map/map-bounds';
import { NO_FILTERS } from '../utils/sites/site-search';
import { createPersonalStore } from './personal';

const SAVING = {
  name: 'map-choices',
  partialize: ({ target, mapSize, ...choices }) => ({ ...choices, filters: { ...choices.filters, search: '' } }),
  merge: (saved, initial) => ({ ...initial, ...saved, filters: { ...NO_FILTERS, ...saved?.filters } }),
};

/**
 * What the map and the list share. `view` is what the map shows, and `target` is where it was last sent, with the
 * filters that it was sent under.
 */
export const useSiteFilters = createPersonalStore(
  {
    filters: NO_FILTERS,
    byRegion: false,
    nearestFirst: false,
    listShown: false,
    view: null,
    target: null,
    mapSize: null,
  },
  SAVING,
);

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
