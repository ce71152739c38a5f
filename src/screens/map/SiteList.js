import { counted } from '@field-service/rules';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import List from '../../components/List';
import Text from '../../components/Text';
import { useReady } from '../../hooks/useLocal';
import { useSiteFilters } from '../../stores/site-filters.store';
import { colours, space, surfaces } from '../../theme';
import { inDistanceOrder, oneSection, regionSections, rowsOf } from '../../utils/sites/site-order';
import { OVERLAY_HEIGHT } from './MapOverlay';
import NoMatches from './NoMatches';
import SiteRow from './SiteRow';
import { useRoughPosition } from './useRoughPosition';

const keyOf = (row) => row.id;
const typeOf = (row) => (row.isHeading ? 'heading' : 'site');

const RegionHeading = ({ name, colour = colours.meta, count, openTasks }) => (
  <View style={styles.heading}>
    <View style={[styles.dot, { backgroundColor: colour }]} />
    <View style={styles.words}>
      <Text kind="strong" role="heading" numberOfLines={1}>
        {name}
      </Text>
      <Text kind="caption">{`${counted(count, 'site')} · ${useReady() ? counted(openTasks, 'open task') : 'tasks still loading'}`}</Text>
    </View>
  </View>
);

/** The sites that pass `test`: under their regions, urgent ones first and then by name, or nearest first whatever their region. */
const SiteList = ({ sites, test, regions, choice: { chosenIds, toggle } }) => {
  const nearestFirst = useSiteFilters((state) => state.nearestFirst);
  const from = useRoughPosition(nearestFirst);
  const byName = sites.byName();
  const sections = useMemo(
    () => (from ? oneSection(inDistanceOrder(byName, from)) : regionSections(byName, regions)),
    [byName, from, regions],
  );
  const { rows, headings } = useMemo(() => rowsOf(sections, sites, test), [sections, sites, test]);

  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [test, nearestFirst]);

  const renderItem = useCallback(
    ({ item }) =>
      item.isHeading ? (
        <RegionHeading {...item} />
      ) : (
        <SiteRow site={item} selected={chosenIds?.has(item.id)} onToggle={chosenIds && toggle} />
      ),
    [chosenIds, toggle],
  );

  return rows.length ? (
    <List
      ref={list}
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={headings}
      contentContainerStyle={styles.rows}
    />
  ) : (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rows}>
      <NoMatches />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  rows: { paddingBottom: OVERLAY_HEIGHT },
  heading: {
    ...surfaces.row,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    backgroundColor: colours.page,
  },
  dot: { width: 12, height: 12, borderRadius: 6 },
  words: { flex: 1 },
});

export default memo(SiteList);
