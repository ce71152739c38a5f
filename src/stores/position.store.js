import { create } from 'zustand';

/**
 * `point` is where this device was last found, as `{lat, lng, accuracyM}`, or null. `access` is what the app may do
 * with its location: 'unasked', 'denied', 'foreground' or 'always'. `unsentStops` lists the members who turned sharing
 * off here while the server could not be told. Those two are null until they have been read.
 */
export const usePosition = create(() => ({ point: null, access: null, unsentStops: null }));

export const isGranted = (access) => access === 'foreground' || access === 'always';
