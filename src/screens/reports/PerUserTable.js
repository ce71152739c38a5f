import { formatCount, formatMinutes } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colours, space } from '../../theme';

// A title, its cells' style, and the figure.
const COLUMNS = [
  ['Visits', { flex: 15 }, (user) => formatCount(user.visitCount)],
  ['Completed', { flex: 24 }, (user) => formatCount(user.tasksCompleted)],
  ['Average', { flex: 25 }, (user) => formatMinutes(user.averageCompletionMin)],
  // At the card's edge, this stays clear of a long average on a small phone.
  ['Overdue', { flex: 16, textAlign: 'right' }, (user) => formatCount(user.overdue)],
];

const describe = (user) => [user.name, ...COLUMNS.map(([title, , read]) => `${title}: ${read(user)}`)].join(', ');

/** Each name has a line of its own above its figures, so that long names fit a small phone. */
const PerUserTable = ({ users }) => (
  <Card title="Per user">
    <Row aria-hidden style={styles.cells}>
      {COLUMNS.map(([title, style]) => (
        <Text key={title} kind="caption" style={style}>
          {title}
        </Text>
      ))}
    </Row>
    {users.map((user) => (
      <View key={user.userId ?? 'unassigned'} accessible role="group" aria-label={describe(user)} style={styles.user}>
        <Text kind="label">{user.name}</Text>
        <Row style={styles.cells}>
          {COLUMNS.map(([title, style, read]) => (
            <Text key={title} kind="secondary" style={style}>
              {read(user)}
            </Text>
          ))}
        </Row>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  user: { gap: space.tight, paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colours.edge },
  cells: { gap: 0 },
});

export default PerUserTable;
