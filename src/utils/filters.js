import { foldForSearch } from '@field-service/rules';

/** Stands for "no region" or "no assignee" in a filter, where null means "any". No id has this form. */
export const NONE = '(none)';

/** The words of a search, for text that has been through `foldForSearch`. */
export const wordsOf = (search) => foldForSearch(search).split(/\s+/).filter(Boolean);

const numbers = new Map();

/** A number that stands for an id, or for NONE, in a filter. A phone compares numbers several times quicker than ids. */
export const numberFor = (id) => numbers.get(id) ?? numbers.set(id, numbers.size).get(id);
