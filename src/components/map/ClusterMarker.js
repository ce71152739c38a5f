import { formatCount, TASK_STATUSES } from '@field-service/rules';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import Svg, { Circle } from 'react-native-svg';
import { colours } from '../../theme';
import { mapSizes } from '../../theme/map';
import Text from '../Text';

const DRAWING_MS = 400;
const CENTRE = mapSizes.cluster / 2;
const RADIUS = CENTRE - mapSizes.ring / 2;
const AROUND = 2 * Math.PI * RADIUS;
const RING = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: mapSizes.ring };

// Each arc starts at the same place, and the shorter ones are drawn over the longer.
const arcsOf = ({ mix, sites, colour }) => {
  if (colour) return [{ colour, length: AROUND }];
  let before = 0;
  return TASK_STATUSES.filter((status) => mix[status])
    .map((status) => ({ colour: colours[status], length: ((before += mix[status]) / sites.length) * AROUND }))
    .reverse();
};

/** A count in a ring that shows the status mix, or the region's colour. */
const ClusterMarker = ({ marker, ...props }) => {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker tracksViewChanges={!drawn} {...props}>
      <View collapsable={false} style={styles.cluster}>
        <Svg width={mapSizes.cluster} height={mapSizes.cluster} style={StyleSheet.absoluteFill}>
          <Circle {...RING} fill={colours.card} />
          {arcsOf(marker).map(({ colour, length }) => (
            <Circle key={colour} {...RING} fill="none" stroke={colour} strokeDasharray={[length, AROUND]} />
          ))}
        </Svg>
        <Text kind="label" allowFontScaling={false} style={styles.count}>
          {formatCount(marker.sites.length)}
        </Text>
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({
  cluster: { width: mapSizes.cluster, height: mapSizes.cluster, alignItems: 'center', justifyContent: 'center' },
  count: { fontSize: 12 },
});

export default ClusterMarker;
