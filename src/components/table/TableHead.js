import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../../theme';
import Text from '../Text';
import { cellStyleOf, cellStyles } from './cell-styles';
import CellButton from './CellButton';
import TickBox from './TickBox';

const ARROWS = { ascending: 'arrow-up', descending: 'arrow-down' };

/** A column sorts one way, then the other, then not at all. Figures start with the largest. */
const nextSort = (sort, { key, numeric = false }) => {
  if (sort?.key !== key) return { key, descending: numeric };
  return Boolean(sort.descending) === numeric ? { key, descending: !numeric } : null;
};

const Heading = memo(function Heading({ column, sort, onSort }) {
  const { key, title, numeric, sortable = true } = column;
  const direction = sort?.key === key ? (sort.descending ? 'descending' : 'ascending') : undefined;
  const look = { kind: 'label', colour: direction ? colours.cream : colours.meta };
  return (
    <View role="columnheader" aria-sort={direction} style={cellStyleOf(column)}>
      {onSort && sortable ? (
        <CellButton
          title={title}
          label={`Sort by ${title}`}
          icon={ARROWS[direction]}
          numeric={numeric}
          onPress={() => onSort(nextSort(sort, column))}
          {...look}
        />
      ) : (
        <Text numberOfLines={1} {...look}>
          {title}
        </Text>
      )}
    </View>
  );
});

const TableHead = ({ columns, sort, onSort, hasAll, onToggleAll }) => (
  <View role="row" aria-rowindex={1} style={[cellStyles.row, cellStyles.rule, styles.head]}>
    {onToggleAll && (
      <View role="columnheader" style={cellStyles.box}>
        <TickBox label="Select all" isTicked={hasAll} onPress={onToggleAll} />
      </View>
    )}
    {columns.map((column) => (
      <Heading key={column.key} column={column} sort={sort?.key === column.key ? sort : null} onSort={onSort} />
    ))}
  </View>
);

const styles = StyleSheet.create({ head: { backgroundColor: colours.card } });

export default TableHead;
