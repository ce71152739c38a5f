export const COVERED = { opacity: 0, pointerEvents: 'none' };
