import { derivedId } from './derived-ids.js';
import { isElsewhere, isFarFrom, memoryOf } from './memory.js';
import { nameKeyOf, placeKeyOf, positionKeyOf, rowKeyOf } from './rows.js';

// The first release gave imported sites a derived id, which is a UUID of version 5.
const DERIVED_ID = /^\w{8}-\w{4}-5/;

const codeOf = ({ code }) => code?.toLowerCase();
const codeAndPlaceOf = (said) => said.code && `${codeOf(said)} ${placeKeyOf(said)}`;

/** A site with its `memory`, and its name, code and position as they are `now` and as they were `last` imported. */
const candidateOf = (site, list) => {
  const memory = memoryOf(site);
  // In a full workspace, keeping the text as well would take another 100 MB.
  site.imported = null;
  const now = { name: site.name, code: site.code, position: site };
  const isFromFirstRelease = !site.createdAt && !memory.lists.length && DERIVED_ID.test(site.id);
  const last = memory.said.name ? memory.said : now;
  return { site, memory, now, last, isOfList: memory.lists.includes(list), isFromFirstRelease };
};

// A deleted site is matched so that it stays deleted, but only if a file brought it.
const canMatch = ({ site, memory, isFromFirstRelease }) => !site.deleted || memory.lists.length || isFromFirstRelease;

const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!key) continue;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

/**
 * Finds each row's site. Returns `matches`, a Map from row to `{site, memory}`, all the `candidates`, and those
 * left `unmatched`. Surer ways go
 * first, over the whole file, so that a row cannot take a site that another row names better.
 */
export const matchRows = (rows, locations, { workspaceId, list }) => {
  // Where several sites fit, the last is taken: a live one of this list, if there is one.
  const rankOf = ({ site, isOfList }) => 2 * isOfList + !site.deleted;
  const candidates = locations.map((site) => candidateOf(site, list)).filter(canMatch);
  const free = new Set(candidates.sort((a, b) => rankOf(a) - rankOf(b)));
  const matches = new Map();
  const openRows = () => (free.size ? rows.filter((row) => !matches.has(row)) : []);
  const claim = (row, candidate) => {
    // A deleted site gave its code up, so a quite different one may take it.
    if (
      candidate.site.deleted &&
      !row.recordId &&
      !candidate.isFromFirstRelease &&
      isElsewhere(row.said, candidate.last)
    )
      return;
    matches.set(row, candidate);
    free.delete(candidate);
  };

  const matchBy = (keyOfRow, keyOfCandidate) => {
    const open = openRows();
    const groups = groupBy(open.length ? free : [], keyOfCandidate);
    for (const row of groups.size ? open : []) {
      const candidate = groups.get(keyOfRow(row.said, row))?.pop();
      if (candidate) claim(row, candidate);
    }
  };
  const idOf = ({ site }) => site.id;
  matchBy((said, { recordId }) => recordId, idOf);
  matchBy(codeAndPlaceOf, ({ last }) => codeAndPlaceOf(last));
  matchBy(codeOf, ({ last, isOfList }) => isOfList && codeOf(last));
  matchBy(codeOf, ({ site, now }) => !site.deleted && codeOf(now));
  matchBy(codeOf, ({ last }) => codeOf(last));
  matchBy(placeKeyOf, ({ last }) => placeKeyOf(last));
  // An id still tells what the file said that created the site, though the first release kept no memory of it.
  matchBy(
    (said) => derivedId(workspaceId, placeKeyOf(said)),
    ({ site }) => DERIVED_ID.test(site.id) && site.id,
  );
  matchBy(
    (said) => said.code && derivedId(workspaceId, rowKeyOf(said)),
    (one) => one.isFromFirstRelease && idOf(one),
  );
  matchBy(placeKeyOf, ({ now }) => placeKeyOf(now));

  // What is left was renamed or moved in the file, if its name or its position singles out one site of this list.
  const wasInFirstRelease = [...matches.values()].some(({ isFromFirstRelease }) => isFromFirstRelease);
  const ofList = [...free].filter((one) => one.isOfList || (wasInFirstRelease && one.isFromFirstRelease));
  const finders = [nameKeyOf, positionKeyOf].map((keyOf) => {
    const groups = groupBy(ofList, ({ last }) => keyOf(last));
    return (said) => (groups.get(keyOf(said))?.length === 1 ? groups.get(keyOf(said)) : []);
  });
  const claims = (ofList.length ? openRows() : []).flatMap((row) => {
    const found = [...new Set(finders.flatMap((find) => find(row.said)))];
    const fitting = found.filter(({ last }) => !last.code || !row.said.code);
    return fitting.map((candidate) => ({ row, candidate, isOnly: fitting.length === 1 }));
  });
  // A file of mostly new rows, which lacks most of the old ones, is another list with the same headers. Its High Street
  // is another High Street.
  const sharedCount = matches.size + new Set(claims.map(({ row }) => row)).size;
  const isAnotherList = 2 * sharedCount < Math.min(rows.length, matches.size + ofList.length);
  for (const [candidate, [{ row, isOnly }, rival]] of groupBy(claims, (one) => one.candidate)) {
    const isNamesake = isAnotherList && isFarFrom(row.said, candidate.last);
    if (isOnly && !rival && !isNamesake) claim(row, candidate);
  }
  return { matches, candidates, unmatched: [...free] };
};
