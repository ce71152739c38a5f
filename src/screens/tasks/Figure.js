import { formatCount } from '@field-service/rules';
import { StyleSheet } from 'react-native';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, space, surfaces } from '../../theme';

/** A count of tasks that opens its list. Only a count above zero takes its `colour`. */
const Figure = ({ title, count, colour, of, selected, onPress }) => (
  <Touch
    label={`${of ? `${of}, ` : ''}${title}: ${formatCount(count)}`}
    style={[styles.figure, selected && styles.selected]}
    onPress={onPress}
  >
    <Text kind="section" numberOfLines={1} colour={selected ? colours.onCream : count ? colour : colours.meta}>
      {formatCount(count)}
    </Text>
    <Text kind="caption" colour={selected && colours.onCream}>
      {title}
    </Text>
  </Touch>
);

const styles = StyleSheet.create({
  figure: {
    ...surfaces.card,
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.tight,
    borderRadius: radii.tile,
    borderColor: colours.controlEdge,
  },
  selected: { backgroundColor: colours.cream },
});

export default Figure;
