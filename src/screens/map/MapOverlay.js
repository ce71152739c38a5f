import { counted } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useBasket } from '../../stores/basket.store';
import { sizes, space } from '../../theme';
import SharingToggle from '../shared/SharingToggle';
import { openTab } from './site-actions';

/** The room that a list leaves at its end, so that its last row can be scrolled clear of these controls. */
export const OVERLAY_HEIGHT = 2 * sizes.target + 4 * space.gap;

/** What floats over every state of the Map tab: the route basket's count, and the position-sharing switch. */
const MapOverlay = () => {
  const navigation = useNavigation();
  const stops = useBasket(({ stopIds }) => stopIds.length);
  return (
    <View style={styles.corner}>
      {stops > 0 && (
        <Button
          title={`Route · ${counted(stops, 'stop')}`}
          icon="navigate"
          style={styles.basket}
          onPress={() => openTab(navigation, 'Route')}
        />
      )}
      <SharingToggle />
    </View>
  );
};

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: space.gap,
    // Above the map's credit.
    bottom: space.dialog,
    alignItems: 'flex-end',
    gap: space.gap,
    pointerEvents: 'box-none',
  },
  basket: { minHeight: sizes.target },
});

export default MapOverlay;
