import { nowInstant } from '@field-service/rules';
import { createPersonalStore } from './personal';

/**
 * What was typed and neither saved nor discarded, by key. Each is `{title, values, text, at}`: `values` go back into
 * the form, and `text` is what a person can read and copy once that form can no longer be opened.
 */
export const useDrafts = createPersonalStore(
  {},
  { name: 'drafts', outlivesSignOut: true, isSharedByTabs: true, merge: (saved) => saved ?? {} },
);

export const findDraft = (key) => useDrafts.getState()[key];

export const keepDraft = (key, draft) => void useDrafts.setState({ [key]: { ...draft, at: nowInstant() } });

export const discardDraft = (key) => {
  const { [key]: discarded, ...others } = useDrafts.getState();
  if (discarded) useDrafts.setState(others, true);
};
