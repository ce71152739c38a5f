import { Image, StyleSheet, View } from 'react-native';
import { colours, space } from '../../theme';
import { PIN_IMAGES } from '../../theme/pin-images';
import Text from '../Text';

const ENTRIES = [
  ['Pending', PIN_IMAGES.pending],
  ['Active', PIN_IMAGES.active],
  ['No open tasks', PIN_IMAGES.completed],
  ['Overdue', PIN_IMAGES.pendingOverdue],
];

const MapLegend = () => (
  <View role="group" aria-label="Legend" style={styles.legend}>
    {ENTRIES.map(([title, image]) => (
      <View key={title} style={styles.entry}>
        <Image source={image} alt="" aria-hidden style={styles.pin} />
        <Text kind="caption">{title}</Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',

    paddingVertical: space.tight,
    backgroundColor: colours.card,
  },
  entry: { flexDirection: 'row', alignItems: 'center' },
  pin: { width: 18, height: 18 },
});

export default MapLegend;
