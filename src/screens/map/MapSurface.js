import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapLegend from '../../components/map/MapLegend';
import SiteMap from '../../components/map/SiteMap';
import { useIsShown } from '../../hooks/useIsShown';
import { useMapLayers } from '../../hooks/useMapLayers';
import { useTeammates } from '../../hooks/useTeammates';
import { tell } from '../../services/platform/toast';
import { usePosition } from '../../stores/position.store';
import { byName } from '../../utils/format';
import { BY_TASK_STATUS } from '../../utils/map/colourings';
import { boundsAround, fitBounds } from '../../utils/map/map-bounds';
import { closerOn, fitGroup, isOneSpot, markerAt, viewportOf } from '../../utils/map/map-markers';
import { sitesIn } from '../../utils/sites/site-tree';
import LayerSwitch from './LayerSwitch';
import MapTools, { MapTool } from './MapTools';
import NoStreetsNote from './NoStreetsNote';
import { addToRoute, useLocate } from './site-actions';
import SpotChooser from './SpotChooser';
import TeammateDialog from './TeammateDialog';
import { useAreaSelection } from './useAreaSelection';
import { useMarkers } from './useMarkers';
import { usePanelPin } from './usePanelPin';

const AROUND_PERSON_M = 2000;
const ROOM_FOR_LEGEND = 460;
const NO_ROUTES = [];

/**
 * A `group` of sites on a map that follows a `camera`, with its tools. SitesMap describes the other props. `fit()` gives
 * the bounds of everything shown, and `coveredTop` is how much of the map lies under the screen's own controls.
 * More `tools` join those at the side, where a fit leaves room for them.
 */
const MapSurface = (props) => {
  const { camera, group, regions, selectedIds, routes = NO_ROUTES, colouring = BY_TASK_STATUS, coveredTop = 0 } = props;
  const {
    fit = () => fitGroup(group),
    withTeammates = false,
    onSelect,
    onPressSite,
    onPressRegion,
    tools,
    children,
  } = props;
  const navigation = useNavigation();
  const frame = useRef(null);
  const windowSize = useWindowDimensions();
  const size = camera.useStore((state) => state.mapSize) ?? windowSize;
  const view = camera.useStore((state) => state.view) ?? fit();
  const target = camera.useStore((state) => state.target?.view);
  const viewport = useMemo(() => viewportOf(view, size), [view, size]);

  const { layer } = useMapLayers();
  const isShown = useIsShown();
  const pin = usePanelPin({ group, routes, isShown });
  const me = usePosition(({ point }) => point);
  const teammates = useTeammates(withTeammates);
  const { markers, lines } = useMarkers({ group, regions, colouring, selectedIds, routes, teammates }, viewport);
  const area = useAreaSelection({ frame, group, viewport, size, onSelect });
  const { locating, locate } = useLocate((point) => camera.move(boundsAround(point, AROUND_PERSON_M)));
  const [tapped, setTapped] = useState(null);
  const [spot, setSpot] = useState(null);
  const [isLegendOpen, setLegendOpen] = useState(false);
  const [creditWrap, setCreditWrap] = useState(0);
  const isRoomy = size.width >= ROOM_FOR_LEGEND;

  const open = onPressSite ?? (({ id }) => navigation.navigate('LocationDetail', { id }));
  const pick = (marker, onChoose) =>
    marker.count > 1 ? setSpot({ sites: sitesIn(marker.group).sort(byName), onChoose }) : onChoose(marker.group);
  const press = (marker) => {
    if (marker.teammates) return setTapped(marker.teammates);
    if (marker.region && !marker.isShared) return onPressRegion(marker.region);
    const closer = closerOn(marker, viewport, size);
    if (closer) return camera.move(closer);
    return marker.stops ? marker.stops[0] && open(marker.stops[0]) : pick(marker, open);
  };
  const hold = (point) => {
    const ofSites = markers.filter((one) => one.group);
    const marker = markerAt(ofSites, point, viewport);
    if (marker && isOneSpot(marker.group)) pick(marker, props.onHoldSite ?? addToRoute);
    else if (marker && !props.onHoldSite) tell('Zoom in, then hold a pin to add it to the route.');
  };

  const notes = (
    <>
      {group && (isRoomy || isLegendOpen) && <MapLegend colouring={colouring} group={group} />}
      {area.hint || <NoStreetsNote viewport={viewport} mapHeight={size.height} />}
    </>
  );
  return (
    <View
      ref={frame}
      style={styles.fill}
      onLayout={({ nativeEvent }) => camera.resize({ ...nativeEvent.layout, coveredTop })}
    >
      <SiteMap
        markers={markers}
        lines={lines}
        layer={layer}
        isCovered={!isShown}
        view={view}
        target={target}
        pin={pin}
        me={me}
        onViewChange={camera.keepView}
        onPress={press}
        onLongPress={hold}
        onCreditWrap={setCreditWrap}
      />
      {area.picker}
      <MapTools top={coveredTop} notes={notes}>
        <MapTool
          title="Fit to sites"
          icon="scan"
          disabled={!group && !routes.length}
          onPress={() => camera.move(fit())}
        />
        <MapTool title="Show my position" icon="locate" busy={locating} onPress={locate} />
        <LayerSwitch />
        {tools}
        {area.tools}
        {group && !isRoomy && (
          <MapTool title="Show legend" icon="help" isOn={isLegendOpen} onPress={() => setLegendOpen(!isLegendOpen)} />
        )}
      </MapTools>
      <View style={[styles.overlays, { bottom: creditWrap }]}>{children}</View>
      {tapped && (
        <TeammateDialog
          teammates={tapped}
          onZoom={(people) => camera.move(fitBounds(people))}
          onClose={() => setTapped(null)}
        />
      )}
      {spot && <SpotChooser {...spot} onClose={() => setSpot(null)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  overlays: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});

export default MapSurface;
