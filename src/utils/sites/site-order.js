import { distanceKm } from '@field-service/rules';
import { nameKeyOf } from './site-name-key';
import { NO_REGION } from './site-search';

const MOST_INSERTED = 100;

const insertionIndexOf = (slots, nameKey) => {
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
  live.forEach((slot) => slots.splice(insertionIndexOf(slots, slot.nameKey), 0, slot));
  return slots;
};

export const inDistanceOrder = (slots, from) =>
  slots
    .map((slot) => ({ slot, km: distanceKm(from, slot.site) }))
    .sort((a, b) => a.km - b.km)
    .map(({ slot }) => slot);

/** The slots by a column's `sortKey(site, slot)`, or else its `text(site)`. Those with no value come last either way. */
export const inColumnOrder = (slots, { sortKey, text }, descending) => {
  const textKeys = new Map([['', null]]);
  const keyOfText = (words) => (textKeys.has(words) ? textKeys : textKeys.set(words, nameKeyOf(words))).get(words);
  const keyed = slots.map((slot) => ({
    slot,
    key: (sortKey ? sortKey(slot.site, slot) : keyOfText(text(slot.site))) ?? null,
  }));
  const before = descending ? 1 : -1;
  return keyed
    .filter(({ key }) => key !== null)
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? before : -before))
    .concat(keyed.filter(({ key }) => key === null))
    .map(({ slot }) => slot);
};

/** The slots' numbers as one section of a list, with no heading. */
export const oneSection = (slots, { urgentFirst } = {}) => [
  { urgentFirst, numbers: slots.map(({ number }) => number) },
];

/** The slots' numbers in a section for each region, in the order of `regions` and then those with no region. */
export const regionSections = (slots, regions) => {
  const sections = new Map(
    [...regions, NO_REGION].map((region) => [region.id, { region, urgentFirst: true, numbers: [] }]),
  );
  slots.forEach(({ number, site }) => (sections.get(site.regionId) ?? sections.get(NO_REGION.id)).numbers.push(number));
  return [...sections.values()];
};

const withUrgentFirst = (numbers, isUrgent) => {
  const [urgent, others] = [[], []];
  for (let index = 0, { length } = numbers; index < length; index += 1) {
    const list = isUrgent[numbers[index]] ? urgent : others;
    list[list.length] = numbers[index];
  }
  return urgent.concat(others);
};

/** The sections' sites that pass `test`, under a heading for each region that has some. `headings` holds their places. */
export const rowsOf = (sections, { byNumber, taskCounts, isUrgent, totals, passing }, test) => {
  const { passed } = passing(test);
  const rows = Array(byNumber.length + sections.length);
  const headings = [];
  let end = 0;
  for (const { region, urgentFirst, numbers: listed } of sections) {
    const numbers = urgentFirst && totals.urgent ? withUrgentFirst(listed, isUrgent) : listed;
    const start = region ? end++ : end;
    let openTasks = 0;
    for (let index = 0, { length } = numbers; index < length; index += 1) {
      const number = numbers[index];
      if (!passed[number]) continue;
      rows[end++] = byNumber[number];
      openTasks += taskCounts[number];
    }
    if (!region) continue;
    const count = end - start - 1;
    rows[start] = { ...region, isHeading: true, count, openTasks };
    if (count) headings.push(start);
    else end = start;
  }
  rows.length = end;
  return { rows, headings };
};
