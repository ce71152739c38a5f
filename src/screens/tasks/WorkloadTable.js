import { formatCount } from '@field-service/rules';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import CellButton from '../../components/table/CellButton';
import Table from '../../components/table/Table';
import Text from '../../components/Text';
import { colours } from '../../theme';
import { FIGURES, filtersFor, handOverWords } from './workload-figures';

const NameCell = ({ row }) => (
  <Text kind="label" numberOfLines={1}>
    {row.name}
  </Text>
);

const figureColumn = ({ key, label, filter, colour }, onShow) => {
  const Cell = ({ row }) => (
    <CellButton
      numeric
      title={formatCount(row[key])}
      label={`${row.name}, ${label}: ${formatCount(row[key])}`}
      colour={row[key] ? colour : colours.meta}
      onPress={() => onShow(filtersFor(row, filter))}
    />
  );
  return { key, title: label, width: 96, numeric: true, Cell };
};

/** A bar as long as a person's share of the `most` that anyone has, with the overdue part first. */
const loadColumn = (most) => {
  const widthOf = (count) => ({ width: `${(100 * count) / most}%` });
  const Cell = ({ row }) =>
    row.userId && (
      <View style={styles.load}>
        <View style={[styles.overdue, widthOf(row.overdue)]} />
        <View style={[styles.inTime, widthOf(row.open - row.overdue)]} />
      </View>
    );
  return { key: 'load', title: 'Load', width: 100, grow: 2, sortable: false, Cell };
};

const handOverColumn = (onHandOver) => {
  const Cell = ({ row }) =>
    row.open > 0 && <CellButton numeric {...handOverWords(row)} onPress={() => onHandOver(row)} />;
  return { key: 'handOver', title: 'All open tasks', width: 150, numeric: true, sortable: false, Cell };
};

const WorkloadTable = ({ people, onShow, onHandOver, ...table }) => {
  const most = Math.max(1, ...people.map(({ userId, open }) => (userId ? open : 0)));
  const columns = useMemo(
    () => [
      { key: 'name', title: 'Person', width: 200, grow: 1, Cell: NameCell },
      loadColumn(most),
      ...[{ key: 'open', label: 'Open' }, ...FIGURES].map((figure) => figureColumn(figure, onShow)),
      handOverColumn(onHandOver),
    ],
    [most, onShow, onHandOver],
  );
  return (
    <Table
      label="Open tasks by person"
      rows={people}
      columns={columns}
      labelOf={({ name }) => `Tasks of ${name}`}
      onOpen={(person) => onShow(filtersFor(person))}
      {...table}
    />
  );
};

const styles = StyleSheet.create({
  load: { flex: 1, flexDirection: 'row', height: 8 },
  overdue: { backgroundColor: colours.danger },
  inTime: { backgroundColor: colours.inputEdge },
});

export default WorkloadTable;
