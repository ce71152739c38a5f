import { HAS_MOUSE } from './pointer';

export const colours = {
  page: '#2e2e2e',
  card: '#1c1c1c',
  table: '#202020',
  hovered: '#282726',
  chosen: '#2f2d2a',
  cream: '#fff3e5',
  secondary: 'rgba(255, 243, 229, 0.7)',
  meta: '#a8a8a8',
  edge: 'rgba(255, 243, 229, 0.1)',
  controlEdge: 'rgba(255, 243, 229, 0.2)',
  inputEdge: 'rgba(255, 243, 229, 0.4)',
  onCream: '#1c1c1c',
  hintOnCream: 'rgba(0, 0, 0, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  clear: 'transparent',
  pending: '#b4b0aa',
  active: '#6cb4ff',
  completed: '#5fcf80',
  danger: '#ff8a80',
  warning: '#f2b35e',
};

/** A colour at 15%, behind text of that colour. */
export const tint = (colour) => `${colour}26`;

export const fonts = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' };

const face = (fontSize, fontFamily = fonts.regular, color = colours.cream) => ({ fontSize, fontFamily, color });

export const type = {
  caption: face(12, fonts.regular, colours.meta),
  secondary: face(14, fonts.regular, colours.secondary),
  cell: face(14),
  label: face(14, fonts.bold),
  body: face(16),
  strong: face(16, fonts.bold),
  section: face(18, fonts.bold),
  title: face(22, fonts.bold),
  figure: face(28, fonts.bold),
  greeting: face(45, fonts.bold),
};

export const space = { tight: 5, gap: 10, gutter: 15, dialog: 20 };
export const radii = { card: 15, tile: 10, field: 8, badge: 4 };
export const sizes = {
  target: 44,
  control: 50,
  /** A table's row, which is a full target where it is touched and not clicked. */
  row: HAS_MOUSE ? 36 : 44,
  form: 440,
  header: 65,
  column: 720,
  wide: 900,
  desk: 1024,
  /** From here the side navigation has its names beside its icons, and a panel is wider. */
  wideDesk: 1280,
  sideNavigation: { narrow: 88, wide: 200 },
};

const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const surfaces = {
  card: { backgroundColor: colours.card, borderRadius: radii.card, borderWidth: 1, borderColor: colours.edge },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  column,
  content: { ...column, padding: space.gutter, gap: space.gutter },
  list: { ...column, padding: space.gutter, gap: space.gap },
  input: { borderRadius: radii.field, borderWidth: 1, borderColor: colours.inputEdge, backgroundColor: colours.edge },
  /** The focus ring goes round an input's whole box, so the input inside it is `unringed`. */
  ringed: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1, outlineColor: colours.active },
  /** Keeps a browser's focus ring inside something that has no room round it. */
  ringedInside: { outlineOffset: -2 },
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
};
