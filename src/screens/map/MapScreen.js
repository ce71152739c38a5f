import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { canShowMap } from '../../components/map/map-support';
import Page from '../../components/Page';
import Skeleton from '../../components/Skeleton';
import { useCan, useMe, useReady } from '../../hooks/useLocal';
import { rememberMapChoices } from '../../services/map-memory';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { useSiteFilters } from '../../stores/site-filters.store';
import { sizes } from '../../theme';
import SiteBrowser from './SiteBrowser';

const MapScreen = ({ navigation }) => {
  const title = useSession(({ workspace }) => workspace?.name ?? 'Map');
  const memberId = useMe()?.id;
  useEffect(() => (memberId ? rememberMapChoices(memberId) : undefined), [memberId]);
  const restored = useSiteFilters((state) => state.memberId === memberId);
  const ready = useReady() && restored;
  const hasSites = useRecords(({ records }) => records.liveLocations > 0);
  const listShown = useSiteFilters((state) => state.listShown);
  const wide = useWindowDimensions().width >= sizes.wide;
  const canEdit = useCan('location.edit');
  const canImport = useCan('location.import');
  const addSite = () => navigation.navigate('LocationForm', {});
  const importSites = () => navigation.navigate('Import');

  if (!ready) {
    return (
      <Page tab title={title}>
        <Skeleton />
      </Page>
    );
  }

  if (!hasSites) {
    return (
      <Page tab title={title}>
        <EmptyState
          icon="map-outline"
          title="No sites yet"
          hint={
            canEdit
              ? 'Add them one by one, or bring them all in from a CSV or Excel file.'
              : 'Ask an editor to add sites'
          }
        >
          {canEdit && <Button title="Add your first site" icon="add" onPress={addSite} />}
          {canImport && (
            <Button title="Import sites" icon="cloud-upload-outline" look="secondary" onPress={importSites} />
          )}
        </EmptyState>
      </Page>
    );
  }

  const actions = (
    <>
      {canShowMap() && !wide && (
        <Button
          title={listShown ? 'Show map' : 'Show list'}
          icon={listShown ? 'map-outline' : 'list'}
          iconOnly
          look="secondary"
          onPress={() => useSiteFilters.setState({ listShown: !listShown })}
        />
      )}
      {canImport && (
        <Button title="Import sites" icon="cloud-upload-outline" iconOnly look="secondary" onPress={importSites} />
      )}
      {canEdit && <Button title="Add site" icon="add" iconOnly onPress={addSite} />}
    </>
  );
  const withMap = canShowMap() && (wide || !listShown);
  return (
    <Page tab fill title={title} actions={actions}>
      <SiteBrowser withMap={withMap} withList={wide || !withMap} />
    </Page>
  );
};

export default MapScreen;
