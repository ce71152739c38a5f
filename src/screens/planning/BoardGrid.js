import { ScrollView, StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, space } from '../../theme';
import { formatDay, shortDay } from '../../utils/planning/days';
import BoardCell from './BoardCell';

const DayHeads = ({ view: { days, day: chosen, today, show } }) => (
  <View style={[styles.row, styles.heads]}>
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

/** People by days: the whole week if it `isWide`, and otherwise the chosen day. */
const BoardGrid = ({ view, isWide, onOpenCell, onOpenPerson }) => {
  const { rows, ticked, tickedIds, openTasks, placeIn } = view;
  const draggedWith = (taskId) => (tickedIds.has(taskId) ? ticked : openTasks.filter(({ id }) => id === taskId));
  return (
    <>
      {isWide && <DayHeads view={view} />}
      <ScrollView contentContainerStyle={styles.rows}>
        {rows.map(({ member, colour, cells }) => (
          <View key={member.id} style={styles.row}>
            <Touch
              label={`Hours and absences of ${member.name}`}
              style={styles.person}
              onPress={() => onOpenPerson(member)}
            >
              <View style={[styles.dot, { backgroundColor: colour }]} />
              <Text kind="cell" numberOfLines={2} style={styles.column}>
                {member.name}
              </Text>
            </Touch>
            {cells
              .filter(({ day }) => isWide || day === view.day)
              .map((cell) => (
                <View key={cell.key} style={styles.column}>
                  <BoardCell
                    cell={cell}
                    colour={colour}
                    isChosen={cell === view.cell}
                    isTarget={ticked.length > 0}
                    onPress={() => (ticked.length ? placeIn(cell, ticked) : onOpenCell(cell))}
                    onDrop={(taskId) => placeIn(cell, draggedWith(taskId))}
                  />
                </View>
              ))}
          </View>
        ))}
        <Text kind="caption" style={styles.key}>
          Hours are work + approximate travel / available. Choose a name for that person’s hours and absences.
        </Text>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  rows: { gap: space.tight, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  row: { flexDirection: 'row', gap: space.tight },
  heads: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  head: { justifyContent: 'center', borderRadius: radii.field },
  chosenHead: { backgroundColor: colours.cream },
  person: { width: 104, flexDirection: 'row', alignItems: 'center', gap: space.tight },
  dot: { width: 10, height: 10, borderRadius: 5 },
  column: { flex: 1 },
  key: { paddingTop: space.tight },
});

export default BoardGrid;
