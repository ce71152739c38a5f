import MapScreen from '../../screens/map/MapScreen';

export default { tabs: { Map: { component: MapScreen, icon: 'map' } }, screens: {} };
