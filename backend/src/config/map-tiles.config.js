import { EXAMPLE_TILE_URL, isTileUrl } from '@field-service/rules';

/** The operator's own tile server, if any. */
export const readMapTiles = ({ MAP_TILE_URL: url, MAP_TILE_CREDIT: credit }) => {
  if (!url) return null;
  if (!isTileUrl(url)) throw new Error(`MAP_TILE_URL must look like ${EXAMPLE_TILE_URL}.`);
  return { url, credit };
};
