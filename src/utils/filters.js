import { fold } from '@field-service/rules';

/** Stands for "no region" or "no assignee" in a filter, where null means "any". No id has this form. */
export const NONE = '(none)';

/** The words of a search, folded as the searched text is. */
export const wordsOf = (search) => fold(search).split(/\s+/).filter(Boolean);
