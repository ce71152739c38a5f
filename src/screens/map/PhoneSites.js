import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { canShowMap } from '../../components/map/map-support';
import Page from '../../components/Page';
import Row from '../../components/Row';
import { useChoices } from '../../hooks/useLocal';
import { useSelection } from '../../hooks/useSelection';
import { useSiteFilters } from '../../stores/site-filters.store';
import { sizes, space } from '../../theme';
import InboxBell from '../inbox/InboxBell';
import ExportMatches from './ExportMatches';
import MapOverlay from './MapOverlay';
import MapPane from './MapPane';
import NoMapNotice from './NoMapNotice';
import SiteCountBar from './SiteCountBar';
import SiteFilters from './SiteFilters';
import SiteList from './SiteList';
import SiteSearch from './SiteSearch';
import { useSites } from './useSites';

/** The Map tab on a phone: the map or the list, between one line of search and `actions` and one line of counts. */
const PhoneSites = ({ actions }) => {
  const regions = useChoices('regions');
  const choice = useSelection();
  const withMap = !useSiteFilters((state) => state.listShown) && canShowMap();
  const { sites, test, matches } = useSites(withMap);

  return (
    <Page tab fill>
      <Row style={styles.top}>
        <SiteSearch style={styles.fill} />
        <InboxBell />
        {actions}
      </Row>
      <View style={styles.fill}>
        <View style={withMap ? styles.overMap : styles.overList}>
          <SiteFilters types={sites.types} regions={regions} withMap={withMap} />
        </View>
        <NoMapNotice />
        {withMap ? (
          <MapPane matches={matches} regions={regions} choice={choice} coveredTop={sizes.target + space.tight} />
        ) : (
          <>
            <SiteList sites={sites} test={test} regions={regions} choice={choice} />
            <MapOverlay />
          </>
        )}
      </View>
      <SiteCountBar {...{ sites, test, matches, withMap, choice }}>
        {!withMap && !choice.chosenIds && <ExportMatches matches={matches} test={test} />}
        {canShowMap() && (
          <Button
            title={withMap ? 'Show list' : 'Show map'}
            icon={withMap ? 'list' : 'map-outline'}
            iconOnly
            look="link"
            onPress={() => useSiteFilters.setState({ listShown: withMap })}
          />
        )}
      </SiteCountBar>
    </Page>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: space.tight, paddingHorizontal: space.gutter, paddingVertical: space.tight },
  overMap: { position: 'absolute', top: space.tight, left: 0, right: 0, zIndex: 1 },
  overList: { paddingVertical: space.tight },
});

export default PhoneSites;
