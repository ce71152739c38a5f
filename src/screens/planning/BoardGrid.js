import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import List from '../../components/List';
import { useLatest } from '../../components/map/useLatest';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, space } from '../../theme';
import { formatDay, shortDay } from '../../utils/planning/days';
import BoardCell from './BoardCell';

// A row is seven cells, so drawing fewer rows ahead than usual opens the board sooner.
const DRAW_AHEAD = 80;

const DayHeads = ({ view: { days, day: chosen, today, show } }) => (
  <View style={styles.row}>
    <View style={styles.person} />
    {days.map((day) => (
      <Touch
        key={day}
        label={`All routes on ${formatDay(day)}`}
        style={[styles.column, styles.head, day === chosen && styles.chosenHead]}
        onPress={() => show(day)}
      >
        <Text kind="label" centred colour={day === chosen ? colours.onCream : undefined}>
          {shortDay(day, today)}
        </Text>
      </Touch>
    ))}
  </View>
);

const PersonRow = memo(function PersonRow({ row, onlyDay, chosenDay, isTarget, actions }) {
  const { member, colour, cells } = row;
  return (
    <View style={styles.row}>
      <Touch
        label={`Hours and absences of ${member.name}`}
        style={[styles.person, onlyDay && styles.roomyPerson]}
        onPress={() => actions.openPerson(member)}
      >
        <View style={[styles.dot, { backgroundColor: colour }]} />
        <Text kind="cell" numberOfLines={2} style={styles.column}>
          {member.name}
        </Text>
      </Touch>
      {cells
        .filter(({ day }) => !onlyDay || day === onlyDay)
        .map((cell, column) => (
          <View key={column} style={styles.column}>
            <BoardCell
              cell={cell}
              colour={colour}
              isChosen={cell.day === chosenDay}
              isTarget={isTarget}
              onPress={actions.press}
              onDrop={actions.drop}
            />
          </View>
        ))}
    </View>
  );
});

const Key = () => (
  <Text kind="caption" style={styles.key}>
    Hours are work + approximate travel / available. Choose a name for that person’s hours and absences.
  </Text>
);

/** People by days: the whole week if it `isWide`, and otherwise the chosen day. */
const BoardGrid = ({ view, isWide, onOpenCell, onOpenPerson }) => {
  const { rows, cell: chosen, ticked, tickedIds, openTasks, placeIn } = view;
  const latest = useLatest({
    press: (cell) => (ticked.length ? placeIn(cell, ticked) : onOpenCell(cell)),
    drop: (cell, taskId) => placeIn(cell, tickedIds.has(taskId) ? ticked : openTasks.filter(({ id }) => id === taskId)),
    openPerson: onOpenPerson,
  });
  // These never change, so that choosing a cell redraws two cells and not the whole crew's week.
  const actions = useMemo(
    () => ({
      press: (cell) => latest.current.press(cell),
      drop: (cell, taskId) => latest.current.drop(cell, taskId),
      openPerson: (member) => latest.current.openPerson(member),
    }),
    [latest],
  );
  const renderItem = ({ item }) => (
    <PersonRow
      row={item}
      onlyDay={!isWide && view.day}
      chosenDay={item.member === chosen?.member && chosen.day}
      isTarget={ticked.length > 0}
      actions={actions}
    />
  );
  return (
    <>
      {isWide && <DayHeads view={view} />}
      <List
        drawDistance={DRAW_AHEAD}
        data={rows}
        keyExtractor={({ member }) => member.id}
        renderItem={renderItem}
        ListFooterComponent={Key}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.tight, paddingHorizontal: space.gutter, paddingBottom: space.tight },
  head: { justifyContent: 'center', borderRadius: radii.field },
  chosenHead: { backgroundColor: colours.cream },
  person: { width: 104, flexDirection: 'row', alignItems: 'center', gap: space.tight },
  roomyPerson: { width: 150 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  column: { flex: 1 },
  key: { paddingTop: space.tight, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});

export default BoardGrid;
