import { groupOf, joined } from './site-tree';

/** What a leaf's sites add to a group, side by side. Neighbours on the map lie far apart in memory, and are slow to visit. */
export const columnsOf = (leaf) => {
  if (leaf.columns) return leaf.columns;
  const column = (field) => leaf.sites.map((site) => site[field]);
  const numbersWith = (field) => leaf.sites.filter((site) => site[field]).map(({ number }) => number);
  return (leaf.columns = {
    whole: joined(leaf.sites),
    numbers: column('number'),
    xs: column('x'),
    ys: column('y'),
    isPending: column('pending'),
    isActive: column('active'),
    isOverdue: column('overdue'),
    // Few sites have these, so they are listed.
    urgentNumbers: numbersWith('urgent'),
    defectiveNumbers: numbersWith('defective'),
  });
};

const countMarked = (numbers, passed) => numbers.length && numbers.filter((number) => passed[number]).length;

/**
 * The group of those of a leaf's sites whose numbers are marked in `passed`, without visiting any of them.
 * The sums are local variables because a phone adds to those faster than to an object's fields.
 */
const groupOfMarked = (leaf, passed) => {
  const { sites } = leaf;
  const { numbers, xs, ys, isPending, isActive, isOverdue, urgentNumbers, defectiveNumbers } = columnsOf(leaf);
  const parts = [];
  // prettier-ignore
  let count = 0, pending = 0, active = 0, overdue = 0;
  // prettier-ignore
  let sumX = 0, sumY = 0, west = 180, east = -180, bottom = 180, top = -180;
  for (let index = 0, { length } = numbers; index < length; index += 1) {
    if (!passed[numbers[index]]) continue;
    const x = xs[index];
    const y = ys[index];
    parts[count++] = sites[index];
    pending += isPending[index];
    active += isActive[index];
    overdue += isOverdue[index];
    sumX += x;
    sumY += y;
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < bottom) bottom = y;
    if (y > top) top = y;
  }
  if (count < 2) return parts[0] ?? null;
  const urgent = countMarked(urgentNumbers, passed);
  const defective = countMarked(defectiveNumbers, passed);
  const x = sumX / count;
  const y = sumY / count;
  return { parts, count, pending, active, overdue, urgent, defective, x, y, west, east, bottom, top };
};

const reachesEdge = (part, whole) =>
  part.west === whole.west || part.east === whole.east || part.bottom === whole.bottom || part.top === whole.top;

/** The same, for when nearly all are marked, as at a search's first letter. It is quicker to take away the few others. */
const groupOfMost = (leaf, passed) => {
  const { sites } = leaf;
  const { numbers, whole } = columnsOf(leaf);
  const others = [];
  const parts = sites.slice();
  for (let index = numbers.length - 1; index >= 0; index -= 1) {
    if (!passed[numbers[index]]) others.push(parts.splice(index, 1)[0]);
  }
  if (!others.length) return whole;
  const rest = groupOf(others);
  if (reachesEdge(rest, whole)) return groupOfMarked(leaf, passed);
  const count = parts.length;
  return {
    ...whole,
    parts,
    count,
    pending: whole.pending - rest.pending,
    active: whole.active - rest.active,
    overdue: whole.overdue - rest.overdue,
    urgent: whole.urgent - rest.urgent,
    defective: whole.defective - rest.defective,
    x: (whole.x * whole.count - rest.x * rest.count) / count,
    y: (whole.y * whole.count - rest.y * rest.count) / count,
  };
};

const NEARLY_ALL = 0.9;

/**
 * Returns a function from a snapshot of the site index to the group of its sites that pass `test`, or null. With no
 * `test`, all pass. The first call tests every site in one sweep, and later ones only those in leaves that are new.
 */
export const createMatcher = (test) => {
  const known = new WeakMap();
  let isFirst = true;
  const match = (node, groupOfLeaf) => {
    let group = known.get(node);
    if (group === undefined) {
      if (node.quarters) group = joined(node.quarters.map((quarter) => match(quarter, groupOfLeaf)).filter(Boolean));
      else group = groupOfLeaf(node);
      known.set(node, group);
    }
    return group;
  };
  return (snapshot) => {
    if (!isFirst || !test) return match(snapshot.tree, ({ sites }) => joined(test ? sites.filter(test) : sites));
    isFirst = false;
    const { passed, count } = snapshot.passing(test);
    const sumUp = count > NEARLY_ALL * passed.length ? groupOfMost : groupOfMarked;
    return match(snapshot.tree, (leaf) => sumUp(leaf, passed));
  };
};

/** The sites that pass `test` as a group with only a `count` and `parts`, or null. It is all that a list needs. */
export const plainGroupOf = ({ byNumber, passing }, test) => {
  const { passed, count } = passing(test);
  if (!count) return null;
  return {
    count,
    get parts() {
      return byNumber.filter((site, number) => site && passed[number]);
    },
  };
};
