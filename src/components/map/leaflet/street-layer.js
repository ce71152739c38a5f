import { leafletLayer } from 'protomaps-leaflet';
import { fonts } from '../../../theme';
import { WIDEST_STREET_ZOOM } from '../../../utils/map/tile-choice';
import { labelRules, paintRules } from './street-style';

/** Draws the server's map file. Where it has no tile, the bundled map shows through. */
export const streetLayer = ({ bounds: { west, east, south, north }, maxZoom, readTile }, options) => {
  let hasGaps = false;
  const getZxy = async (zoom, x, y) => {
    try {
      return { data: await readTile({ zoom, x, y }) };
    } catch (error) {
      hasGaps = true;
      throw error;
    }
  };
  const layer = leafletLayer({
    ...options,
    // The library reads an archive through this one method.
    url: { getZxy },
    bounds: [
      [south, west],
      [north, east],
    ],
    minZoom: WIDEST_STREET_ZOOM + 1,
    maxDataZoom: maxZoom,
    paintRules,
    labelRules,
    tasks: [document.fonts.load(`12px ${fonts.regular}`)],
  });

  const fillGaps = () => {
    if (!hasGaps) return;
    hasGaps = false;
    layer.rerenderTiles();
  };
  return { layer, fillGaps };
};
