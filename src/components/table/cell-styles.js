import { StyleSheet } from 'react-native';
import { colours, sizes, space, surfaces } from '../../theme';

export const cellStyles = StyleSheet.create({
  row: { flexDirection: 'row', height: sizes.row, minHeight: sizes.row, ...surfaces.ringedInside },
  rule: { boxShadow: `inset 0 -1px 0 ${colours.edge}` },
  cell: { ...surfaces.row, gap: space.tight, paddingHorizontal: space.gap, overflow: 'hidden' },
  box: { width: sizes.target },
  /** Something to press that fills its cell. */
  control: {
    ...surfaces.row,
    ...surfaces.ringedInside,
    flex: 1,
    gap: space.tight,
    minHeight: sizes.row,
    marginHorizontal: -space.gap,
    paddingHorizontal: space.gap,
  },
  /** A name or a title, which takes a second line before it is cut short. */
  name: { flexShrink: 1, lineHeight: 16 },
  numeric: { justifyContent: 'flex-end' },
});

export const cellStyleOf = ({ width, grow = 0, numeric }) => [
  cellStyles.cell,
  numeric && cellStyles.numeric,
  { width, flexGrow: Number(grow) },
];

export const leastWidthOf = (columns, hasBoxes) =>
  columns.reduce((total, { width }) => total + width, hasBoxes ? sizes.target : 0);

const without = (columns, { key, mergesInto }) =>
  columns
    .filter((column) => column.key !== key)
    .map((column) => (column.key === mergesInto?.key ? mergesInto : column));

/**
 * The columns left when the `spare` ones have given way to a narrow table, lowest first. One that `mergesInto` a column
 * is shown there, in place of the column with that key. Any other stays while it is sorted. If the rest are still too
 * wide, the table scrolls.
 */
export const columnsWithin = (width, columns, hasBoxes, sortedKey) => {
  const isTooWide = (kept) => leastWidthOf(kept, hasBoxes) > width;
  return columns
    .filter(({ key, spare, mergesInto }) => spare && (mergesInto || key !== sortedKey))
    .sort((a, b) => a.spare - b.spare)
    .reduce((kept, column) => (isTooWide(kept) ? without(kept, column) : kept), columns);
};
