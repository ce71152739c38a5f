// The codes by which MongoDB names the failures that more than one module expects.

export const AUTHENTICATION_FAILED = 18;
export const NAMESPACE_NOT_FOUND = 26;
export const DUPLICATE_KEY = 11000;
export const SNAPSHOT_TOO_OLD = 239;
