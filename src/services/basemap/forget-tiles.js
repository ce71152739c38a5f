/** Phones keep their own maps. */
export const forgetTiles = async () => {};
