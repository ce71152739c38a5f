import { distanceM } from '@field-service/rules';
import L from 'leaflet';
import { formatDistance } from '../../../utils/format';
import { readBasemap } from './basemap';
import { caption, townIcon } from './icons';
import { boxAt, isFree, sizeOf } from './labels';

const TILE_PX = 512;
const DEEPEST_TILES = 10;
const BEARING_ZOOM = 12;
const BREATHING_PX = 44;
const SIDESTEPS = [16, -16, 33, -33].map((down) => [0, down]);
const WINDS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

/** The largest towns of each square in view, largest first. The squares grow as the map zooms out. */
const townsInView = async (map) => {
  const zoom = Math.max(0, Math.min(DEEPEST_TILES, Math.round(map.getZoom()) - 1));
  const across = 2 ** zoom;
  const tileOf = (corner) =>
    map
      .project(corner, zoom + 1)
      .divideBy(TILE_PX)
      .floor();
  const [from, to] = [map.getBounds().getNorthWest(), map.getBounds().getSouthEast()].map(tileOf);
  const tiles = [];
  for (let x = from.x; x <= to.x; x += 1) {
    const laps = Math.floor(x / across);
    const shifted = (towns) => (towns ?? []).map((town) => ({ ...town, lng: town.lng + 360 * laps }));
    for (let y = Math.max(0, from.y); y <= Math.min(across - 1, to.y); y += 1) {
      tiles.push(readBasemap(`towns/${zoom}/${x - across * laps}/${y}`).then(shifted));
    }
  }
  return (await Promise.all(tiles)).flat().sort((a, b) => b.population - a.population);
};

/** "1.2 km south of St Austell", for the middle of the map. */
const bearingOf = (map, towns) => {
  const centre = map.getCenter();
  const town = towns.reduce((best, one) => (distanceM(centre, one) < distanceM(centre, best) ? one : best));
  const { x, y } = map.project(centre).subtract(map.project(town));
  const wind = WINDS.at(Math.round(Math.atan2(x, -y) / (Math.PI / 4)));
  return `${formatDistance(distanceM(centre, town))} ${wind} of ${town.name}`;
};

/**
 * Names the towns that fit, largest first. Too close for any to be in view, and with no streets, it says in a `corner`
 * where the nearest one is. `takenBoxes()` gives the parts of the screen to keep clear. Returns how to `layOut` the
 * names again, and to `remove` them.
 */
export const addTowns = (map, { takenBoxes, corner, hasStreetsAt }) => {
  const names = L.layerGroup().addTo(map);
  const bearing = Object.assign(L.control({ position: corner }), { onAdd: () => caption('') }).addTo(map);
  let towns = [];
  let turn = 0;

  const layOut = () => {
    const markers = takenBoxes();
    const taken = [];
    names.clearLayers();
    for (const town of towns) {
      const size = sizeOf(town.name);
      const room = { width: size.width + BREATHING_PX, height: size.height + BREATHING_PX };
      if (!isFree(map, taken, boxAt(map, town, size))) continue;
      const isUnderMarker = markers.some((box) => box.overlaps(boxAt(map, town, size)));
      // A name steps aside for a marker, which often stands right on the town.
      const shift = (isUnderMarker ? SIDESTEPS : [[0, 0]]).find((one) => {
        const box = boxAt(map, town, size, one);
        return isFree(map, markers, box) && isFree(map, taken, box);
      });
      // A city keeps its place even unnamed, or one of its suburbs would be named instead.
      taken.push(boxAt(map, town, room));
      if (!shift) continue;
      taken.push(boxAt(map, town, room, shift));
      const options = { icon: townIcon(town, shift), pane: 'towns', interactive: false, keyboard: false };
      names.addLayer(L.marker(town, options));
    }
    const isLost =
      !hasStreetsAt(map.getCenter()) && towns.length > 0 && !names.getLayers().length && map.getZoom() >= BEARING_ZOOM;
    Object.assign(bearing.getContainer(), { hidden: !isLost, textContent: isLost ? bearingOf(map, towns) : '' });
  };

  const load = async () => {
    const mine = (turn += 1);
    const found = await townsInView(map);
    if (mine !== turn) return;
    towns = found;
    layOut();
  };

  const remove = () => {
    turn += 1;
    map.off('moveend', load);
    names.remove();
    bearing.remove();
  };

  map.on('moveend', load);
  load();
  return { layOut, remove };
};
