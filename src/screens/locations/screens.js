import DeletedSitesScreen from './DeletedSitesScreen';
import ImportScreen from './ImportScreen';
import LocationDetailScreen from './LocationDetailScreen';
import LocationFormScreen from './LocationFormScreen';
import PastImportsScreen from './PastImportsScreen';
import RegionsScreen from './RegionsScreen';
import SiteFieldsScreen from './SiteFieldsScreen';

export default {
  DeletedSites: { component: DeletedSitesScreen, path: 'deleted-sites', tab: 'Settings', needs: 'location.delete' },
  Import: { component: ImportScreen, path: 'import', needs: 'location.import' },
  LocationDetail: { component: LocationDetailScreen, path: 'sites/:id', panel: true },
  LocationForm: { component: LocationFormScreen, path: 'site-form/:id?', needs: 'location.edit', panel: true },
  PastImports: { component: PastImportsScreen, path: 'imports', tab: 'Settings', needs: 'location.import' },
  Regions: { component: RegionsScreen, path: 'regions', tab: 'Settings', needs: 'region.manage' },
  SiteFields: { component: SiteFieldsScreen, path: 'site-fields', tab: 'Settings', needs: 'siteField.edit' },
};
