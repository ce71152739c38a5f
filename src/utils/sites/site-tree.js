// A quadtree of sites on the Mercator square, where `x` is longitude and `y` is in the same unit. Nodes keep
// their sites: a change makes new nodes along one path, so whatever was worked out for the other nodes still holds.

const LEAF_SITES = 128;
const SMALLEST_SIDE = 1e-6;

const leafAt = (left, bottom, side, sites = []) => ({ left, bottom, side, sites, columns: null, quarters: null });
const branchAt = ({ left, bottom, side }, quarters) => ({ left, bottom, side, sites: null, columns: null, quarters });

export const EMPTY_TREE = leafAt(-180, -180, 360);

// Here and in `groupOf`, plain loops and locals: they run over every site, and phones have no JIT.
const byQuarter = (sites, middleX, middleY, extent) => {
  const quarters = [[], [], [], []];
  const isEast = extent.west >= middleX;
  const isNorth = extent.bottom >= middleY;
  // A workspace's sites mostly lie in one quarter of the first several squares, which saves visiting them there.
  if ((isEast || extent.east < middleX) && (isNorth || extent.top < middleY)) {
    quarters[(isEast ? 1 : 0) + (isNorth ? 2 : 0)] = sites;
    return quarters;
  }
  for (let index = 0, { length } = sites; index < length; index += 1) {
    const site = sites[index];
    const quarter = quarters[site.x < middleX ? (site.y < middleY ? 0 : 2) : site.y < middleY ? 1 : 3];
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

/** The tree without the sites that are `gone` and with those `added`. All of both lie within the `extent`. */
export const changeTree = (node, gone, added, extent) => {
  if (!gone.length && !added.length) return node;
  extent ??= groupOf(gone.concat(added));
  const { left, bottom, side } = node;
  const half = side / 2;
  if (node.quarters) {
    const goneFrom = byQuarter(gone, left + half, bottom + half, extent);
    const addedTo = byQuarter(added, left + half, bottom + half, extent);
    const quarters = node.quarters.map((one, index) => changeTree(one, goneFrom[index], addedTo[index], extent));
    return branchAt(node, quarters);
  }
  const leaving = new Set(gone);
  const sites = node.sites.length ? node.sites.filter((site) => !leaving.has(site)).concat(added) : added;
  if (sites.length <= LEAF_SITES || side < SMALLEST_SIDE) return leafAt(left, bottom, side, sites);
  const quarters = [0, 1, 2, 3].map((index) => leafAt(left + half * (index % 2), bottom + half * (index >> 1), half));
  return changeTree(branchAt(node, quarters), [], sites, node.sites.length ? null : extent);
};

/** The one group or site that these parts make, or null for none. */
export const joined = (parts) => (parts.length > 1 ? groupOf(parts) : (parts[0] ?? null));

export const leavesOf = (node) => (node.quarters ? node.quarters.flatMap(leavesOf) : [node]);

export const sitesIn = (group, sites = []) => {
  if (group?.parts) group.parts.forEach((part) => sitesIn(part, sites));
  else if (group) sites.push(group);
  return sites;
};
