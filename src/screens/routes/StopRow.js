import { distanceM } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { navigateTo } from '../../services/directions';
import { colours, space, surfaces } from '../../theme';
import { formatDistance } from '../../utils/format';

const Action = (props) => <Button iconOnly look="link" {...props} />;

/** One stop. `from` is the point before it, if that is known. */
const StopRow = ({ stop, number, from, isLast, onOpen, onMove, onRemove }) => (
  <View style={styles.card}>
    <Touch label={`Stop ${number}: ${stop.name}`} style={surfaces.row} onPress={onOpen}>
      <View style={styles.number}>
        <Text kind="label" colour={colours.onCream}>
          {number}
        </Text>
      </View>
      <Text kind="strong" style={styles.fill}>
        {stop.name}
      </Text>
    </Touch>
    <Row style={styles.actions}>
      <Text kind="caption" style={styles.fill}>
        {from ? `${formatDistance(distanceM(from, stop))} leg` : 'First stop'}
      </Text>
      <Action title={`Move ${stop.name} up`} icon="arrow-up" disabled={number === 1} onPress={() => onMove(-1)} />
      <Action title={`Move ${stop.name} down`} icon="arrow-down" disabled={isLast} onPress={() => onMove(1)} />
      <Action title={`Navigate to ${stop.name}`} icon="navigate-outline" onPress={() => navigateTo(stop)} />
      <Action title={`Remove ${stop.name}`} icon="close" onPress={onRemove} />
    </Row>
  </View>
);

const styles = StyleSheet.create({
  card: { ...surfaces.card, paddingLeft: space.gutter, paddingRight: space.tight, paddingTop: space.tight },
  number: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.cream,
  },
  actions: { gap: 0 },
  fill: { flex: 1 },
});

export default StopRow;
