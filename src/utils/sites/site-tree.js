// A quadtree of sites on the Mercator square, where `x` is longitude and `y` is in the same unit. Nodes keep
// their sites: a change makes new nodes along one path, so whatever was worked out for the other nodes still holds.

const LEAF_SITES = 128;
const SMALLEST_SIDE = 1e-6;

const leafAt = (left, bottom, side) => ({ left, bottom, side, sites: [], columns: null, quarters: null });

export const EMPTY_TREE = leafAt(-180, -180, 360);

// Here and in `groupOf`, plain loops and locals: they run over every site, and phones have no JIT.
const byQuarter = (sites, middleX, middleY) => {
  const quarters = [[], [], [], []];
  for (let index = 0, { length } = sites; index < length; index += 1) {
    const site = sites[index];
    const quarter = quarters[site.x < middleX ? (site.y < middleY ? 0 : 2) : site.y < middleY ? 1 : 3];
    quarter[quarter.length] = site;
  }
  return quarters;
};

/** The tree without the sites that are `gone` and with those `added`. */
export const changeTree = (node, gone, added) => {
  if (!gone.length && !added.length) return node;
  const { left, bottom, side } = node;
  const half = side / 2;
  if (node.quarters) {
    const [goneFrom, addedTo] = [gone, added].map((sites) => byQuarter(sites, left + half, bottom + half));
    return { ...node, quarters: node.quarters.map((one, index) => changeTree(one, goneFrom[index], addedTo[index])) };
  }
  const leaving = new Set(gone);
  const sites = node.sites.length ? node.sites.filter((site) => !leaving.has(site)).concat(added) : added;
  if (sites.length <= LEAF_SITES || side < SMALLEST_SIDE) return { ...node, sites, columns: null };
  const quarters = [0, 1, 2, 3].map((index) => leafAt(left + half * (index % 2), bottom + half * (index >> 1), half));
  return changeTree({ ...node, sites: null, columns: null, quarters }, [], sites);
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

/** The one group or site that these parts make, or null for none. */
export const joined = (parts) => (parts.length > 1 ? groupOf(parts) : (parts[0] ?? null));

export const leavesOf = (node) => (node.quarters ? node.quarters.flatMap(leavesOf) : [node]);

export const sitesIn = (group, sites = []) => {
  if (group?.parts) group.parts.forEach((part) => sitesIn(part, sites));
  else if (group) sites.push(group);
  return sites;
};
