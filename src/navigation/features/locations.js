import DeletedSites from '../../screens/locations/DeletedSitesScreen';
import LocationDetail from '../../screens/locations/LocationDetailScreen';
import LocationForm from '../../screens/locations/LocationFormScreen';
import Regions from '../../screens/locations/RegionsScreen';

export default { tabs: {}, screens: { LocationDetail, LocationForm, Regions, DeletedSites } };
