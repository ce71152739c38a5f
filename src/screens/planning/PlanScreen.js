import { formatCount } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipStrip from '../../components/ChipStrip';
import Confirm from '../../components/Confirm';
import { canShowMap } from '../../components/map/map-support';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useIsDesk } from '../../hooks/useDesk';
import { useReady } from '../../hooks/useLocal';
import { colours, space } from '../../theme';
import { formatWeek, shortDay } from '../../utils/planning/days';
import FirstSync from '../shared/FirstSync';
import BoardGrid from './BoardGrid';
import BoardMap from './BoardMap';
import DayStops from './DayStops';
import PersonDialog from './PersonDialog';
import PlanBar from './PlanBar';
import PlanDialog from './PlanDialog';
import SkippedTasks from './SkippedTasks';
import UnplannedTasks from './UnplannedTasks';
import { useBoardView } from './useBoardView';

// In less, as beside a panel, seven days would break their words.
const ROOM_FOR_WEEK = 630;

const WeekButtons = ({ view: { days, today, turnWeek } }) => (
  <>
    <Button
      title="Previous week"
      icon="chevron-back"
      iconOnly
      look="link"
      disabled={days[0] === today}
      onPress={() => turnWeek(-1)}
    />
    <Text kind="label">{formatWeek(days)}</Text>
    <Button title="Next week" icon="chevron-forward" iconOnly look="link" onPress={() => turnWeek(1)} />
  </>
);

const DayChips = ({ view: { days, day: chosen, today, show } }) => (
  <ChipStrip bleed>
    {days.map((day) => (
      <Chip key={day} role="radio" title={shortDay(day, today)} selected={day === chosen} onPress={() => show(day)} />
    ))}
  </ChipStrip>
);

const MapOverTasks = ({ view }) => (
  <View style={styles.upwards}>
    <View style={styles.fill}>
      {view.cell ? <DayStops view={view} onClose={() => view.show(view.day)} /> : <UnplannedTasks view={view} />}
    </View>
    {canShowMap() && (
      <View style={styles.fill}>
        <BoardMap view={view} />
      </View>
    )}
  </View>
);

/** A phone has room for one day, and for one `pane` of it. */
const PhoneBoard = ({ view, grid, pane, onPane }) => {
  if (view.cell) return <MapOverTasks view={view} />;
  const panes = {
    people: 'People',
    tasks: `Unplanned · ${formatCount(view.unplanned.length)}`,
    ...(canShowMap() && { map: 'Routes' }),
  };
  return (
    <>
      <View style={styles.strips}>
        <ChipStrip bleed>
          {Object.entries(panes).map(([name, title]) => (
            <Chip key={name} role="radio" title={title} selected={name === pane} onPress={() => onPane(name)} />
          ))}
        </ChipStrip>
        {pane !== 'tasks' && <DayChips view={view} />}
      </View>
      <View style={styles.fill}>
        {pane === 'people' && grid}
        {pane === 'tasks' && <UnplannedTasks view={view} />}
        {pane === 'map' && <BoardMap view={view} />}
      </View>
    </>
  );
};

const PlanScreen = ({ navigation }) => {
  const [ready, isDesk, view] = [useReady(), useIsDesk(), useBoardView()];
  const [pane, setPane] = useState('people');
  const [dialog, setDialog] = useState({});
  const [hasRoom, setHasRoom] = useState(true);
  // A hidden screen has no width.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setHasRoom(layout.width >= ROOM_FOR_WEEK);
  const close = () => setDialog({});
  const showDay = (day) => {
    close();
    view.show(day);
    setPane('people');
  };

  if (!ready) {
    return (
      <Page title="Plan" onBack={navigation.goBack}>
        <FirstSync />
      </Page>
    );
  }
  const grid = (
    <BoardGrid
      view={view}
      isWide={isDesk && hasRoom}
      onOpenCell={(cell) => view.show(cell.day, cell === view.cell ? null : cell.member.userId)}
      onOpenPerson={({ id }) => setDialog({ memberId: id })}
    />
  );
  const isGridHidden = !isDesk && (pane !== 'people' || Boolean(view.cell));
  const person = view.rows.find(({ member }) => member.id === dialog.memberId)?.member;
  return (
    <Page fill width="100%" title="Plan" onBack={navigation.goBack} actions={<WeekButtons view={view} />}>
      <View style={styles.upwards}>
        <PlanBar
          view={view}
          onPlan={(span) => setDialog({ span })}
          onChooseDay={isGridHidden && (() => showDay(view.day))}
        />
        <SkippedTasks />
        {isDesk ? (
          <View style={styles.panes}>
            <View style={styles.grid} onLayout={measure}>
              {!hasRoom && (
                <View style={styles.dayStrip}>
                  <DayChips view={view} />
                </View>
              )}
              {grid}
            </View>
            <View style={styles.side}>
              <MapOverTasks view={view} />
            </View>
          </View>
        ) : (
          <View style={styles.fill}>
            <PhoneBoard view={view} grid={grid} pane={pane} onPane={setPane} />
          </View>
        )}
      </View>
      {dialog.span && <PlanDialog view={view} isWeek={dialog.span === 'week'} onProposed={showDay} onClose={close} />}
      {view.question && (
        <Confirm
          title="Give them this work?"
          message={view.question.warning}
          action="Plan it anyway"
          onConfirm={view.question.goAhead}
          onClose={view.dropQuestion}
        />
      )}
      {person && <PersonDialog view={view} member={person} onProposed={showDay} onClose={close} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Tab reaches the bar before the long list of tasks, and that before the map's many pins.
  upwards: { flex: 1, flexDirection: 'column-reverse' },
  panes: { flex: 1, flexDirection: 'row' },
  grid: { flex: 7, paddingTop: space.gap },
  side: { flex: 3, borderLeftWidth: 1, borderLeftColor: colours.controlEdge, backgroundColor: colours.table },
  dayStrip: { paddingBottom: space.gap, paddingHorizontal: space.gutter },
  strips: { gap: space.tight, paddingVertical: space.gap, paddingHorizontal: space.gutter },
});

export default PlanScreen;
