import { createContext, memo, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../../theme';
import Text from '../Text';
import Touch from '../Touch';
import { cellStyleOf, cellStyles } from './cell-styles';
import TickBox from './TickBox';

const STEPS = { ArrowUp: -1, ArrowDown: 1 };

// A row reaches its cells this way, so that a sort or a search redraws what they say and not the boxes round it.
const RowContext = createContext(null);

const Value = ({ column }) => {
  const row = useContext(RowContext);
  if (column.Cell) return <column.Cell row={row} />;
  return (
    <Text kind="cell" numberOfLines={1}>
      {column.text(row)}
    </Text>
  );
};

const Cell = memo(function Cell({ column }) {
  return (
    <View role="cell" style={cellStyleOf(column)}>
      <Value column={column} />
    </View>
  );
});

/** Enter opens it, Space ticks it, and the arrows move to its neighbours. With `isChosen` undefined it has no box. */
const TableRow = ({ row, index, label, columns, actions, hasBoxes, isChosen, isOpen }) => {
  const view = useRef(null);
  const [isHovered, setHovered] = useState(false);
  useEffect(() => actions.register(index, view.current), [actions, index]);
  const canTick = isChosen !== undefined;
  const tick = (event) => actions.tick(index, Boolean(event?.shiftKey));

  const onKeyDown = (event) => {
    if (STEPS[event.key]) actions.moveFocus(index, STEPS[event.key]);
    else if (event.key === ' ' && canTick && event.target === event.currentTarget) tick(event);
    else return;
    event.preventDefault();
  };

  return (
    <Touch
      ref={view}
      role="row"
      label={label}
      aria-rowindex={index + 2}
      aria-selected={isChosen}
      aria-current={isOpen || undefined}
      style={[
        cellStyles.row,
        cellStyles.rule,
        isHovered && styles.hovered,
        isChosen && styles.chosen,
        isOpen && styles.open,
      ]}
      onPress={() => actions.open(index)}
      onKeyDown={onKeyDown}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
    >
      {hasBoxes && (
        <View role="cell" style={cellStyles.box}>
          {canTick && <TickBox label={`Select ${label}`} isTicked={isChosen} tabIndex={-1} onPress={tick} />}
        </View>
      )}
      <RowContext value={row}>
        {columns.map((column) => (
          <Cell key={column.key} column={column} />
        ))}
      </RowContext>
    </Touch>
  );
};

const styles = StyleSheet.create({
  hovered: { backgroundColor: colours.hovered },
  chosen: { backgroundColor: colours.chosen },
  open: { backgroundColor: colours.chosen, boxShadow: `inset 3px 0 0 ${colours.cream}` },
});

export default memo(TableRow);
