/** Adds the value to the list that a Map holds for this key. */
export const addTo = (lists, key, value) => lists.get(key)?.push(value) ?? lists.set(key, [value]);
