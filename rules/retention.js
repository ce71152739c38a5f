import { DAY_MS, toInstant } from './time.js';

export const KEPT_DAYS = 90;

/** Phones hold completed tasks and visits from this instant on, and each site's latest visit. */
export const horizonAt = (now) => toInstant(new Date(now).getTime() - KEPT_DAYS * DAY_MS);

export const hasAgedOut = (task, horizon) => task.status === 'completed' && task.completedAt < horizon;
