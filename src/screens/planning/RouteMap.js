import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { canShowMap } from '../../components/map/map-support';
import { surfaces } from '../../theme';
import SitesMap from '../map/SitesMap';

const NO_SITES = new Set();

/** One route's line and numbered stops. */
const RouteMap = ({ stops, start }) => {
  const routes = useMemo(() => [{ id: 'route', start, stops }], [start, stops]);
  if (!canShowMap()) return null;
  return (
    <View style={styles.frame}>
      <SitesMap
        siteIds={NO_SITES}
        routes={routes}
        fitKey={stops
          .map(({ id }) => id)
          .sort()
          .join()}
      />
    </View>
  );
};

const styles = StyleSheet.create({ frame: { ...surfaces.card, height: 260, overflow: 'hidden' } });

export default RouteMap;
