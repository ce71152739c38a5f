import { counted } from '@field-service/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, space } from '../../theme';
import { formatDay, hoursOf } from '../../utils/planning/days';
import { DropCell } from './dragging';
import LoadBar from './LoadBar';

const AWAY_WORDS = { absent: 'Absent', day_off: 'Day off', ended: 'Access ended' };

export const loadWords = ({ workS, travelS, availableS }) =>
  `${hoursOf(workS)} h work and approx. ${hoursOf(travelS)} h travel, of ${hoursOf(availableS)} h`;

const emptyWords = ({ away, availableS }) =>
  AWAY_WORDS[away] ?? (availableS ? `${hoursOf(availableS)} h free` : 'Day over');

// Most of a cell's lines are the same from one week to the next.
const Line = memo(Text);

const Load = memo(function Load({ cell, colour }) {
  const { stops, workS, travelS, availableS, warnings } = cell;
  const percentOf = (seconds) => Math.round((100 * seconds) / Math.max(availableS, workS + travelS, 1));
  return (
    <>
      <Line kind="label">{counted(stops.length, 'task')}</Line>
      <LoadBar work={percentOf(workS)} travel={percentOf(travelS)} colour={colour} />
      <Line kind="caption">{`${hoursOf(workS)}+${hoursOf(travelS)} / ${hoursOf(availableS)}\u00a0h`}</Line>
      {warnings.length > 0 && (
        <Line kind="caption" colour={colours.danger}>
          {warnings.join('\n')}
        </Line>
      )}
    </>
  );
});

/** One person's day on the board. While it `isTarget`, a tap puts the ticked tasks in it. */
const BoardCell = ({ cell, colour, isChosen, isTarget, onPress, onDrop, ...keyboard }) => {
  const { member, day, stops, away, warnings } = cell;
  const facts = stops.length ? [counted(stops.length, 'task'), loadWords(cell), ...warnings] : [emptyWords(cell)];
  return (
    <DropCell onDrop={(taskId) => onDrop(cell, taskId)}>
      {(isOver) => (
        <Touch
          label={`${member.name}, ${formatDay(day)}: ${facts.join(', ')}`}
          accessibilityHint={isTarget ? 'Plans the selected tasks here' : 'Shows this route'}
          style={[
            styles.cell,
            away && styles.away,
            warnings.length > 0 && styles.warned,
            isTarget && styles.target,
            (isChosen || isOver) && styles.chosen,
          ]}
          onPress={() => onPress(cell)}
          {...keyboard}
        >
          {stops.length ? (
            <Load cell={cell} colour={colour} />
          ) : (
            <Line kind="caption" centred>
              {facts[0]}
            </Line>
          )}
        </Touch>
      )}
    </DropCell>
  );
};

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 56,
    justifyContent: 'center',
    gap: 3,
    padding: space.tight,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.card,
  },
  away: { backgroundColor: colours.clear },
  warned: { borderColor: colours.danger },
  target: { borderStyle: 'dashed', borderColor: colours.inputEdge },
  chosen: { borderColor: colours.cream, backgroundColor: colours.chosen },
});

export default memo(BoardCell);
