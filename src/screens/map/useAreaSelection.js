import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAreaKeys } from '../../components/map/area-keys';
import AreaPicker from '../../components/map/AreaPicker';
import Text from '../../components/Text';
import { useIsDesk } from '../../hooks/useDesk';
import { tell } from '../../services/platform/toast';
import { colours, radii, space } from '../../theme';
import { sitesInOutline } from '../../utils/map/map-area';
import { MapTool } from './MapTools';

const SHAPES = {
  box: { title: 'Select by box', icon: 'crop-outline', hint: 'Drag a box over the sites' },
  lasso: { title: 'Select by lasso', icon: 'pencil-outline', hint: 'Draw round the sites' },
};

/** The parts of a map that select by box or lasso: its `tools`, the `picker` that covers it, and a `hint`. */
export const useAreaSelection = ({ frame, group, viewport, size, onSelect }) => {
  const [chosen, setChosen] = useState(null);
  const stop = useCallback(() => setChosen(null), []);
  const { isShiftHeld } = useAreaKeys(frame, chosen && stop);
  // A finger draws a lasso as easily as a box, and a phone has no room for both.
  const offered = useIsDesk() ? ['box', 'lasso'] : ['lasso'];
  if (!onSelect || !group) return {};

  const select = (outline) => {
    const ids = sitesInOutline(group, outline, viewport, size).map(({ id }) => id);
    if (!ids.length) return tell('There are no sites in that area.');
    stop();
    return onSelect(ids, { add: isShiftHeld });
  };
  const shape = chosen ?? (isShiftHeld ? 'box' : null);
  return {
    picker: shape && <AreaPicker shape={shape} onDrawn={select} />,
    hint: chosen && (
      <Text kind="label" role="status" colour={colours.onCream} style={styles.hint}>
        {SHAPES[chosen].hint}
      </Text>
    ),
    tools: offered.map((id) => (
      <MapTool
        key={id}
        title={SHAPES[id].title}
        icon={SHAPES[id].icon}
        isOn={id === chosen}
        onPress={() => setChosen(id === chosen ? null : id)}
      />
    )),
  };
};

const styles = StyleSheet.create({
  hint: {
    paddingVertical: space.tight,
    paddingHorizontal: space.gap,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colours.cream,
    pointerEvents: 'none',
  },
});
