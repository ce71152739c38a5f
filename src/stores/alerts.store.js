import { create } from 'zustand';

/**
 * `wanted` is the user's switch and `allowed` the device's permission, each null until it has been read.
 * `hasTasks` says whether there is anything to be alerted about.
 */
export const useAlerts = create(() => ({ wanted: null, allowed: null, hasTasks: false, bannerClosed: false }));

export const alertsAreOn = () => useAlerts.getState().wanted && useAlerts.getState().allowed;
