import { NO_FILTERS } from '../utils/sites/site-search';
import { createCamera, NO_VIEW } from './map-camera';
import { createPersonalStore } from './personal';

const SAVING = {
  name: 'map-choices',
  partialize: ({ target, mapSize, ...choices }) => ({ ...choices, filters: { ...choices.filters, search: '' } }),
  merge: (saved, initial) => ({ ...initial, ...saved, filters: { ...NO_FILTERS, ...saved?.filters } }),
};

/** What the Map tab's map and list share. */
export const useSiteFilters = createPersonalStore(
  {
    filters: NO_FILTERS,
    byRegion: false,
    colourBy: 'status',
    nearestFirst: false,
    listShown: false,
    ...NO_VIEW,
  },
  SAVING,
);

export const changeFilters = (patch) =>
  useSiteFilters.setState(({ filters }) => ({ filters: { ...filters, ...patch } }));

export const mapTabCamera = createCamera(useSiteFilters);

export const moveMap = mapTabCamera.move;
