// Browsers have no geofences, so distances are checked while the page is open.
export const HAS_FENCES = false;

export const fencesAllowed = async () => false;

export const onFenceEvent = () => {};

export const setFences = async () => {};
