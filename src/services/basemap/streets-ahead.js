/** Phones keep their own maps. */
export const keepStreetsAhead = () => {};
