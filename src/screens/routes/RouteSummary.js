import { counted, LIMITS } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { startAt } from '../../stores/basket.store';
import { colours } from '../../theme';
import { formatDistance } from '../../utils/format';
import SiteChooser from '../shared/SiteChooser';
import SaveRouteDialog from './SaveRouteDialog';

const HERE = 'Current position';

/** The route's length and start point, and what can be done with it. */
const RouteSummary = ({ plan }) => {
  const { stops, start, origin } = plan;
  const [choosing, setChoosing] = useState(false);
  const [savingFrom, setSavingFrom] = useState(null);
  const tooFew = stops.length < LIMITS.minStops;
  const extent = `${counted(stops.length, 'stop')}, in straight lines${origin ? '' : ' from the first stop'}`;
  return (
    <Card>
      <Text kind="figure" centred>{`approx. ${formatDistance(plan.totalKm * 1000)}`}</Text>
      <Text kind="secondary" centred>
        {tooFew ? 'Add another stop to optimise or save this route.' : extent}
      </Text>
      <MenuRow
        title={`From: ${start?.name ?? HERE}`}
        icon="locate"
        accessibilityHint="Changes the start point"
        onPress={() => setChoosing(true)}
      />
      <Notice colour={colours.warning}>
        {plan.lost &&
          'Your position could not be found, so the route starts at its first stop. You can choose another start.'}
      </Notice>
      <Row wrap>
        <Button
          title="Optimise"
          look="secondary"
          busy={plan.locating}
          disabled={tooFew}
          style={styles.half}
          onPress={plan.optimise}
        />
        <Button
          title="Save route"
          look="secondary"
          disabled={tooFew || plan.locating}
          style={styles.half}
          onPress={async () => setSavingFrom(await plan.findStart())}
        />
      </Row>

      {choosing && (
        <SiteChooser title="Start point" noneTitle={HERE} onChoose={startAt} onClose={() => setChoosing(false)} />
      )}
      {savingFrom && (
        <SaveRouteDialog
          origin={savingFrom}
          startLocationId={start?.id}
          stops={stops}
          onClose={() => setSavingFrom(null)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 110 } });

export default RouteSummary;
