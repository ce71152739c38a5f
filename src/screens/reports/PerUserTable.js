import { formatCount, formatMinutes } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colours, space } from '../../theme';

// A title, a share of the width, and the figure.
const COLUMNS = [
  ['Visits', 15, (user) => formatCount(user.visitCount)],
  ['Completed', 24, (user) => formatCount(user.tasksCompleted)],
  ['Average', 25, (user) => formatMinutes(user.averageCompletionMin)],
  ['Overdue', 16, (user) => formatCount(user.overdue)],
];

// The last column ends at the card's edge, which keeps it clear of a long average on a small phone.
const cellOf = (flex, index) => ({ flex, textAlign: index === COLUMNS.length - 1 ? 'right' : 'left' });

const describe = (user) => [user.name, ...COLUMNS.map(([title, , read]) => `${title}: ${read(user)}`)].join(', ');

/** Each name has a line of its own above its figures, so that long names fit a small phone. */
const PerUserTable = ({ users }) => (
  <Card title="Per user">
    <Row aria-hidden style={styles.cells}>
      {COLUMNS.map(([title, flex], index) => (
        <Text key={title} kind="caption" style={cellOf(flex, index)}>
          {title}
        </Text>
      ))}
    </Row>
    {users.map((user) => (
      <View key={user.userId ?? 'unassigned'} accessible role="group" aria-label={describe(user)} style={styles.user}>
        <Text kind="label">{user.name}</Text>
        <Row style={styles.cells}>
          {COLUMNS.map(([title, flex, read], index) => (
            <Text key={title} kind="secondary" style={cellOf(flex, index)}>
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
