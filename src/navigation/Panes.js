import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PaneContext } from '../components/pane-context';
import { useIsDesk } from '../hooks/useDesk';
import { useKey } from '../hooks/useKey';
import { colours, sizes, surfaces } from '../theme';
import Layer from './Layer';
import { panesOf } from './panel-router';
import { usePanelFocus } from './usePanelFocus';

const PANEL_WIDTH = { narrow: 360, wide: 400 };

const Pane = ({ isFirst, panelsToClose, navigation, children, ...layer }) => {
  const place = useMemo(
    () => ({ isFirst, onClose: panelsToClose ? () => navigation.pop(panelsToClose) : undefined }),
    [isFirst, panelsToClose, navigation],
  );
  useKey('Escape', layer.isShown && place.onClose);
  const focusable = usePanelFocus(layer.isShown && Boolean(panelsToClose));
  return (
    <Layer {...layer} {...focusable}>
      <PaneContext value={place}>{children}</PaneContext>
    </Layer>
  );
};

/** Shows a stack's last page and, at a desk, the last panel opened from it. */
const Panes = ({ screens, state: { routes }, descriptors }) => {
  const isDesk = useIsDesk();
  const width = useWindowDimensions().width >= sizes.wideDesk ? PANEL_WIDTH.wide : PANEL_WIDTH.narrow;
  const isPanel = (name) => isDesk && Boolean(screens[name]?.panel);
  const { pageAt, panels } = panesOf(routes, isPanel);

  const layoutOf = (name, at) =>
    isPanel(name)
      ? {
          role: 'complementary',
          isShown: at === routes.length - 1,
          isFirst: at === pageAt + 1,
          panelsToClose: Math.max(0, at - pageAt),
          style: [styles.panel, { width }],
        }
      : {
          role: 'main',
          isShown: at === pageAt,
          isFirst: isDesk && at === 1 && Boolean(screens[name]?.menu),
          style: at === pageAt && panels.length > 0 && { right: width },
        };

  return (
    <View style={styles.panes}>
      {routes.map(({ key, name }, at) => (
        <Pane key={key} navigation={descriptors[key].navigation} {...layoutOf(name, at)}>
          {descriptors[key].render()}
        </Pane>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1 },
  panel: { ...surfaces.unringed, left: 'auto', borderLeftWidth: 1, borderLeftColor: colours.controlEdge },
});

export default Panes;
