// With `contentVisibility` the browser keeps a covered screen as it was, and neither restyles nor resizes it meanwhile.
export const COVERED = { visibility: 'hidden', opacity: 0, contentVisibility: 'hidden' };
