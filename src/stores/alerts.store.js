import { createPersonalStore } from './personal';

/**
 * `wanted` is the user's switch and `allowed` the device's permission, each null until it has been read.
 * `hasTasks` says whether there is anything to be alerted about.
 */
export const useAlerts = createPersonalStore(
  { wanted: null, allowed: null, hasTasks: false, bannerClosed: false },
  { outlivesRole: true },
);

export const alertsAreOn = () => useAlerts.getState().wanted && useAlerts.getState().allowed;
