import { counted, LIMITS } from '@field-service/rules';
import { useRef, useState } from 'react';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useChoices, useReady } from '../../hooks/useLocal';
import { warn } from '../../services/platform/toast';
import { addStops } from '../../stores/basket.store';
import { colours } from '../../theme';
import RouteMap from '../planning/RouteMap';
import FirstSync from '../shared/FirstSync';
import SiteChooser from '../shared/SiteChooser';
import RouteSummary from './RouteSummary';
import SavedRoute from './SavedRoute';
import SegmentButtons from './SegmentButtons';
import StopRow from './StopRow';
import { ROUTE_FULL, useRoutePlan } from './useRoutePlan';

const RouteScreen = ({ navigation }) => {
  const ready = useReady();
  const plan = useRoutePlan();
  const saved = useChoices('routes');
  const [dialog, setDialog] = useState(null);
  const scroller = useRef(null);
  const { stops, skipped } = plan;
  const close = () => setDialog(null);
  const add = (site) => {
    plan.dropSkipped();
    if (!addStops([site.id])) warn(ROUTE_FULL);
  };
  const clear = () => {
    close();
    plan.clear();
  };

  if (!ready) {
    return (
      <Page title="Route" tab>
        <FirstSync />
      </Page>
    );
  }
  const actions = stops.length + skipped > 0 && (
    <>
      <Button title="Clear route" icon="trash-outline" iconOnly look="secondary" onPress={() => setDialog('clear')} />
      {stops.length > 0 && <Button title="Add stop" icon="add" iconOnly onPress={() => setDialog('add')} />}
    </>
  );
  return (
    <Page
      title="Route"
      tab
      actions={actions}
      footer={stops.length > 0 && <SegmentButtons plan={plan} />}
      scrollRef={scroller}
    >
      <Notice colour={colours.warning}>{skipped > 0 && `This route skips ${counted(skipped, 'deleted site')}.`}</Notice>
      <Notice colour={colours.warning}>
        {plan.unfitted > 0 &&
          `Today’s plan has more sites than the ${LIMITS.maxStops} that a route holds. As you finish stops, add today’s sites again from your tasks.`}
      </Notice>
      {stops.length > 0 && <RouteMap stops={stops} start={plan.start} />}
      {stops.length ? (
        <RouteSummary plan={plan} />
      ) : (
        <EmptyState
          icon="navigate-outline"
          title="No stops yet"
          hint={`Add ${LIMITS.minStops} to ${LIMITS.maxStops} sites here, or press and hold their pins on the map.`}
        >
          <Button title="Add stop" icon="add" onPress={() => setDialog('add')} />
        </EmptyState>
      )}
      {stops.map((stop, index) => (
        <StopRow
          key={stop.id}
          stop={stop}
          number={index + 1}
          from={index ? stops[index - 1] : plan.origin}
          isDone={plan.doneIds.has(stop.id)}
          isLast={index === stops.length - 1}
          onOpen={() => navigation.navigate('LocationDetail', { id: stop.id })}
          onMove={(step) => plan.move(index, step)}
          onRemove={() => plan.remove(index)}
        />
      ))}
      {saved.length > 0 && (
        <Text kind="section" role="heading">
          Saved routes
        </Text>
      )}
      {saved.map((route) => (
        <SavedRoute key={route.id} route={route} onOpened={() => scroller.current?.scrollTo({ y: 0 })} />
      ))}
      {dialog === 'add' && (
        <SiteChooser title="Add a stop" except={stops.map(({ id }) => id)} onChoose={add} onClose={close} />
      )}
      {dialog === 'clear' && (
        <Confirm
          title="Clear this route?"
          message="Its stops are removed. Saved routes stay."
          action="Clear stops"
          onConfirm={clear}
          onClose={close}
        />
      )}
    </Page>
  );
};

export default RouteScreen;
