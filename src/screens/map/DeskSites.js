import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { canShowMap } from '../../components/map/map-support';
import Page from '../../components/Page';
import ColumnChooser from '../../components/table/ColumnChooser';
import { useColumns } from '../../hooks/useColumns';
import { useChoices } from '../../hooks/useLocal';
import { useSelection } from '../../hooks/useSelection';
import { useSiteFields } from '../../hooks/useSiteFields';
import { colours, sizes } from '../../theme';
import EscapeKey from '../shared/EscapeKey';
import ExportMatches from './ExportMatches';
import MapOverlay from './MapOverlay';
import MapPane from './MapPane';
import NoMapNotice from './NoMapNotice';
import { siteColumns } from './site-columns';
import SiteCountBar from './SiteCountBar';
import SiteFilters from './SiteFilters';
import SiteSearch from './SiteSearch';
import SiteTable from './SiteTable';
import { useRoughPosition } from './useRoughPosition';
import { useSites } from './useSites';

/** The Map tab at a desk: the table of sites beside the map, with one set of filters and one selection. */
const DeskSites = ({ actions }) => {
  const [regions, siteFields, from] = [useChoices('regions'), useSiteFields(), useRoughPosition(true)];
  const columns = useMemo(() => siteColumns({ regions, siteFields, from }), [regions, siteFields, from]);
  const { shown, chooser } = useColumns('sites', columns);
  const isWide = useWindowDimensions().width >= sizes.wideDesk && shown.some(({ optional }) => optional);
  const choice = useSelection();
  const withMap = canShowMap();
  const { sites, test, matches } = useSites(withMap);

  const tools = (
    <>
      <SiteSearch style={styles.search} />
      <ColumnChooser {...chooser} />
      <ExportMatches matches={matches} test={test} />
      {actions}
    </>
  );
  return (
    <Page tab fill width="100%" title="Sites" actions={tools}>
      <SiteFilters types={sites.types} regions={regions} withMap={withMap} />
      <NoMapNotice />
      <View style={styles.panes}>
        <View style={withMap ? [styles.table, isWide && styles.wideTable] : styles.fill}>
          <SiteTable sites={sites} test={test} columns={shown} choice={choice} />
        </View>
        {withMap ? <MapPane matches={matches} regions={regions} choice={choice} /> : <MapOverlay />}
      </View>
      <SiteCountBar {...{ sites, test, matches, withMap, choice }} />
      {choice.chosenIds && <EscapeKey onPress={choice.stop} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { flex: 1.3, maxWidth: 380 },
  panes: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colours.edge },
  table: { width: '51%', borderRightWidth: 1, borderRightColor: colours.edge },
  wideTable: { width: '60%' },
});

export default DeskSites;
