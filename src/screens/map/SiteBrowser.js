import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import { canShowMap, NO_MAP } from '../../components/map/map-support';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import { useChoices } from '../../hooks/useLocal';
import { useSelection } from '../../hooks/useSelection';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { colours, sizes, space } from '../../theme';
import MapOverlay from './MapOverlay';
import MapPane from './MapPane';
import SiteCountBar from './SiteCountBar';
import SiteFilters from './SiteFilters';
import SiteList from './SiteList';
import { useCamera } from './useCamera';
import { useSites } from './useSites';

const SIDE_WIDTH = 400;

const SiteSearch = () => (
  <SearchBox
    label="Search sites"
    value={useSiteFilters(({ filters }) => filters.search)}
    onChange={(search) => changeFilters({ search })}
    style={styles.fill}
  />
);

/** Search and filters over the map, the list, or on a wide window both side by side. */
const SiteBrowser = () => {
  const regions = useChoices('regions');
  const choice = useSelection();
  const listShown = useSiteFilters((state) => state.listShown);
  const both = useWindowDimensions().width >= sizes.wide && canShowMap();
  // Sites are ticked in the list, so on a narrow screen it takes the map's place meanwhile.
  const canSwitch = canShowMap() && !both && !choice.chosenIds;
  const withMap = both || (canSwitch && !listShown);
  const withList = both || !withMap;
  const { sites, filters, test, matches } = useSites(withMap);
  useCamera(withMap, matches, filters);

  return (
    <>
      <View style={[styles.controls, both && styles.controlsInLine]}>
        <Row style={[styles.search, both && styles.side]}>
          <SiteSearch />
          {canSwitch && (
            <Button
              title={listShown ? 'Show map' : 'Show list'}
              icon={listShown ? 'map-outline' : 'list'}
              iconOnly
              look="secondary"
              onPress={() => useSiteFilters.setState({ listShown: !listShown })}
            />
          )}
        </Row>
        <SiteFilters types={sites.types} regions={regions} forMap={withMap} forList={withList} />
      </View>
      <View style={[styles.fill, both && styles.panesInLine]}>
        <View style={both ? styles.side : withList && styles.fill}>
          <SiteCountBar matches={matches} withMap={withMap} choice={choice} />
          {!canShowMap() && (
            <View style={styles.notice}>
              <Notice colour={colours.warning}>{NO_MAP}</Notice>
            </View>
          )}
          {withList && <SiteList sites={sites} test={test} regions={regions} choice={choice} />}
          {!withMap && <MapOverlay />}
        </View>
        {withMap && <MapPane matches={matches} regions={regions} isAlone={!withList} />}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { paddingTop: space.gap, rowGap: space.gap },
  controlsInLine: { flexDirection: 'row', alignItems: 'flex-start', paddingBottom: space.gap },
  search: { paddingHorizontal: space.gutter },
  panesInLine: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colours.edge },
  side: { width: SIDE_WIDTH },
  notice: { paddingHorizontal: space.gutter, paddingBottom: space.gap },
});

export default SiteBrowser;
