// A map that reports each region it is sent to, with markers that can be found by label and pressed.

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { Pressable, View } = require('react-native');
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion: (region) => props.onRegionChangeComplete?.(region, {}) }));
    return createElement(View, props);
  };
  const Marker = (props) => createElement(Pressable, { role: 'button', ...props });
  return { __esModule: true, default: MapView, Marker, Circle: View, Polyline: View };
});

jest.mock('../../src/components/map/map-support', () => ({
  ...jest.requireActual('../../src/components/map/map-support'),
  canShowMap: jest.fn(() => true),
}));
