import { distanceKm, siteFieldIdOf, siteValueOf } from '@field-service/rules';
import { cleanText } from './clean-text.js';
import { nameKeyOf, oneLine } from './rows.js';

// A site's memory of its imports is stored with it, as `imported`:
//   said       what they last said, in the form of a row's `said`
//   lists      the keys of the lists that have described it
//   writtenAt  for each value that an import wrote, the time in `fieldEdits`. Any other time there is an edit in the app
//   regionId   the region that the name in `said` stood for
//   importId   the last import that changed the site
//   isOrigin   an import created the site, so what `said` lacks was blank

const NO_MEMORY = { said: {}, lists: [], writtenAt: {} };
const LISTS_REMEMBERED = 5;
// About 10 cm. A spreadsheet that rounds to six decimals has not moved anything.
const SAME_DEGREES = 1e-6;

export const memoryOf = (site) => ({ ...NO_MEMORY, ...JSON.parse(site.imported ?? '{}') });

const isBlank = (value) => value === null || value === '';

const comparable = (value) => oneLine(cleanText(String(value ?? '')));

const isSame = (a, b) => {
  if (a === b) return true;
  if (a?.lat === undefined) return comparable(a) === comparable(b);
  return Math.abs(a.lat - b.lat) < SAME_DEGREES && Math.abs(a.lng - b.lng) < SAME_DEGREES;
};

/** Whether a file that gives this value says something else than the last one did. */
export const isNews = ({ said, isOrigin }, key, value) =>
  key in said ? !isSame(said[key], value) : !(isOrigin && isBlank(value));

/** Whether the site's value under this key was last set by a person, not by an import. */
export const isEditedInApp = (site, { said, writtenAt }, key) =>
  site.fieldEdits?.[key]?.at !== writtenAt[key] || (key in said && !isSame(said[key], siteValueOf(site, key)));

// A list may correct the name or position of a site that was made by hand, but not wipe what was typed about it.
const losesTyping = (site, memory, { key, from, to }) => {
  const isAsTyped = site.createdAt && !memory.isOrigin && !(key in memory.writtenAt) && !isBlank(from);
  return isAsTyped && (isBlank(to) || key === 'notes' || Boolean(siteFieldIdOf(key)));
};

export const isFarFrom = (said, site) => distanceKm(said.position, site.position ?? site) > 1;

/** Whether a row has another name than the site and lies over a kilometre from it, and so may be a different site. */
export const isElsewhere = (said, site) => nameKeyOf(said) !== nameKeyOf(site) && isFarFrom(said, site);

/**
 * What a row would do to its site: `changes` as `{key, from, to, isEdited}`, and whether it `isHeld` until the user
 * accepts it. `regionId` is the region that the row names, if that is known.
 */
export const compareRow = (site, memory, { said, regionId }) => {
  const changes = [];
  for (const [saidKey, value] of Object.entries(said)) {
    if (!isNews(memory, saidKey, value)) continue;
    const [key, to] = saidKey === 'region' ? ['regionId', regionId] : [saidKey, value];
    const change = { key, from: siteValueOf(site, key), to };
    if (to === undefined || isSame(change.from, to)) continue;
    changes.push({
      ...change,
      isEdited: Boolean(isEditedInApp(site, memory, key) || losesTyping(site, memory, change)),
    });
  }
  const changesBoth = ['name', 'position'].every((key) => changes.some((change) => change.key === key));
  const isOtherSite = changesBoth && isElsewhere(said, site);
  return { changes, isOtherSite, isHeld: isOtherSite || changes.some(({ isEdited }) => isEdited) };
};

/** Whether the memory lacks anything that this row of this list says. */
export const hasToLearn = (memory, said, list) =>
  !memory.lists.includes(list) || Object.keys(said).some((key) => isNews(memory, key, said[key]));

/** The memory, with the site's values under these keys marked as written by an import. */
export const withWriteTimes = (memory, site, keys) => ({
  ...memory,
  writtenAt: { ...memory.writtenAt, ...Object.fromEntries(keys.map((key) => [key, site.fieldEdits[key]?.at])) },
});

export const memoryAfter = (memory, { said, regionId = memory.regionId }, list) => ({
  ...memory,
  said: { ...memory.said, ...said },
  lists: [...memory.lists.filter((other) => other !== list), list].slice(-LISTS_REMEMBERED),
  regionId,
});

const withoutBlanks = (said) => {
  const filled = {};
  for (const key in said) if (!isBlank(said[key])) filled[key] = said[key];
  return filled;
};

/** The memory of a site that this row creates. */
export const firstMemory = ({ said, regionId }, list, importId) => ({
  said: withoutBlanks(said),
  lists: [list],
  regionId,
  importId,
  isOrigin: true,
});
