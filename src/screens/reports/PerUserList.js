import { REPORT_FIGURES } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { colours, sizes, space } from '../../theme';
import FigureCell, { figureWords } from './FigureCell';

const USUAL = ['visitCount', 'tasksCompleted', 'averageCompletionMin', 'overdue'];
const SHARES = [14, 22, 28, 17];

const sortsBy = (figures) => [
  { value: null, title: 'Name' },
  ...figures.map((value) => ({ value, title: REPORT_FIGURES[value].label })),
];

/** Four figures under each name, so that long names fit a small phone. Another that is sorted by replaces the average. */
const PerUserList = ({ users, shown, sort, onSort, onOpen }) => {
  const third = sort && !USUAL.includes(sort.key) ? sort.key : USUAL[2];
  const figures = [USUAL[0], USUAL[1], third, USUAL[3]];
  const cells = (cellOf) =>
    figures.map((figure, place) => (
      <View key={figure} style={[styles.cell, { flex: SHARES[place] }]}>
        {cellOf(figure)}
      </View>
    ));
  return (
    <>
      <Row wrap>
        <Select
          chip
          label="Sort"
          options={sortsBy(shown)}
          value={sort?.key ?? null}
          onChange={(key) => onSort(key && { key, descending: true })}
        />
        {sort && (
          <Chip
            role="button"
            title={sort.descending ? 'Highest first' : 'Lowest first'}
            icon={sort.descending ? 'arrow-down' : 'arrow-up'}
            onPress={() => onSort({ ...sort, descending: !sort.descending })}
          />
        )}
      </Row>
      <View aria-hidden style={styles.cell}>
        {cells((figure) => (
          <Text kind="caption">{REPORT_FIGURES[figure].heading}</Text>
        ))}
      </View>
      <View>
        {users.map((user) => (
          <View
            key={user.userId ?? 'unassigned'}
            role="group"
            aria-label={[user.name, ...figures.map((figure) => figureWords(user, figure))].join(', ')}
            style={styles.user}
          >
            <Text kind="label">{user.name}</Text>
            <View style={styles.figures}>
              {cells((figure) => (
                <FigureCell {...{ user, figure, onOpen }} />
              ))}
            </View>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  user: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colours.edge },
  figures: { flexDirection: 'row', minHeight: sizes.target },
  cell: { flexDirection: 'row' },
});

export default PerUserList;
