import { counted, formatCount } from '@field-service/rules';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useLocal } from '../../../hooks/useLocal';
import { colours, radii } from '../../../theme';

/** The server saves in chunks, so progress is the number of sites that have reached this device since the start. */
const ImportProgress = ({ total }) => {
  const sites = useLocal(['live-site-count'], ['locations'], (records) => records.liveLocations);
  const [before] = useState(sites);
  const added = Math.max(0, Math.min(total, sites - before));
  return (
    <Card title="Importing">
      <ActivityIndicator color={colours.cream} />
      <Text centred>{total ? `${formatCount(added)} of ${counted(total, 'site')} added` : 'Updating sites…'}</Text>
      {total > 0 && (
        <View
          role="progressbar"
          aria-label="Import progress"
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={added}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(100 * added) / total}%` }]} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.badge, backgroundColor: colours.controlEdge, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: colours.cream },
});

export default ImportProgress;
