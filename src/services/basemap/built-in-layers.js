const LAYERS = [
  { id: 'map', name: 'Map', isWorldwide: true },
  { id: 'satellite', name: 'Satellite', isWorldwide: true, isSatellite: true },
];

/** The layers that need no tile address. Phones have Apple's or Google's, which have streets everywhere. */
export const FIRST_LAYERS = LAYERS;

export const readBuiltInLayers = async () => LAYERS;
