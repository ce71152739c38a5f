import { counted } from '@field-service/rules';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Text from '../../components/Text';
import { usePosition } from '../../stores/position.store';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { colours, space, surfaces } from '../../theme';
import { inDistanceOrder, oneSection, regionSections, rowsOf } from '../../utils/sites/site-order';
import { NO_FILTERS } from '../../utils/sites/site-search';
import { OVERLAY_HEIGHT } from './MapOverlay';
import SiteRow from './SiteRow';

const STAY_PUT = { disabled: true };

const keyOf = (row) => row.id;
const typeOf = (row) => (row.isHeading ? 'heading' : 'site');
// To about 100 m, so that a wavering fix does not shuffle the rows.
const roughly = ({ lat, lng }) => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

const RegionHeading = ({ name, colour = colours.meta, count, openTasks }) => (
  <View style={styles.heading}>
    <View style={[styles.dot, { backgroundColor: colour }]} />
    <View style={styles.words}>
      <Text kind="strong" role="heading" numberOfLines={1}>
        {name}
      </Text>
      <Text kind="caption">{`${counted(count, 'site')} · ${counted(openTasks, 'open task')}`}</Text>
    </View>
  </View>
);

/** The sites that pass `test`: by name under their regions, or nearest first whatever their region. */
const SiteList = ({ sites, test, regions, choice: { chosenIds, toggle } }) => {
  const nearestFirst = useSiteFilters((state) => state.nearestFirst);
  const from = usePosition(useShallow(({ point }) => (nearestFirst && point ? roughly(point) : null)));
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
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={headings}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
    />
  ) : (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rows}>
      <EmptyState icon="search" title="No sites match" hint="Try fewer words or filters.">
        <Button title="Clear filters" onPress={() => changeFilters(NO_FILTERS)} />
      </EmptyState>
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
