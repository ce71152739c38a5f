import { counted, distanceM, isOpen } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useLocal } from '../../hooks/useLocal';
import { navigateTo } from '../../services/platform/directions';
import { colours, space, surfaces } from '../../theme';
import { formatDistance } from '../../utils/format';

const Action = (props) => <Button iconOnly look="link" {...props} />;

/** One stop. `from` is the point before it, if that is known. */
const StopRow = ({ stop, number, from, isDone, isLast, onOpen, onMove, onRemove }) => {
  const open = useLocal(
    ['open at', stop.id],
    ['tasks'],
    (records) => records.where('tasks', 'locationId', stop.id).filter(isOpen).length,
  );
  const standing = [isDone && 'Visited', open && counted(open, 'open task')].filter(Boolean).join(' · ');
  return (
    <View style={styles.card}>
      <Touch label={`Stop ${number}: ${stop.name}`} accessibilityHint={standing} style={surfaces.row} onPress={onOpen}>
        <View style={[styles.number, isDone && styles.visited]}>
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
          {[from ? `${formatDistance(distanceM(from, stop))} leg` : 'First stop', standing].filter(Boolean).join('\n')}
        </Text>
        <Action title={`Move ${stop.name} up`} icon="arrow-up" disabled={number === 1} onPress={() => onMove(-1)} />
        <Action title={`Move ${stop.name} down`} icon="arrow-down" disabled={isLast} onPress={() => onMove(1)} />
        <Action title={`Navigate to ${stop.name}`} icon="navigate-outline" onPress={() => navigateTo(stop)} />
        <Action title={`Remove ${stop.name}`} icon="close" onPress={onRemove} />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...surfaces.card, paddingLeft: space.gutter, paddingRight: space.tight, paddingVertical: space.tight },
  number: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.cream,
  },
  visited: { backgroundColor: colours.completed },
  actions: { gap: 0 },
  fill: { flex: 1 },
});

export default StopRow;
