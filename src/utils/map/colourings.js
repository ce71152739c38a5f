import { COMPLIANCE_STATES } from '../programmes/compliance';

/**
 * A way to colour the map. Pins, clusters, their spoken names and the legend all follow from it.
 *
 * - `states` has for each its `id`, the `word` in a marker's name, the legend's `title`, the name of a `colour` of the
 *   theme and a `glyph`, so that colour is never the only sign.
 * - `stateOf(site)` is the id of a site's state.
 * - `mixOf(group)` counts a group's sites by state. `createTally(stateOf)` does that for any colouring.
 * - `badges`, if given, takes the place of BADGES.
 */
export const BY_TASK_STATUS = {
  states: [
    { id: 'pending', word: 'pending', title: 'Pending', colour: 'pending', glyph: 'clock' },
    { id: 'active', word: 'active', title: 'Active', colour: 'active', glyph: 'arrow' },
    { id: 'completed', word: 'completed', title: 'No open tasks', colour: 'completed', glyph: 'tick' },
  ],
  stateOf: (site) => site.status,
  // Groups carry these sums already.
  mixOf: ({ count, pending, active }) => ({ pending, active, completed: count - pending - active }),
};

/** For a first sync, which brings the sites before their tasks. Until those are in, no pin can say how its work stands. */
export const AWAITING_TASKS = {
  states: [{ id: 'awaited', word: 'with tasks still loading', title: 'Loading tasks', colour: 'meta', glyph: 'dot' }],
  stateOf: () => 'awaited',
  mixOf: ({ count }) => ({ awaited: count }),
  badges: [],
};

export const AS_POSITIONS = {
  states: [{ id: 'position', word: 'from the file', title: 'Position in the file', colour: 'cream', glyph: 'dot' }],
  stateOf: () => 'position',
  mixOf: ({ count }) => ({ position: count }),
};

/** What a marker shows whatever its colour. Each `id` is a count that sites and groups carry. */
const BADGES = [
  { id: 'overdue', word: 'overdue', title: 'Overdue' },
  { id: 'urgent', word: 'urgent', title: 'Urgent' },
  { id: 'defective', word: 'with an open defect', title: 'Defect' },
];

export const badgesOf = (group, { badges = BADGES } = {}) => badges.filter(({ id }) => group[id] > 0);

export const stateAt = (site, { states, stateOf } = BY_TASK_STATUS) => states.find(({ id }) => id === stateOf(site));

/** Returns a function that counts a group's sites by `keyOf(site)`. Each part of the tree is counted only once. */
export const createTally = (keyOf) => {
  const known = new WeakMap();
  const tally = (group) => {
    if (!group.parts) return { [keyOf(group)]: 1 };
    if (known.has(group)) return known.get(group);
    const counts = {};
    const add = (key, count) => (counts[key] = (counts[key] ?? 0) + count);
    for (const part of group.parts) {
      if (part.parts) Object.entries(tally(part)).forEach(([key, count]) => add(key, count));
      else add(keyOf(part), 1);
    }
    known.set(group, counts);
    return counts;
  };
  return tally;
};

const UNCOVERED = { id: 'uncovered', word: 'in no programme', title: 'No programme', colour: 'meta', glyph: 'dash' };
const OVERDUE_TASK = { id: 'overdue', word: 'with an overdue task', title: 'Overdue task' };

/** `states` has each covered site's state by its id. */
export const byCompliance = (states) => {
  const stateOf = (site) => states.get(site.id) ?? UNCOVERED.id;
  const badges = BADGES.map((badge) => (badge.id === OVERDUE_TASK.id ? OVERDUE_TASK : badge));
  return { states: [...COMPLIANCE_STATES, UNCOVERED], stateOf, mixOf: createTally(stateOf), badges };
};
