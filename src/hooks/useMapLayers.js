import { useQuery } from '@tanstack/react-query';
import { FIRST_LAYERS, readBuiltInLayers } from '../services/basemap/built-in-layers';
import { createPersonalStore } from '../stores/personal';
import { useChoices } from './useLocal';

const useChoice = createPersonalStore({ layerId: null }, { name: 'map-layer' });

const choose = (layerId) => useChoice.setState({ layerId });

export const hasDetail = (layer) => Boolean(layer.isWorldwide || layer.streets || layer.url);

/**
 * The `layers` that can lie under the sites, and the `layer` that this person sees on every map. Until they `choose`,
 * it is the first that shows more than outlines. `isKnown` says that the server's own layers have been read.
 */
export const useMapLayers = () => {
  const { data } = useQuery({
    queryKey: ['map-layers'],
    queryFn: readBuiltInLayers,
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
  const layers = [...(data ?? FIRST_LAYERS), ...useChoices('mapLayers')];
  const layerId = useChoice((state) => state.layerId);
  const layer = layers.find(({ id }) => id === layerId) ?? layers.find(hasDetail) ?? layers[0];
  return { layers, layer, choose, isKnown: Boolean(data) };
};
