import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours } from '../../theme';
import { COMPLIANCE_STATES } from '../../utils/programmes/compliance';
import { describeStanding } from '../../utils/programmes/words';

/** One site's `state` in one programme, with its last and next date. `title` names whichever the screen does not. */
const StandingRow = ({ title, standing, state, style, onPress }) => {
  const look = COMPLIANCE_STATES.find(({ id }) => id === state);
  const dates = describeStanding(standing);
  return (
    <Touch label={`${title}, ${look.word}`} accessibilityHint={dates} style={[styles.row, style]} onPress={onPress}>
      <Row>
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View>
          <Badge title={look.title} colour={colours[look.colour]} />
        </View>
      </Row>
      <Text kind="secondary">{dates}</Text>
    </Touch>
  );
};

const styles = StyleSheet.create({ row: { gap: 2 }, title: { flex: 1 } });

export default StandingRow;
