import { counted, LIMITS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { canShowMap, NO_MAP } from '../../components/map/map-support';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { useCan } from '../../hooks/useLocal';
import { warn } from '../../services/toast';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { colours, sizes, space } from '../../theme';
import { NO_FILTERS } from '../../utils/site-search';
import MapPane from './MapPane';
import SiteFilters from './SiteFilters';
import SiteList from './SiteList';
import { useCamera } from './useCamera';
import { useSites } from './useSites';

/** Search and filters over the map, the list, or both side by side. */
const SiteBrowser = ({ withMap, withList }) => {
  const navigation = useNavigation();
  const filters = useSiteFilters((state) => state.filters);
  const { locations, regions, matches } = useSites(filters);
  const camera = useCamera(matches, filters, locations.length);
  const canAssign = useCan('task.edit');

  const assign = () =>
    matches.length > LIMITS.bulkTasks
      ? warn(`Tasks go to at most ${counted(LIMITS.bulkTasks, 'site')} at once. Narrow the filters first.`)
      : navigation.navigate('TaskForm', { locationIds: matches.map(({ id }) => id) });

  return (
    <>
      <SearchBox
        label="Search sites"
        value={filters.search}
        onChange={(search) => changeFilters({ search })}
        style={styles.search}
      />
      <SiteFilters locations={locations} regions={regions} forMap={withMap} forList={withList} />
      <Row style={styles.summary}>
        <Text kind="label" aria-live="polite" style={styles.fill}>
          {counted(matches.length, 'site')}
        </Text>
        {canAssign && matches.length > 0 && (
          <Button title="Add task to all" icon="clipboard-outline" look="link" style={styles.assign} onPress={assign} />
        )}
      </Row>
      {!canShowMap() && <Notice colour={colours.warning}>{NO_MAP}</Notice>}
      <View style={styles.panes}>
        {withList && (
          <View style={withMap ? styles.side : styles.fill}>
            <SiteList sites={matches} regions={regions} />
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
  summary: { minHeight: sizes.target, paddingLeft: space.gutter },
  assign: { minHeight: sizes.target },
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 380 },
  nothing: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colours.page },
});

export default SiteBrowser;
