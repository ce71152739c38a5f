import DeletedSitesScreen from './DeletedSitesScreen';
import ImportScreen from './ImportScreen';
import LocationDetailScreen from './LocationDetailScreen';
import LocationFormScreen from './LocationFormScreen';
import RegionsScreen from './RegionsScreen';

export default {
  DeletedSites: { component: DeletedSitesScreen, path: 'deleted-sites', needs: 'location.delete' },
  Import: { component: ImportScreen, path: 'import', needs: 'location.import' },
  LocationDetail: { component: LocationDetailScreen, path: 'sites/:id', panel: true },
  LocationForm: { component: LocationFormScreen, path: 'site-form/:id?', needs: 'location.edit', panel: true },
  Regions: { component: RegionsScreen, path: 'regions', needs: 'region.manage' },
};
