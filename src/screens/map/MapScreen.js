import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useCanAdd, useIsLimited } from '../../hooks/useAccess';
import { useIsDesk } from '../../hooks/useDesk';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { useSiteFilters } from '../../stores/site-filters.store';
import { surfaces } from '../../theme';
import FirstSync from '../shared/FirstSync';
import DeskSites from './DeskSites';
import MapOverlay, { OVERLAY_HEIGHT } from './MapOverlay';
import NextStep from './NextStep';
import PhoneSites from './PhoneSites';

const Sites = ({ navigation }) => {
  const title = useSession(({ workspace }) => workspace?.name ?? 'Map');
  const isDesk = useIsDesk();
  const ready = useRecords(({ sitesReady }) => sitesReady);
  const hasSites = useRecords(({ records }) => records.liveLocations > 0);
  useEffect(() => {
    // With no sites there is no view worth keeping, and the first to arrive should be fitted.
    if (ready && !hasSites) useSiteFilters.setState({ view: null });
  }, [ready, hasSites]);
  const canEdit = useCanAdd('location.edit');
  const canImport = useCanAdd('location.import');
  const waitingHint = useIsLimited()
    ? 'A site appears here while you have an open task there.'
    : 'Ask an editor to add sites';
  const addSite = { icon: 'add', onPress: () => navigation.navigate('LocationForm', {}) };
  const importSites = {
    title: 'Import sites',
    icon: 'cloud-upload-outline',
    look: 'secondary',
    onPress: () => navigation.navigate('Import'),
  };

  if (ready && hasSites) {
    const actions = (
      <>
        {canImport && <Button {...importSites} iconOnly />}
        {canEdit && <Button title="Add site" {...addSite} iconOnly />}
      </>
    );
    return isDesk ? <DeskSites actions={actions} /> : <PhoneSites actions={actions} />;
  }

  const hint = canEdit ? 'Add them one by one, or bring them all in from a spreadsheet or a GIS file.' : waitingHint;
  return (
    <Page tab fill title={title}>
      <ScrollView contentContainerStyle={[surfaces.content, styles.clear]}>
        {ready ? (
          <EmptyState icon="map-outline" title="No sites yet" hint={hint}>
            {canEdit && <Button title="Add your first site" {...addSite} />}
            {canImport && <Button {...importSites} />}
          </EmptyState>
        ) : (
          <FirstSync />
        )}
      </ScrollView>
      <MapOverlay />
    </Page>
  );
};

const MapScreen = ({ navigation }) => (
  <>
    <Sites navigation={navigation} />
    <NextStep navigation={navigation} />
  </>
);

const styles = StyleSheet.create({ clear: { paddingBottom: OVERLAY_HEIGHT } });

export default MapScreen;
