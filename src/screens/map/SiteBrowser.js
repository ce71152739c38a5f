import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { canShowMap, NO_MAP } from '../../components/map/map-support';
import Notice from '../../components/Notice';
import SearchBox from '../../components/SearchBox';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { colours, space } from '../../theme';
import { NO_FILTERS } from '../../utils/site-search';
import MapPane from './MapPane';
import SiteCountBar from './SiteCountBar';
import SiteFilters from './SiteFilters';
import SiteList from './SiteList';
import { useCamera } from './useCamera';
import { useSiteChoice } from './useSiteChoice';
import { useSites } from './useSites';

/** Search and filters over the map, the list, or both side by side. */
const SiteBrowser = (panes) => {
  const filters = useSiteFilters((state) => state.filters);
  const { locations, regions, matches } = useSites(filters);
  const camera = useCamera(matches, filters, locations.length);
  const choice = useSiteChoice();
  // Sites are ticked in the list, so on a narrow screen it takes the map's place meanwhile.
  const { withMap, withList } = choice.chosenIds && !panes.withList ? { withMap: false, withList: true } : panes;

  return (
    <>
      <SearchBox
        label="Search sites"
        value={filters.search}
        onChange={(search) => changeFilters({ search })}
        style={styles.search}
      />
      <SiteFilters locations={locations} regions={regions} forMap={withMap} forList={withList} />
      <SiteCountBar sites={matches} withMap={withMap} choice={choice} />
      {!canShowMap() && <Notice colour={colours.warning}>{NO_MAP}</Notice>}
      <View style={styles.panes}>
        {withList && (
          <View style={withMap ? styles.side : styles.fill}>
            <SiteList choice={choice} sites={matches} regions={regions} />
          </View>
        )}
        {withMap && <MapPane sites={matches} regions={regions} {...camera} />}
        {matches.length === 0 && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.nothing}>
            <EmptyState icon="search" title="No sites match" hint="Try fewer words or filters.">
              <Button title="Clear filters" onPress={() => changeFilters(NO_FILTERS)} />
            </EmptyState>
          </ScrollView>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: space.gutter, marginVertical: space.gap },
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 380 },
  nothing: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colours.page },
});

export default SiteBrowser;
