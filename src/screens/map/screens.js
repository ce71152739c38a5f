import MapLayersScreen from './MapLayersScreen';

export default {
  MapLayers: { component: MapLayersScreen, path: 'map-layers', tab: 'Settings', needs: 'workspace.manage' },
};
