// prettier-ignore
const ROUTE_COLOURS = [
  '#7cc4ff', '#ffb86b', '#c9a2ff', '#6fe0c8', '#ff9ecb', '#d9e36b',
  '#9aa8ff', '#e8c9a0', '#8fe08a', '#f0a8f5', '#7fe3f5', '#ffd966',
];

/** The colour of the person at this place on the board. Dark text is readable on each. */
export const routeColourAt = (place) => ROUTE_COLOURS[place % ROUTE_COLOURS.length];
