import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, space } from '../../theme';
import { badgesOf } from '../../utils/map/colourings';
import Text from '../Text';
import { badgeSvg, pinSvg } from './marker-faces';
import MarkerImage from './MarkerImage';

const wordsOf = ({ group }) =>
  badgesOf(group)
    .map(({ id }) => id)
    .join();

/** What the pins of a `group` of sites mean under a `colouring`. A badge is explained once a site has it. */
const MapLegend = ({ colouring, group }) => {
  const entries = [
    ...colouring.states.map((state) => ({ title: state.title, svg: pinSvg({ state }) })),
    ...badgesOf(group, colouring).map((badge) => ({ title: badge.title, svg: badgeSvg(badge) })),
  ];
  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      {entries.map(({ title, svg }) => (
        <View key={svg} style={styles.entry}>
          <MarkerImage svg={svg} size={20} />
          <Text kind="caption">{title}</Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gap,
    maxWidth: '100%',
    paddingVertical: space.tight,
    paddingHorizontal: space.gap,
    borderRadius: radii.tile,
    backgroundColor: colours.card,
    pointerEvents: 'none',
  },
  entry: { flexDirection: 'row', alignItems: 'center' },
});

export default memo(MapLegend, (a, b) => a.colouring === b.colouring && wordsOf(a) === wordsOf(b));
