import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { leastWidthOf } from '../../components/table/cell-styles';
import Table from '../../components/table/Table';
import { useOpenId } from '../../hooks/useOpenId';
import { inColumnOrder, oneSection, rowsOf } from '../../utils/sites/site-order';
import NoMatches from './NoMatches';

// The columns that give way, in this order, when the table is too narrow for all.
const SPARE_COLUMNS = ['due', 'region'];

const nameOf = ({ name }) => name;

const fittedTo = (width, columns, sort) =>
  SPARE_COLUMNS.filter((key) => key !== sort?.key).reduce(
    (kept, spare) => (leastWidthOf(kept, true) > width ? kept.filter(({ key }) => key !== spare) : kept),
    columns,
  );

/** The sites that pass `test`. Until a column is sorted, those with urgent work come first and the rest by name. */
const SiteTable = ({ sites, test, columns, choice }) => {
  const navigation = useNavigation();
  const [sort, setSort] = useState(null);
  const [width, setWidth] = useState(Infinity);
  const shown = useMemo(() => fittedTo(width, columns, sort), [width, columns, sort]);
  const sections = useMemo(() => {
    const column = columns.find(({ key }) => key === sort?.key);
    if (column) return oneSection(inColumnOrder(sites.byName(), column, sort.descending));
    return oneSection(sites.byName(), { urgentFirst: true });
  }, [sites, columns, sort]);
  const { rows } = useMemo(() => rowsOf(sections, sites, test), [sections, sites, test]);
  const open = useCallback(({ id }) => navigation.navigate('LocationDetail', { id }), [navigation]);

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Table
        label="Sites"
        rows={rows}
        columns={shown}
        labelOf={nameOf}
        sort={sort}
        onSort={setSort}
        selection={choice}
        openId={useOpenId('LocationDetail')}
        onOpen={open}
        resetKey={test}
        empty={<NoMatches />}
      />
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default memo(SiteTable);
