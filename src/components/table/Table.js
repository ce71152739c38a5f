import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, sizes } from '../../theme';
import { columnsWithin, leastWidthOf } from './cell-styles';
import TableHead from './TableHead';
import TableRow from './TableRow';
import { useRowActions } from './useRowActions';
import { useRowWindow } from './useRowWindow';

const always = () => true;

const areAllChosen = (rows, chosenIds, canSelect) =>
  chosenIds?.size > 0 && rows.some(canSelect) && rows.every((row) => chosenIds.has(row.id) || !canSelect(row));

/**
 * A table that draws only the `rows` in view, each having an `id`.
 *
 * - `columns`, which should keep its identity, are `{key, title, width, grow?, spare?, numeric?, sortable?}` with
 *   either `text(row)` or a component `Cell` that takes `{row}`. `columnsWithin` explains how they give way.
 * - `sort` is `{key, descending}` or null, and `onSort` gets the next one. The caller puts the rows in order.
 * - `selection`, from `useSelection`, adds a box to each row that `canSelect`. Shift extends it from the last box.
 *   One that lists them as `selectable`, and knows whether it `hasAll`, spares the table a pass over the rows.
 * - A row is spoken as `labelOf(row)` and calls `onOpen(row)`. The one with `openId` is marked.
 * - It returns to the top when `sort` or `resetKey` changes. `empty` stands in for no rows, and `footer` follows them.
 */
const Table = ({ label, rows, labelOf, sort, onSort, selection, canSelect = always, ...rest }) => {
  const { openId, onOpen, resetKey, empty, footer } = rest;
  const [width, setWidth] = useState(Infinity);
  const hasBoxes = Boolean(selection);
  const columns = useMemo(
    () => columnsWithin(width, rest.columns, hasBoxes, sort?.key),
    [width, rest.columns, hasBoxes, sort?.key],
  );
  const drawnRows = useRef(new Map());
  const { first, last, draw, scrolling } = useRowWindow(rows.length, sort, resetKey);
  const actions = useRowActions({ rows, selection, canSelect, onOpen, draw, drawnRows });
  const chosenIds = selection?.chosenIds;
  const hasAll = useMemo(
    () => selection?.hasAll ?? areAllChosen(rows, chosenIds, canSelect),
    [selection?.hasAll, rows, chosenIds, canSelect],
  );
  const toggleAll = () =>
    hasAll ? selection.drop(rows) : selection.add(selection.selectable ?? rows.filter(canSelect));

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {rows.length ? (
        <ScrollView horizontal contentContainerStyle={[styles.fill, { minWidth: leastWidthOf(columns, hasBoxes) }]}>
          <View role="grid" aria-label={label} aria-rowcount={rows.length + 1} style={styles.fill}>
            <TableHead {...{ columns, sort, onSort, hasAll }} onToggleAll={selection && toggleAll} />
            <ScrollView role="rowgroup" {...scrolling}>
              <View style={{ height: rows.length * sizes.row, paddingTop: first * sizes.row }}>
                {rows.slice(first, last).map((row, offset) => (
                  <TableRow
                    // By place, so that a sort or a search fills the rows that are there and builds none.
                    key={first + offset}
                    row={row}
                    index={first + offset}
                    label={labelOf(row)}
                    columns={columns}
                    actions={actions}
                    hasBoxes={hasBoxes}
                    isChosen={selection && canSelect(row) ? Boolean(chosenIds?.has(row.id)) : undefined}
                    isOpen={row.id === openId}
                  />
                ))}
              </View>
            </ScrollView>
          </View>
        </ScrollView>
      ) : (
        <ScrollView>{empty}</ScrollView>
      )}
      {footer}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.table },
  fill: { flex: 1 },
});

export default Table;
