import { distanceM, writePoint } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import { canShowMap } from '../../components/map/map-support';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useRecord, useZone } from '../../hooks/useLocal';
import { usePosition } from '../../stores/position.store';
import { colours, space, surfaces } from '../../theme';
import { formatDistance, formatWhen } from '../../utils/format';
import { showOnMap, useLocate } from '../map/site-actions';
import SitePinMap from '../map/SitePinMap';
import PendingBadge from '../shared/PendingBadge';

// The header holds about one letter of the name for this much of the window's width, and cuts off the rest.
const POINTS_PER_LETTER = 11;

const Detail = (props) => (props.children ? <Fact kind="body" selectable {...props} /> : null);

const Distance = ({ site }) => {
  const me = usePosition(({ point }) => point);
  const { locating, locate } = useLocate();
  if (me) return <Detail icon="walk-outline">{`${formatDistance(distanceM(me, site))} from you`}</Detail>;
  return (
    <Touch label="Distance from me" disabled={locating} style={styles.ask} onPress={locate}>
      <Detail icon="walk-outline" selectable={false} style={styles.link}>
        {locating ? 'Finding your position…' : 'Distance from me'}
      </Detail>
    </Touch>
  );
};

/** A site's map and facts, with its actions between them as `children`. */
const SiteSummary = ({ site, lastVisit, children }) => {
  const navigation = useNavigation();
  const region = useRecord('regions', site.regionId);

  const zone = useZone();
  const { width } = useWindowDimensions();
  return (
    <>
      {site.name.length > width / POINTS_PER_LETTER && (
        <Text kind="strong" selectable>
          {site.name}
        </Text>
      )}
      {canShowMap() && (
        <View>
          <SitePinMap point={site} radiusM={site.radiusM} style={styles.map} />
          {!site.deleted && (
            <Button
              title="Show on the map"
              icon="map-outline"
              iconOnly
              look="secondary"
              style={styles.expand}
              onPress={() => showOnMap(navigation, site.id)}
            />
          )}
        </View>
      )}
      {children}
      <Card>
        <Row wrap>
          <Badge
            title={region?.name ?? (site.regionId ? 'Outside your regions' : 'No region')}
            colour={region?.colour ?? colours.pending}
          />
          {site.type ? <Badge title={site.type} colour={colours.cream} /> : null}
          <PendingBadge id={site.id} />
        </Row>
        <Detail icon="pricetag-outline">{site.code}</Detail>
        <Detail icon="home-outline">{site.address}</Detail>
        <Detail icon="location-outline">{writePoint(site)}</Detail>
        <Detail icon="radio-button-on-outline">{`Alerts within ${site.radiusM} m`}</Detail>
        <Detail icon="time-outline">{lastVisit && `Last visited ${formatWhen(lastVisit.at, zone)}`}</Detail>
        <Distance site={site} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  map: { ...surfaces.card, height: 180 },
  expand: { position: 'absolute', top: space.gap, right: space.gap },

  ask: { justifyContent: 'center', marginVertical: -space.gap },
  link: { textDecorationLine: 'underline' },
});

export default SiteSummary;
