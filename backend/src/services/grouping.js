/** A map from each key to the items that have it, in their order. */
export const groupedBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

/** Returns a function that gives the items with a key. */
export const listsBy = (items, keyOf) => {
  const groups = groupedBy(items, keyOf);
  return (key) => groups.get(key) ?? [];
};
