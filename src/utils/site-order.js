import { distanceKm, fold } from '@field-service/rules';
import { NO_REGION } from './site-search';

const MOST_INSERTED = 100;

// Comparing plain keys is many times faster than a collator on a phone. Padding puts "Mast 9" before "Mast 10".
const nameKeyOf = (name) => fold(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

const placeOf = (slots, nameKey) => {
  let [low, high] = [0, slots.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (slots[middle].nameKey <= nameKey) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** The site index's slots by name: those of `sorted`, with the `edited` ones moved, added or dropped. */
export const inNameOrder = (edited, sorted = []) => {
  const live = edited.filter(({ site }) => site);
  live.forEach((slot) => (slot.nameKey = nameKeyOf(slot.site.name)));
  const moving = new Set(sorted.length ? edited : []);
  const slots = sorted.filter((slot) => !moving.has(slot));
  if (live.length > MOST_INSERTED) {
    return slots.concat(live).sort((a, b) => (a.nameKey < b.nameKey ? -1 : a.nameKey === b.nameKey ? 0 : 1));
  }
  live.forEach((slot) => slots.splice(placeOf(slots, slot.nameKey), 0, slot));
  return slots;
};

export const inDistanceOrder = (slots, from) =>
  slots
    .map((slot) => ({ slot, km: distanceKm(from, slot.site) }))
    .sort((a, b) => a.km - b.km)
    .map(({ slot }) => slot);

/** The sites of these slots that pass `test`, in order. */
export const sitesPassing = (slots, test) => {
  const sites = [];
  for (let index = 0; index < slots.length; index += 1) if (test(slots[index].site)) sites.push(slots[index].site);
  return sites;
};

/**
 * The sites under a heading for each region that has some, in the order of `regions` and then those with no region.
 * `headings` holds the headings' places in `rows`.
 */
export const underRegions = (sites, regions) => {
  const groups = new Map([...regions, NO_REGION].map((region) => [region.id, { region, members: [], openTasks: 0 }]));
  for (let index = 0; index < sites.length; index += 1) {
    const site = sites[index];
    const group = groups.get(site.regionId) ?? groups.get(NO_REGION.id);
    group.members.push(site);
    group.openTasks += site.tasks.length;
  }
  const sections = [];
  const headings = [];
  let length = 0;
  for (const { region, members, openTasks } of groups.values()) {
    if (!members.length) continue;
    sections.push([{ ...region, isHeading: true, count: members.length, openTasks }], members);
    headings.push(length);
    length += members.length + 1;
  }
  return { rows: [].concat(...sections), headings };
};
