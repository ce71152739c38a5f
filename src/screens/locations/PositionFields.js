import { distanceM, LIMITS, parsePoint } from '@field-service/rules';
import Slider from '@react-native-community/slider';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import PinMap from '../../components/map/PinMap';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useAll } from '../../hooks/useLocal';
import { findMe } from '../../services/position';
import { usePosition } from '../../stores/position.store';
import { colours, radii, sizes } from '../../theme';

const SAME_SPOT_M = 25;
// Sites further north or south than this cannot be on the same spot, which spares working out their distance.
const SAME_SPOT_DEGREES = 0.001;

const isOnSpot = (site, point) =>
  Math.abs(site.lat - point.lat) < SAME_SPOT_DEGREES && distanceM(site, point) <= SAME_SPOT_M;

/** The pin, its coordinates and its radius. `town` names the town whose centre the pin still marks. */
const PositionFields = ({ control, siteId, coordinates, town, onPlace }) => {
  const { field: radius } = useController({ control, name: 'radiusM' });
  const sites = useAll('locations');
  const me = usePosition((position) => position.point);
  const point = useMemo(() => parsePoint(coordinates), [coordinates]);
  const neighbour = useMemo(
    () => point && sites.find((site) => !site.deleted && site.id !== siteId && isOnSpot(site, point)),
    [point, sites, siteId],
  );
  const locate = useMutation({ mutationFn: () => findMe(), onSuccess: (found) => found && onPlace(found) });

  return (
    <>
      <PinMap
        point={point}
        radiusM={radius.value}
        onChange={onPlace}
        fallbackCentre={me ?? sites.find((site) => !site.deleted)}
        style={styles.map}
      />
      <Text kind="caption">Tap the map or drag the pin.</Text>
      <Notice colour={colours.warning}>{town && `The pin is at the centre of ${town}. Move it to the site.`}</Notice>
      <Notice colour={colours.warning}>
        {neighbour &&
          `${neighbour.name} is ${distanceM(neighbour, point)} m from here. Check that this is a different site.`}
      </Notice>
      <Field
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="52.1, -1.3 or a Google Maps link"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        title="Use my position"
        icon="locate"
        look="secondary"
        busy={locate.isPending}
        onPress={() => locate.mutate()}
      />
      <Notice>
        {locate.isSuccess && !locate.data && 'Your position is not available. Allow location access, or tap the map.'}
      </Notice>
      <Text kind="secondary">{`Proximity radius: ${radius.value} m`}</Text>
      <Slider
        accessibilityLabel="Proximity radius"
        aria-valuemin={LIMITS.minRadiusM}
        aria-valuemax={LIMITS.maxRadiusM}
        aria-valuenow={radius.value}
        minimumValue={LIMITS.minRadiusM}
        maximumValue={LIMITS.maxRadiusM}
        step={10}
        value={radius.value}
        onValueChange={(metres) => radius.onChange(Math.round(metres))}
        minimumTrackTintColor={colours.cream}
        maximumTrackTintColor={colours.inputEdge}
        thumbTintColor={colours.cream}
        style={styles.slider}
      />
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radii.tile, overflow: 'hidden' },
  slider: { height: sizes.target },
});

export default PositionFields;
