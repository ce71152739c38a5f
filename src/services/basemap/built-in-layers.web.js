import { readMapSettings, readStreetTile } from './street-tiles';

const OUTLINE = { id: 'map', name: 'Outline' };

/** What the map shows until the server's settings have been read. */
export const FIRST_LAYERS = [OUTLINE];

/** The layers that the server offers: its map file's streets or else the bundled outline, and the operator's tiles. */
export const readBuiltInLayers = async () => {
  const { streets, tileUrl, tileCredit } = await readMapSettings();
  const readTile = (square) => readStreetTile(streets.edition, square);
  return [
    streets ? { id: 'map', name: 'Streets', credit: streets.credit, streets: { ...streets, readTile } } : OUTLINE,
    ...(tileUrl ? [{ id: 'server', name: 'Standard', url: tileUrl, credit: tileCredit }] : []),
  ];
};
