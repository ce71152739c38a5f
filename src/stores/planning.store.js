import { createPersonalStore } from './personal';

/**
 * What the board holds while its user looks at other screens: the `proposal` being adjusted, as `{moves, left}`, the
 * moves that would undo the plan last `accepted`, and the names of the tasks that were `skipped`.
 */
export const usePlanning = createPersonalStore({ proposal: null, accepted: null, skipped: [] });
