import { counted, dayOf, distanceM, isOpen } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useLocal, useMe, useNow, useZone } from '../../hooks/useLocal';
import { navigateTo } from '../../services/platform/directions';
import { colours, space, surfaces } from '../../theme';
import { formatDistance } from '../../utils/format';

const Action = (props) => <Button iconOnly look="link" {...props} />;

/** What is left to do at a site, and whether this person has been there today. */
const useProgress = (siteId) => {
  const [myId, zone] = [useMe()?.userId, useZone()];
  const today = dayOf(useNow(), zone);
  return useLocal(['stop', siteId, myId, today, zone], ['tasks', 'visits'], (records) => ({
    open: records.where('tasks', 'locationId', siteId).filter(isOpen).length,
    visited: records
      .where('visits', 'locationId', siteId)
      .some(({ userId, at }) => userId === myId && dayOf(at, zone) === today),
  }));
};

/** One stop. `from` is the point before it, if that is known. */
const StopRow = ({ stop, number, from, isLast, onOpen, onMove, onRemove }) => {
  const { open, visited } = useProgress(stop.id);
  const standing = [visited && 'Visited today', open && counted(open, 'open task')].filter(Boolean).join(' · ');
  return (
    <View style={styles.card}>
      <Touch label={`Stop ${number}: ${stop.name}`} accessibilityHint={standing} style={surfaces.row} onPress={onOpen}>
        <View style={[styles.number, visited && styles.visited]}>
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
