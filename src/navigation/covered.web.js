export const COVERED = { visibility: 'hidden', opacity: 0 };
