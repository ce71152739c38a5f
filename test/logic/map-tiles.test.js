import { tileAt } from '@field-service/rules';
import { leastUsedBeyond, MOST_TILES_AHEAD, tilesRoundSites } from '../../src/utils/map/tile-choice';
import { grid } from '../support/sites';

const FILE = { bounds: { west: -1, east: 20, south: 49, north: 70 }, maxZoom: 15 };

test('tiles are fetched ahead for sites in the map file, the first sites first, up to a limit', () => {
  const sites = grid(1000, 30, 0.5);
  const tiles = tilesRoundSites(sites, FILE);
  expect(tiles).toHaveLength(MOST_TILES_AHEAD);
  for (const zoom of [8, 12, 15]) expect(tiles).toContainEqual(tileAt(sites[0], zoom));
  expect(tilesRoundSites([{ lat: 0, lng: 0 }], FILE)).toEqual([]);
});

test('a full store drops the tiles that were used longest ago', () => {
  const entries = Object.entries({
    a: { bytes: 4, usedAt: 3 },
    b: { bytes: 4, usedAt: 1 },
    c: { bytes: 4, usedAt: 2 },
  });
  expect(leastUsedBeyond(entries, 12)).toEqual([]);
  expect(leastUsedBeyond(entries, 7)).toEqual(['c', 'b']);
});
