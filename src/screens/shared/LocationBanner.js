import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useAlerts } from '../../stores/alerts.store';
import { usePosition } from '../../stores/position.store';
import { colours, space, surfaces } from '../../theme';

const WORDS = {
  denied: 'Location is not allowed, so proximity alerts are off and visits are unverified.',
  unasked: 'Allow location to get an alert near the sites of your tasks.',
};

/** Explains why there are no proximity alerts, until it is closed. */
const LocationBanner = ({ onPress }) => {
  const access = usePosition((position) => position.access);
  const { hasTasks, bannerClosed } = useAlerts();
  const words = (access === 'denied' || hasTasks) && WORDS[access];
  if (!words || bannerClosed) return null;
  const close = () => useAlerts.setState({ bannerClosed: true });
  return (
    <Row style={styles.bar}>
      <Touch label={words} accessibilityHint="Opens Settings" style={[surfaces.row, styles.fill]} onPress={onPress}>
        <Icon name="location-outline" size={16} colour={colours.warning} />
        <Text kind="caption" colour={colours.warning} style={styles.fill}>
          {words}
        </Text>
      </Touch>
      <Button title="Hide this message" icon="close" iconOnly look="link" onPress={close} />
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { paddingLeft: space.gutter, backgroundColor: colours.card },
  fill: { flex: 1 },
});

export default LocationBanner;
