import { counted, distanceKm } from '@field-service/rules';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { usePosition } from '../../stores/position.store';
import { useSiteFilters } from '../../stores/site-filters.store';
import { colours, space, surfaces } from '../../theme';
import { groupByRegion } from '../../utils/site-search';
import SiteRow from './SiteRow';

const headedRows = (sites, regions) =>
  groupByRegion(sites, regions).flatMap((group) => {
    const openTasks = group.sites.reduce((total, site) => total + site.openTasks, 0);
    return [{ ...group.region, heading: true, openTasks }, ...group.sites];
  });

const nearestRows = (sites, me) =>
  sites
    .map((site) => [distanceKm(me, site), site])
    .sort((a, b) => a[0] - b[0])
    .map(([, site]) => site);

const RegionHeading = ({ name, colour = colours.meta, openTasks }) => (
  <View style={styles.heading}>
    <View style={[styles.dot, { backgroundColor: colour }]} />
    <Text kind="strong" role="heading" numberOfLines={1} style={styles.name}>
      {name}
    </Text>
    <Text kind="secondary">{counted(openTasks, 'open task')}</Text>
  </View>
);

/** Sites by name under their regions, or nearest first whatever their region. */
const SiteList = ({ sites, regions, choice: { chosenIds, toggle } }) => {
  const me = usePosition(({ point }) => point);
  const from = useSiteFilters(({ nearestFirst }) => nearestFirst) ? me : null;
  const filters = useSiteFilters((state) => state.filters);
  const rows = useMemo(() => (from ? nearestRows(sites, from) : headedRows(sites, regions)), [sites, regions, from]);
  const headings = useMemo(() => rows.flatMap((row, index) => (row.heading ? [index] : [])), [rows]);
  return (
    <FlashList
      key={JSON.stringify([filters, Boolean(from)])}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => (row.heading ? 'heading' : 'site')}
      stickyHeaderIndices={headings}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) =>
        item.heading ? (
          <RegionHeading {...item} />
        ) : (
          <SiteRow site={item} me={me} selected={chosenIds?.has(item.id)} onToggle={chosenIds && toggle} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: {
    ...surfaces.row,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    backgroundColor: colours.page,
  },
  dot: { width: 12, height: 12, borderRadius: 6 },
  name: { flex: 1 },
});

export default SiteList;
