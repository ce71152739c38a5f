import MapLayersScreen from './MapLayersScreen';

export default {
  MapLayers: { component: MapLayersScreen, path: 'map-layers', needs: 'workspace.manage' },
};
