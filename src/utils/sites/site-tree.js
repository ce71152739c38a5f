// A quadtree of sites on the Mercator square, where `x` is longitude and `y` is in the same unit. Nodes keep
// their sites: a change makes new nodes along one path, so whatever was worked out for the other nodes still holds.

const LEAF_SITES = 128;
const CELLS_ACROSS = 2 ** 28;

/**
 * The number of the finest cell, about 15 cm across, at this `x` or `y`. A site keeps its two as `column` and `row`,
 * since a phone reads whole numbers several times quicker than fractions.
 */
export const cellAt = (degrees) => Math.min(Math.max((degrees + 180) / 360, 0) * CELLS_ACROSS, CELLS_ACROSS - 1) | 0;

const leafOf = (sites) => ({ sites, columns: null, quarters: null });
const branchOf = (quarters) => ({ sites: null, columns: null, quarters });

export const EMPTY_TREE = leafOf([]);

// Here and in `groupOf`, plain loops and locals: they run over every site, and phones have no JIT.

/** The bits in which the sites' columns or rows differ. */
const spreadOf = (sites) => {
  const { column, row } = sites[0];
  let spread = 0;
  for (let index = 1, { length } = sites; index < length; index += 1) {
    const site = sites[index];
    spread |= (site.column ^ column) | (site.row ^ row);
  }
  return spread;
};

/** Divides sites by one `bit` of their columns and rows. */
const byQuarter = (sites, bit, spread) => {
  const quarters = [[], [], [], []];
  // A workspace's sites mostly lie in one quarter of the first several squares, which saves visiting them there.
  if (sites.length && !(spread & bit)) {
    quarters[(sites[0].column & bit ? 1 : 0) + (sites[0].row & bit ? 2 : 0)] = sites;
    return quarters;
  }
  for (let index = 0, { length } = sites; index < length; index += 1) {
    const site = sites[index];
    const quarter = quarters[site.column & bit ? (site.row & bit ? 3 : 1) : site.row & bit ? 2 : 0];
    quarter[quarter.length] = site;
  }
  return quarters;
};

/**
 * Sums up `parts`, which are sites or other groups: how many sites, in what state, their middle and their extent.
 * A site carries the same fields, as a group of one.
 */
export const groupOf = (parts) => {
  let { west, east, bottom, top } = parts[0];
  let count = 0;
  let pending = 0;
  let active = 0;
  let overdue = 0;
  let urgent = 0;
  let defective = 0;
  let x = 0;
  let y = 0;
  for (let index = 0, { length } = parts; index < length; index += 1) {
    const part = parts[index];
    const weight = part.count;
    count += weight;
    pending += part.pending;
    active += part.active;
    overdue += part.overdue;
    urgent += part.urgent;
    defective += part.defective;
    x += part.x * weight;
    y += part.y * weight;
    if (part.west < west) west = part.west;
    if (part.east > east) east = part.east;
    if (part.bottom < bottom) bottom = part.bottom;
    if (part.top > top) top = part.top;
  }
  return {
    parts,
    count,
    pending,
    active,
    overdue,
    urgent,
    defective,
    x: x / count,
    y: y / count,
    west,
    east,
    bottom,
    top,
  };
};

/** The tree without the sites that are `gone` and with those `added`. The node's quarters differ in this `bit`. */
export const changeTree = (node, gone, added, bit = CELLS_ACROSS / 2, spread) => {
  if (!gone.length && !added.length) return node;
  spread ??= spreadOf(gone.concat(added));
  if (node.quarters) {
    const [goneFrom, addedTo] = [byQuarter(gone, bit, spread), byQuarter(added, bit, spread)];
    return branchOf(node.quarters.map((one, at) => changeTree(one, goneFrom[at], addedTo[at], bit >> 1, spread)));
  }
  const leaving = new Set(gone);
  const sites = node.sites.length ? node.sites.filter((site) => !leaving.has(site)).concat(added) : added;
  if (sites.length <= LEAF_SITES || !bit) return leafOf(sites);
  return changeTree(branchOf(Array(4).fill(EMPTY_TREE)), [], sites, bit, node.sites.length ? null : spread);
};

/** The one group or site that these parts make, or null for none. */
export const joined = (parts) => (parts.length > 1 ? groupOf(parts) : (parts[0] ?? null));

export const leavesOf = (node) => (node.quarters ? node.quarters.flatMap(leavesOf) : [node]);

export const sitesIn = (group, sites = []) => {
  if (group?.parts) group.parts.forEach((part) => sitesIn(part, sites));
  else if (group) sites.push(group);
  return sites;
};
