import { distanceM, LIMITS } from '@field-service/rules';
import Slider from '@react-native-community/slider';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import { canShowMap, NO_MAP } from '../../components/map/map-support';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useAll } from '../../hooks/useLocal';
import { useSiteFilters } from '../../stores/site-filters.store';
import { colours, sizes } from '../../theme';
import { formatDistance } from '../../utils/format';
import { fitBounds } from '../../utils/map/map-bounds';
import { useLocate } from '../map/site-actions';
import SitePinMap from '../map/SitePinMap';

const ROUGH_PLACES = { town: 'at the centre of', street: 'somewhere on' };
const SAME_SPOT_M = 25;
// Sites further north or south than this cannot be on the same spot, which spares working out their distance.
const SAME_SPOT_DEGREES = 0.001;

const closestOnSpot = (sites, point, ownId) =>
  sites
    .filter((site) => Math.abs(site.lat - point.lat) < SAME_SPOT_DEGREES && !site.deleted && site.id !== ownId)
    .map((site) => ({ name: site.name, metres: distanceM(site, point) }))
    .filter(({ metres }) => metres <= SAME_SPOT_M)
    .sort((a, b) => a.metres - b.metres)[0];

/** The pin, its radius and its coordinates. `match` is the address match that the pin still marks. */
const PositionFields = ({ control, siteId, point, match, onPlace }) => {
  const { field: radius } = useController({ control, name: 'radiusM' });
  const sites = useAll('locations');
  const [emptyView] = useState(
    () => useSiteFilters.getState().view ?? fitBounds(sites.filter((site) => !site.deleted)),
  );
  const neighbour = useMemo(() => point && closestOnSpot(sites, point, siteId), [point, sites, siteId]);
  const { locating, locate } = useLocate(onPlace);

  return (
    <>
      <SitePinMap point={point} radiusM={radius.value} onChange={onPlace} emptyView={emptyView} style={styles.map} />
      <Text kind="caption">{canShowMap() ? 'Tap the map or drag the pin.' : NO_MAP}</Text>
      <Notice colour={colours.warning}>
        {ROUGH_PLACES[match?.precision] &&
          `The pin is ${ROUGH_PLACES[match.precision]} ${match.label}. Move it to the site.`}
      </Notice>
      <Notice colour={colours.warning}>
        {neighbour &&
          `${neighbour.name} is ${formatDistance(neighbour.metres)} from here. Check that this is a different site.`}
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
      <Field
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="52.1, -1.3 or a map link"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button title="Use my position" icon="locate" look="secondary" busy={locating} onPress={locate} />
    </>
  );
};

const styles = StyleSheet.create({ map: { height: 260 }, slider: { height: sizes.target } });

export default PositionFields;
