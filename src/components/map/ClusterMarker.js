import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colours, radii, space } from '../../theme';
import { mapSizes } from '../../theme/map';
import Text from '../Text';
import { arcsOf, countOf, lookOf } from './cluster-look';
import DrawnMarker from './DrawnMarker';

const { cluster: SIDE, ring, badge, caption } = mapSizes;
const RADIUS = (SIDE - ring) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const RING = { cx: SIDE / 2, cy: SIDE / 2, r: RADIUS, strokeWidth: ring };

/** A count in a ring that shows the status mix, or in a region's colour above its name. */
const ClusterMarker = ({ marker, ...props }) => (
  <DrawnMarker look={lookOf(marker)} style={marker.name && styles.named} {...props}>
    <View style={styles.cluster}>
      <Svg width={SIDE} height={SIDE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} fill={colours.card} />
        {/* Each arc starts at the same place, and the shorter ones are drawn over the longer. */}
        {arcsOf(marker)
          .reverse()
          .map(({ colour, end }) => (
            <Circle key={colour} {...RING} fill="none" stroke={colour} strokeDasharray={[end * AROUND, AROUND]} />
          ))}
      </Svg>
      <Text kind="label" allowFontScaling={false} style={styles.count}>
        {countOf(marker)}
      </Text>
      {marker.mix.overdue > 0 && <View style={styles.overdue} />}
    </View>
    {marker.name && (
      <Text kind="caption" colour={colours.cream} numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {marker.name}
      </Text>
    )}
  </DrawnMarker>
);

const styles = StyleSheet.create({
  // As much room above as the name takes below, which keeps the ring on its point.
  named: { alignItems: 'center', paddingTop: caption.height },
  cluster: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  count: { fontSize: 12 },
  overdue: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: badge,
    height: badge,
    borderRadius: badge / 2,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.danger,
  },
  name: {
    maxWidth: caption.width,
    lineHeight: caption.height,
    paddingHorizontal: space.tight,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colours.card,
  },
});

export default ClusterMarker;
