import { create } from 'zustand';

/**
 * `point` is where this device was last found, as `{lat, lng, accuracyM}`, or null. `access` is what the app may do
 * with its location: 'unasked', 'denied', 'foreground' or 'always', and null until that has been read.
 */
export const usePosition = create(() => ({ point: null, access: null }));

export const isGranted = (access) => access === 'foreground' || access === 'always';
