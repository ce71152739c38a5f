import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { colours, space } from '../../theme';
import { regionOf } from '../../utils/map/map-bounds';
import Text from '../Text';

// The phones' tile layer fills in only {z}, {x} and {y}.
const templateOf = (url) => url.replace('{s}', 'a').replace('{r}', '').replace('{-y}', '{y}');

const MountedMap = ({ bounds, layer, children, ...props }) => {
  const [initialRegion] = useState(() => regionOf(bounds));
  const { url, credit, isSatellite } = layer ?? {};
  return (
    <>
      <MapView
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapType={isSatellite ? 'hybrid' : 'standard'}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        {...props}
      >
        {url && <UrlTile key={url} urlTemplate={templateOf(url)} flipY={url.includes('{-y}')} zIndex={-1} />}
        {children}
      </MapView>
      {credit ? (
        <Text kind="caption" style={styles.credit}>
          {credit}
        </Text>
      ) : null}
    </>
  );
};

/**
 * The phone's own map over a `layer`, opened on `bounds`. Android makes a new map each time that its screen is
 * uncovered and never frees the last, so there it is unmounted while it `isCovered`.
 */
const NativeMap = ({ isCovered, ...props }) =>
  isCovered && Platform.OS === 'android' ? null : <MountedMap {...props} />;

const styles = StyleSheet.create({
  credit: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: space.tight, backgroundColor: colours.card },
});

export default NativeMap;
