import { distanceM, writePoint } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import PinMap from '../../components/map/PinMap';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useIsPending, useRecord, useZone } from '../../hooks/useLocal';
import { findMe } from '../../services/position';
import { usePosition } from '../../stores/position.store';
import { colours, radii } from '../../theme';
import { formatDistance, formatWhen } from '../../utils/format';

const Fact = ({ icon, children }) =>
  children ? (
    <Row>
      <Icon name={icon} size={18} colour={colours.meta} />
      <Text selectable style={styles.fact}>
        {children}
      </Text>
    </Row>
  ) : null;

const SiteSummary = ({ site, lastVisit }) => {
  const region = useRecord('regions', site.regionId);
  const isPending = useIsPending(site.id);
  const zone = useZone();
  const me = usePosition((position) => position.point);
  const locate = useMutation({ mutationFn: () => findMe() });
  return (
    <Card>
      <PinMap point={site} radiusM={site.radiusM} style={styles.map} />
      <Row wrap>
        <Badge title={region?.name ?? 'No region'} colour={region?.colour ?? colours.pending} />
        {site.type ? <Badge title={site.type} colour={colours.cream} /> : null}
        {isPending && <Badge title="Pending sync" colour={colours.warning} />}
      </Row>
      <Fact icon="pricetag-outline">{site.code}</Fact>
      <Fact icon="home-outline">{site.address}</Fact>
      <Fact icon="location-outline">{`${writePoint(site)} · ${site.radiusM} m radius`}</Fact>
      <Fact icon="time-outline">{lastVisit && `Last visited ${formatWhen(lastVisit.at, zone)}`}</Fact>
      <Fact icon="walk-outline">{me && `${formatDistance(distanceM(me, site))} from you`}</Fact>
      {!me && (
        <Button
          title="Distance from me"
          icon="locate"
          look="link"
          busy={locate.isPending}
          onPress={() => locate.mutate()}
        />
      )}
      <Notice>
        {!me && locate.isSuccess && 'Your position is not available. Allow location access and try again.'}
      </Notice>
    </Card>
  );
};

const styles = StyleSheet.create({
  map: { height: 170, borderRadius: radii.tile, overflow: 'hidden' },
  fact: { flex: 1 },
});

export default SiteSummary;
