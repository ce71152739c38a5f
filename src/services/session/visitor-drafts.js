import { MINUTE_MS } from '@field-service/rules';
import { tabStorage } from '../platform/tab-storage';

// What was typed on the way in has no owner yet, and the device may be shared. So it stays in its own tab, lasts only
// long enough to go and fetch a code or a password, and is erased when anyone signs in or out.

const KEY = 'visitor-drafts';
const LIFE_MS = 15 * MINUTE_MS;

let drafts = {};

const isFresh = ({ at }) => Math.abs(Date.now() - at) < LIFE_MS;

// A full disk must not keep anyone from signing in.
const replaceDrafts = (entries) => {
  drafts = Object.fromEntries(entries.filter(([, draft]) => isFresh(draft)));
  return tabStorage.write(KEY, JSON.stringify(drafts)).catch(() => {});
};

const allBut = (key) => Object.entries(drafts).filter(([other]) => other !== key);

/** The `store` of `useDraft` for the forms of someone who is not yet a member. */
export const visitorDrafts = {
  find: (key) => (drafts[key] && isFresh(drafts[key]) ? drafts[key] : undefined),
  keep: (key, { values }) => void replaceDrafts([...allBut(key), [key, { values, at: Date.now() }]]),
  discard: (key) => void replaceDrafts(allBut(key)),
};

export const readVisitorDrafts = async () => {
  const saved = await tabStorage
    .read(KEY)
    .then(JSON.parse)
    .catch(() => null);
  await replaceDrafts(Object.entries(saved ?? {}));
};

export const eraseVisitorDrafts = () => replaceDrafts([]);
