import { REPORT_FIGURES } from '@field-service/rules';
import { ScrollView, StyleSheet, View } from 'react-native';
import { cellStyleOf, cellStyles } from '../../components/table/cell-styles';
import TableHead from '../../components/table/TableHead';
import Text from '../../components/Text';
import FigureCell from './FigureCell';

const [LETTER_WIDTH, ARROW_AND_PADDING] = [7.5, 38];

const NAME = { key: 'name', title: 'Name', width: 120, grow: 4 };

const columnOf = (key) => {
  const title = REPORT_FIGURES[key].heading;
  return { key, title, numeric: true, width: title.length * LETTER_WIDTH + ARROW_AND_PADDING, grow: 1 };
};

const PerUserTable = ({ users, shown, sort, onSort, onOpen }) => {
  const figures = shown.map(columnOf);
  return (
    <ScrollView horizontal contentContainerStyle={styles.grows}>
      <View role="table" aria-label="Per user" style={styles.grows}>
        <TableHead columns={[NAME, ...figures]} sort={sort} onSort={onSort} />
        {users.map((user) => (
          <View key={user.userId ?? 'unassigned'} role="row" style={[cellStyles.row, cellStyles.rule]}>
            <View role="rowheader" style={cellStyleOf(NAME)}>
              <Text kind="label" numberOfLines={1}>
                {user.name}
              </Text>
            </View>
            {figures.map((column) => (
              <View key={column.key} role="cell" style={cellStyleOf(column)}>
                <FigureCell user={user} figure={column.key} numeric onOpen={onOpen} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });

export default PerUserTable;
