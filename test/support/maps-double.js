// A map that reports each region it is sent to. Its markers behave as the library's do: screen readers get only their
// `title`, and on iOS only a sized child view is drawn. A marker that could not be seen or named cannot be found.

jest.mock('react-native-maps', () => {
  const { Children, createElement, useImperativeHandle } = require('react');
  const { Platform, Pressable, StyleSheet, View } = require('react-native');
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({
      animateToRegion: (region) => props.onRegionChangeComplete?.(region, {}),
      animateCamera: () => {},
    }));
    return createElement(View, props);
  };
  const isSized = (child) => ['width', 'height'].every((side) => StyleSheet.flatten(child.props.style)?.[side] > 0);
  const Marker = ({ title, accessibilityLabel, children, ...props }) => {
    const views = Children.toArray(children);
    const isDrawn = views.length ? views.some(isSized) : !(props.image && Platform.OS === 'ios');
    return isDrawn ? createElement(Pressable, { role: 'button', accessibilityLabel: title, ...props }) : null;
  };
  const UrlTile = (props) => createElement(View, { testID: 'map-tiles', ...props });
  return { __esModule: true, default: MapView, Marker, UrlTile, Callout: View, Circle: View, Polyline: View };
});

jest.mock('../../src/components/map/map-support', () => ({
  ...jest.requireActual('../../src/components/map/map-support'),
  canShowMap: jest.fn(() => true),
}));
