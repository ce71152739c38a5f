import { create } from 'zustand';

/** `wanted` is the user's switch. The rest is what the device allows, and null until it has been read. */
export const useAlerts = create(() => ({ wanted: null, notifications: null, location: null, background: null }));
