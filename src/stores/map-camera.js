import { create } from 'zustand';
import { clearOfControls } from '../utils/map/map-bounds';

/** `view` is what a map shows, and `target` is where it was last sent, with the store's `filters` at that time. */
export const NO_VIEW = { view: null, target: null, mapSize: null };

/** Moves a map whose view is kept in the given store, or else in one of its own. */
export const createCamera = (store = create(() => NO_VIEW)) => {
  const move = (bounds) =>
    store.setState(({ filters, mapSize }) => {
      const view = mapSize ? clearOfControls(bounds, mapSize) : bounds;
      return { view, target: { bounds, view, filters } };
    });

  const resize = ({ width, height, coveredTop }) => {
    if (!width || !height) return;
    const { mapSize, target } = store.getState();
    store.setState({ mapSize: { width, height, coveredTop } });
    // Until now there was no size by which to keep the target clear of the buttons.
    if (target && !mapSize) move(target.bounds);
  };

  return { useStore: store, move, resize, keepView: (view) => store.setState({ view }) };
};
