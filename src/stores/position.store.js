import { create } from 'zustand';

/**
 * `point` is where this device was last found, as `{lat, lng, accuracyM}`, or null. `access` is what the app may do
 * with its location: 'unasked', 'denied', 'foreground' or 'always'. `sharingChoices` has, by member id, 'on' for those
 * who share from this device, and 'stopping' where the server has yet to hear of a stop. Those two are null until read.
 * `hasStarted` is true once the server has confirmed a start, until a stop here or the end of the session.
 */
export const usePosition = create(() => ({ point: null, access: null, sharingChoices: null, hasStarted: false }));

export const isGranted = (access) => access === 'foreground' || access === 'always';
