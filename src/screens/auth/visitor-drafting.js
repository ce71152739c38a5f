import { visitorDrafts } from '../../services/session/visitor-drafts';

/** The options of `useDraft` on the way in. The next person must inherit no code, and no choice to stay signed in. */
export const visitorDrafting = (key) => ({ key, store: visitorDrafts, secrets: ['code', 'kept'] });
