const NO_KEYS = { stop: {}, propsAt: () => null };

/** Only the browser's grid is worked by the arrow keys. */
export const useGridKeys = () => NO_KEYS;
