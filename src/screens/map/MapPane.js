import { counted } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import Chooser from '../../components/Chooser';
import MapLegend from '../../components/map/MapLegend';
import SiteMap from '../../components/map/SiteMap';
import { useTeammates } from '../../hooks/useTeammates';
import { useBasket } from '../../stores/basket.store';
import { usePosition } from '../../stores/position.store';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { sizes, space } from '../../theme';
import { boundsAround, fitBounds } from '../../utils/map-bounds';
import { clusterRegions, clusterSites, markerAt, shareOneSpot, viewportOf } from '../../utils/map-markers';
import SharingToggle from '../shared/SharingToggle';
import { addToRoute, locate } from './site-actions';

const AROUND_ME_M = 2000;

const optionOf = (site) => ({
  value: site.id,
  title: site.name,
  detail: [site.location.code, site.location.type, counted(site.openTasks, 'open task')].filter(Boolean).join(' · '),
});

const MapPane = ({ sites, regions, target, moveTo }) => {
  const navigation = useNavigation();
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const [choice, setChoice] = useState(null);
  const [locating, setLocating] = useState(false);
  const lastView = useSiteFilters((state) => state.view);
  const byRegion = useSiteFilters((state) => state.byRegion);
  const stops = useBasket(({ stopIds }) => stopIds.length);
  const me = usePosition(({ point }) => point);
  const teammates = useTeammates();

  const { width, height } = layout ?? windowSize;
  const view = useMemo(() => lastView ?? fitBounds(sites), [lastView, sites]);
  const viewport = useMemo(() => viewportOf(view, { width, height }), [view, width, height]);
  const markers = useMemo(
    () => (byRegion ? clusterRegions(sites, regions, viewport) : clusterSites(sites, viewport)),
    [byRegion, sites, regions, viewport],
  );

  const open = ({ id }) => navigation.navigate('LocationDetail', { id });
  const choose = (marker, onChoose) =>
    setChoice({
      title: `${counted(marker.sites.length, 'site')} here`,
      options: marker.sites.map(optionOf),
      onChoose: (id) => onChoose(marker.sites.find((site) => site.id === id)),
    });
  const press = (marker) => {
    if (marker.site) return open(marker.site);
    if (marker.regionId) {
      useSiteFilters.setState({ byRegion: false });
      return changeFilters({ regionId: marker.regionId });
    }
    return shareOneSpot(marker.sites) ? choose(marker, open) : moveTo(fitBounds(marker.sites));
  };
  const hold = (point) => {
    const marker = markerAt(markers, point, viewport);
    if (marker?.site) addToRoute(marker.site);
    else if (marker && shareOneSpot(marker.sites)) choose(marker, addToRoute);
  };
  const showMe = async () => {
    setLocating(true);
    const point = await locate();
    setLocating(false);
    if (point) moveTo(boundsAround(point, AROUND_ME_M));
  };
  const measure = ({ nativeEvent }) =>
    nativeEvent.layout.width && nativeEvent.layout.height && setLayout(nativeEvent.layout);

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={measure}>
        <SiteMap
          markers={markers}
          view={view}
          target={target}
          me={me}
          teammates={teammates}
          onTeammatePress={(teammate) => moveTo(boundsAround(teammate, AROUND_ME_M))}
          onViewChange={(bounds) => useSiteFilters.setState({ view: bounds })}
          onPress={press}
          onLongPress={hold}
        />
        <View style={styles.sharing}>
          <SharingToggle />
        </View>
        <View style={styles.tools}>
          <Button title="Fit to sites" icon="scan" iconOnly look="secondary" onPress={() => moveTo(fitBounds(sites))} />
          <Button title="Show my position" icon="locate" iconOnly look="secondary" busy={locating} onPress={showMe} />
        </View>
        {stops > 0 && (
          <Button
            title={`Route · ${counted(stops, 'stop')}`}
            icon="navigate"
            style={styles.basket}
            onPress={() => navigation.navigate('Tabs', { screen: 'Route' }, { pop: true })}
          />
        )}
      </View>
      <MapLegend />
      {choice && <Chooser {...choice} onClose={() => setChoice(null)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { position: 'absolute', top: space.gap, right: space.gap, gap: space.gap },
  sharing: { position: 'absolute', top: space.gap, right: sizes.target + 2 * space.gap },
  basket: { position: 'absolute', bottom: space.gap, right: space.gap },
});

export default MapPane;
