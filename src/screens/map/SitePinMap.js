import { StyleSheet } from 'react-native';
import PinMap from '../../components/map/PinMap';
import { useIsShown } from '../../hooks/useIsShown';
import { useMapLayers } from '../../hooks/useMapLayers';
import { space } from '../../theme';
import LayerSwitch from './LayerSwitch';

/** A PinMap over this person's layer, which can be switched while the pin is being placed. */
const SitePinMap = (props) => (
  <PinMap layer={useMapLayers().layer} isCovered={!useIsShown()} {...props}>
    {props.onChange && <LayerSwitch style={styles.corner} />}
  </PinMap>
);

const styles = StyleSheet.create({ corner: { position: 'absolute', top: space.tight, right: space.tight } });

export default SitePinMap;
