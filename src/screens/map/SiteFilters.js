import { canForAll } from '@field-service/rules';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import Select from '../../components/Select';
import { useAll, useMe } from '../../hooks/useLocal';
import { usePosition } from '../../stores/position.store';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { space } from '../../theme';
import { byName, STATUS_LABELS } from '../../utils/format';
import { isFiltering, NO_FILTERS, NONE } from '../../utils/site-search';
import { locate } from './site-actions';

const STATUSES = Object.entries({ ...STATUS_LABELS, completed: 'No open tasks' }).map(([value, title]) => ({
  value,
  title,
}));

const SiteFilters = ({ locations, regions, forMap, forList }) => {
  const filters = useSiteFilters((state) => state.filters);
  const byRegion = useSiteFilters((state) => state.byRegion);
  const located = usePosition(({ point }) => Boolean(point));
  const nearestFirst = useSiteFilters((state) => state.nearestFirst) && located;
  const seesEveryone = canForAll(useMe(), 'task.see');
  const people = useAll('members')
    .filter((member) => !member.removedAt)
    .sort(byName)
    .map(({ userId, name }) => ({ value: userId, title: name }));
  const types = useMemo(
    () =>
      [...new Set(locations.map(({ type }) => type))]
        .filter(Boolean)
        .sort()
        .map((type) => ({ value: type, title: type })),
    [locations],
  );

  const select = (label, name, any, options) => (
    <Select
      chip
      label={label}
      value={filters[name]}
      options={[{ value: null, title: any }, ...options]}
      onChange={(value) => changeFilters({ [name]: value })}
    />
  );
  const toggleNearest = async () => useSiteFilters.setState({ nearestFirst: !nearestFirst && Boolean(await locate()) });
  const regionOptions = [
    ...regions.map(({ id, name }) => ({ value: id, title: name })),
    { value: NONE, title: 'No region' },
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {isFiltering({ ...filters, search: '' }) && (
        <Chip
          title="Clear"
          label="Clear all filters"
          icon="close"
          role="button"
          aria-checked={undefined}
          onPress={() => changeFilters(NO_FILTERS)}
        />
      )}
      {select('Region', 'regionId', 'All regions', regionOptions)}
      {select('Status', 'status', 'Any status', STATUSES)}
      {types.length > 0 && select('Type', 'type', 'All types', types)}
      <Chip title="Overdue" selected={filters.overdue} onPress={() => changeFilters({ overdue: !filters.overdue })} />
      {seesEveryone && select('Assignee', 'assigneeId', 'Anyone', [{ value: NONE, title: 'Unassigned' }, ...people])}
      {forMap && (
        <Chip
          title="Group by region"
          icon="layers-outline"
          selected={byRegion}
          onPress={() => useSiteFilters.setState({ byRegion: !byRegion })}
        />
      )}
      {forList && <Chip title="Nearest first" icon="locate" selected={nearestFirst} onPress={toggleNearest} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.gap, paddingHorizontal: space.gutter },
});

export default SiteFilters;
