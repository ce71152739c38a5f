import { create } from 'zustand';

/**
 * `point` is where this device was last found, as `{lat, lng, accuracyM}`, or null. `access` is what the app may do
 * with its location: 'unasked', 'denied', 'foreground' or 'always'. `sharingChoices` has, by member id, 'on' for those
 * who share from this device, and 'stopping' where the server has yet to hear of a stop. Those two are null until read.
 */
export const usePosition = create(() => ({ point: null, access: null, sharingChoices: null }));

export const isGranted = (access) => access === 'foreground' || access === 'always';
