import { counted } from '@field-service/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chooser from '../../components/Chooser';
import MapLegend from '../../components/map/MapLegend';
import SiteMap from '../../components/map/SiteMap';
import Text from '../../components/Text';
import { useTeammates } from '../../hooks/useTeammates';
import { tell } from '../../services/platform/toast';
import { usePosition } from '../../stores/position.store';
import { changeFilters, moveMap, resizeMap, useSiteFilters } from '../../stores/site-filters.store';
import { space } from '../../theme';
import { byName } from '../../utils/format';
import { boundsAround } from '../../utils/map/map-bounds';
import { clusterRegions, clusterSites, fitGroup, isOneSpot, markerAt, viewportOf } from '../../utils/map/map-markers';
import { detailOf, NO_FILTERS } from '../../utils/sites/site-search';
import { sitesIn } from '../../utils/sites/site-tree';
import MapOverlay from './MapOverlay';
import { addToRoute, useLocate } from './site-actions';

const AROUND_PERSON_M = 2000;

const goTo = (person) => moveMap(boundsAround(person, AROUND_PERSON_M));
const keepView = (view) => useSiteFilters.setState({ view });

const SpotChooser = ({ sites, onChoose, onClose }) => (
  <Chooser
    title={`${counted(sites.length, 'site')} here`}
    options={sites.map(({ id, name, location, tasks }) => ({
      value: id,
      title: name,
      detail: [detailOf(location), counted(tasks.length, 'open task')].filter(Boolean).join(' · '),
    }))}
    onChoose={(id) => onChoose(sites.find((site) => site.id === id))}
    onClose={onClose}
  />
);

/** Where the map is to go. A map behind another screen has no size to fit to, so this waits for the user's return. */
const useTarget = () => {
  const wanted = useSiteFilters((state) => state.target);
  const [target, setTarget] = useState(wanted);
  if (useIsFocused() && target !== wanted) setTarget(wanted);
  return target?.view;
};

const MapPane = ({ matches, regions, isAlone }) => {
  const navigation = useNavigation();
  const windowSize = useWindowDimensions();
  const mapSize = useSiteFilters((state) => state.mapSize);
  const [spot, setSpot] = useState(null);
  const lastView = useSiteFilters((state) => state.view);
  const byRegion = useSiteFilters((state) => state.byRegion);
  const me = usePosition(({ point }) => point);
  const teammates = useTeammates();
  const target = useTarget();
  const { locating, locate } = useLocate(goTo);

  const { width, height } = mapSize ?? windowSize;
  const view = useMemo(() => lastView ?? fitGroup(matches), [lastView, matches]);
  const viewport = useMemo(() => viewportOf(view, { width, height }), [view, width, height]);
  const markers = useMemo(
    () => (byRegion ? clusterRegions(matches, regions, viewport) : clusterSites(matches, viewport)),
    [byRegion, matches, regions, viewport],
  );

  const open = ({ id }) => navigation.navigate('LocationDetail', { id });
  const pick = ({ group, count }, onChoose) =>
    count > 1 ? setSpot({ sites: sitesIn(group).sort(byName), onChoose }) : onChoose(group);
  const press = (marker) => {
    if (marker.region) {
      useSiteFilters.setState({ byRegion: false });
      changeFilters({ regionId: marker.region.id });
    } else if (isOneSpot(marker.group)) pick(marker, open);
    else moveMap(fitGroup(marker.group));
  };
  const hold = (point) => {
    const marker = markerAt(markers, point, viewport);
    if (marker && isOneSpot(marker.group)) pick(marker, addToRoute);
    else if (marker) tell('Zoom in, then hold a pin to add it to the route.');
  };

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => resizeMap(nativeEvent.layout)}>
        <SiteMap
          markers={markers}
          view={view}
          target={target}
          me={me}
          teammates={teammates}
          onTeammatePress={goTo}
          onViewChange={keepView}
          onPress={press}
          onLongPress={hold}
        />
        <View style={styles.tools}>
          <Button
            title="Fit to sites"
            icon="scan"
            iconOnly
            look="secondary"
            disabled={!matches}
            onPress={() => moveMap(fitGroup(matches))}
          />
          <Button title="Show my position" icon="locate" iconOnly look="secondary" busy={locating} onPress={locate} />
        </View>
        {!matches && isAlone && (
          <Card style={styles.nothing}>
            <Text kind="strong" centred>
              No sites match
            </Text>
            <Button title="Clear filters" onPress={() => changeFilters(NO_FILTERS)} />
          </Card>
        )}
        <MapOverlay />
      </View>
      <MapLegend />
      {spot && <SpotChooser {...spot} onClose={() => setSpot(null)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { position: 'absolute', top: space.gap, right: space.gap, gap: space.gap },
  nothing: { position: 'absolute', top: space.gap, alignSelf: 'center' },
});

export default memo(MapPane);
