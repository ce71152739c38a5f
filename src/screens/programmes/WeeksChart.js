import { counted, formatCount } from '@field-service/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colours, space } from '../../theme';
import { formatDate } from '../../utils/format';

const HEIGHT = 110;
const MOST_WIDE_BARS = 20;

/** A bar for each week's `amount` of `unit`. A week's `limit` stands behind its bar, which turns red above it. */
const WeeksChart = ({ label, weeks, unit }) => {
  const top = Math.ceil(Math.max(1, ...weeks.flatMap(({ amount, limit = 0 }) => [amount, limit])));
  const bar = (amount, backgroundColor) =>
    amount > 0 && <View style={[styles.bar, { height: Math.max(2, (amount / top) * HEIGHT), backgroundColor }]} />;
  const spoken = weeks
    .filter(({ amount }) => amount)
    .map(({ from, amount, limit }) => {
      const against = limit === undefined ? '' : ` of ${formatCount(Math.round(limit))}`;
      return `from ${formatDate(from)}, ${counted(Math.ceil(amount), unit)}${against}`;
    });
  return (
    <Row accessible role="img" aria-label={`${label}: ${spoken.join('; ') || 'none'}`} style={styles.chart}>
      <View style={styles.axis}>
        <Text kind="caption">{formatCount(top)}</Text>
        <Text kind="caption">0</Text>
      </View>
      <View style={styles.fill}>
        <View style={[styles.plot, { gap: weeks.length > MOST_WIDE_BARS ? 1 : space.tight }]}>
          {weeks.map(({ from, amount, limit }) => (
            <View key={from} style={styles.fill}>
              {bar(limit, colours.controlEdge)}
              {amount > limit && bar(amount, colours.danger)}
              {bar(Math.min(amount, limit ?? amount), colours.cream)}
            </View>
          ))}
        </View>
        <Row style={styles.ends}>
          <Text kind="caption">{formatDate(weeks[0].from)}</Text>
          <Text kind="caption">{formatDate(weeks.at(-1).to)}</Text>
        </Row>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  axis: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  fill: { flex: 1 },
  plot: { flexDirection: 'row', height: HEIGHT + 1, borderBottomWidth: 1, borderColor: colours.controlEdge },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  ends: { justifyContent: 'space-between', marginTop: space.tight },
});

export default memo(WeeksChart);
