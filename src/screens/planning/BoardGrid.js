import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useLatest } from '../../components/useLatest';
import { colours, radii, space } from '../../theme';
import { formatDay, shortDay } from '../../utils/planning/days';
import BoardCell from './BoardCell';
import { useGridKeys } from './useGridKeys';
import { useRowsInView } from './useRowsInView';

const ROW_HEIGHT = 61;
const WARNING_HEIGHT = 17;

const likelyHeightOf = ({ cells }) =>
  ROW_HEIGHT + WARNING_HEIGHT * Math.max(...cells.map(({ warnings }) => warnings.length));

const DayHeads = ({ view: { days, day: chosen, today, show }, keys: { stop, propsAt } }) => (
  <View role="row" aria-rowindex={1} style={styles.row}>
    <View role="cell" style={styles.person} />
    {days.map((day, at) => (
      <View key={at} role="columnheader" style={styles.column}>
        <Touch
          label={`All routes on ${formatDay(day)}`}
          style={[styles.head, day === chosen && styles.chosenHead]}
          onPress={() => show(day)}
          {...propsAt(-1, at + 1, stop.row === -1 && stop.column === at + 1)}
        >
          <Text kind="label" centred colour={day === chosen ? colours.onCream : undefined}>
            {shortDay(day, today)}
          </Text>
        </Touch>
      </View>
    ))}
  </View>
);

const Person = memo(function Person({ member, colour, isRoomy, onPress, ...keyboard }) {
  return (
    <View role="rowheader" style={isRoomy ? styles.roomyPerson : styles.person}>
      <Touch
        label={`Hours and absences of ${member.name}`}
        style={styles.name}
        onPress={() => onPress(member)}
        {...keyboard}
      >
        <View style={[styles.dot, { backgroundColor: colour }]} />
        <Text kind="cell" numberOfLines={2} style={styles.column}>
          {member.name}
        </Text>
      </Touch>
    </View>
  );
});

const PersonRow = memo(function PersonRow({ row, at, gap, onlyDay, chosenDay, stopColumn, isTarget, actions }) {
  const { member, colour, cells } = row;
  const keyboardAt = (column) => actions.propsAt(at, column, column === stopColumn);
  return (
    <View
      role="row"
      aria-rowindex={at + (onlyDay ? 1 : 2)}
      style={[styles.row, gap > 0 && { marginTop: gap }]}
      onLayout={({ nativeEvent }) => actions.measured(at, nativeEvent.layout.height)}
    >
      <Person {...{ member, colour }} isRoomy={Boolean(onlyDay)} onPress={actions.openPerson} {...keyboardAt(0)} />
      {cells
        .filter(({ day }) => !onlyDay || day === onlyDay)
        .map((cell, column) => (
          <BoardCell
            key={column}
            {...{ cell, colour, isTarget }}
            isChosen={cell.day === chosenDay}
            onPress={actions.press}
            onDrop={actions.drop}
            {...keyboardAt(column + 1)}
          />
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
  const keys = useGridKeys({
    rowCount: rows.length,
    columnCount: 1 + (isWide ? view.days.length : 1),
    hasHeads: isWide,
  });
  const { stop, propsAt } = keys;
  const guess = rows.length ? likelyHeightOf(rows[0]) : ROW_HEIGHT;
  const { drawn, rest, measured, scrolling } = useRowsInView(rows.length, guess, stop.row);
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
      propsAt,
      measured,
    }),
    [latest, propsAt, measured],
  );
  return (
    <View
      role="grid"
      aria-label="People by days"
      aria-rowcount={rows.length + Number(isWide)}
      style={styles.column}
      onKeyDown={keys.onKeyDown}
    >
      {isWide && <DayHeads view={view} keys={keys} />}
      <ScrollView role="rowgroup" tabIndex={-1} {...scrolling}>
        {drawn.map(({ at, gap }) => (
          <PersonRow
            key={rows[at].member.id}
            row={rows[at]}
            {...{ at, gap, actions }}
            onlyDay={!isWide && view.day}
            chosenDay={rows[at].member === chosen?.member && chosen.day}
            stopColumn={at === stop.row && stop.column}
            isTarget={ticked.length > 0}
          />
        ))}
        <View style={{ height: rest }} />
        <Key />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.tight, paddingHorizontal: space.gutter, paddingBottom: space.tight },
  head: { justifyContent: 'center', borderRadius: radii.field },
  chosenHead: { backgroundColor: colours.cream },
  person: { width: 104 },
  name: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.tight },
  roomyPerson: { width: 150 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  column: { flex: 1 },
  key: { paddingTop: space.tight, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});

export default BoardGrid;
