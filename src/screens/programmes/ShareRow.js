import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, space } from '../../theme';
import { COMPLIANCE_STATES, percentUpToDate } from '../../utils/programmes/compliance';
import { describeCounts } from '../../utils/programmes/words';

/** The share of a programme's or a region's sites that are up to date, over a bar of their `counts` by state. */
const ShareRow = ({ title, detail, counts, onPress }) => {
  const share = counts.total ? `${percentUpToDate(counts)}% up to date` : 'No sites yet';
  return (
    <Touch label={`${title}, ${share}`} accessibilityHint={describeCounts(counts)} style={styles.row} onPress={onPress}>
      <Row>
        <View style={styles.words}>
          <Text kind="strong" numberOfLines={2}>
            {title}
          </Text>
          {detail ? <Text kind="secondary">{detail}</Text> : null}
        </View>
        <Text kind="label">{share}</Text>
        <Icon name="chevron-forward" size={16} colour={colours.meta} />
      </Row>
      {counts.total > 0 && (
        <>
          <View style={styles.bar}>
            {COMPLIANCE_STATES.filter(({ id }) => counts[id]).map(({ id, colour }) => (
              <View key={id} style={[styles.part, { flexGrow: counts[id], backgroundColor: colours[colour] }]} />
            ))}
          </View>
          <Text kind="caption">{describeCounts(counts)}</Text>
        </>
      )}
    </Touch>
  );
};

const styles = StyleSheet.create({
  row: { gap: space.tight, paddingVertical: space.tight },
  words: { flex: 1 },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.badge, overflow: 'hidden' },
  part: { minWidth: 3 },
});

export default ShareRow;
