import { counted } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useCan, useNameOf, useRecord } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { openSavedRoute, useBasket } from '../../stores/basket.store';
import { space, surfaces } from '../../theme';
import { formatDistance } from '../../utils/format';
import PendingBadge from '../shared/PendingBadge';

const SavedRoute = ({ route, onOpened }) => {
  const [asking, setAsking] = useState(null);
  const { run } = useOperation();
  const mayDelete = useCan('route.delete', route);
  const author = useNameOf(route.createdBy);
  const startSite = useRecord('locations', route.startLocationId);
  const losesStops = useBasket(({ stopIds }) => stopIds.some((id) => !route.stopIds.includes(id)));
  const close = () => setAsking(null);
  const open = () => {
    close();
    openSavedRoute(route.stopIds, startSite);
    onOpened();
  };
  const remove = () => {
    close();
    run('route.delete', { id: route.id });
  };
  return (
    <Row style={styles.card}>
      <Touch label={`Open ${route.name}`} style={styles.words} onPress={losesStops ? () => setAsking('open') : open}>
        <Text kind="strong">{route.name}</Text>
        <Text kind="secondary">
          {`${counted(route.stopIds.length, 'stop')} · approx. ${formatDistance(route.totalKm * 1000)}`}
        </Text>
        {author && <Text kind="caption">{`Saved by ${author}`}</Text>}
      </Touch>
      <PendingBadge id={route.id} />
      {mayDelete && (
        <Button
          title={`Delete ${route.name}`}
          icon="trash-outline"
          iconOnly
          look="link"
          onPress={() => setAsking('delete')}
        />
      )}
      {asking === 'open' && (
        <Confirm
          title={`Open ${route.name}?`}
          message="It replaces the stops that you have now."
          action="Replace stops"
          onConfirm={open}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Confirm
          title={`Delete ${route.name}?`}
          message="It is removed for the whole team."
          action="Delete route"
          onConfirm={remove}
          onClose={close}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: { ...surfaces.card, paddingVertical: space.gap, paddingLeft: space.gutter, paddingRight: space.tight },
  words: { flex: 1, justifyContent: 'center' },
});

export default SavedRoute;
