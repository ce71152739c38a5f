export const HAS_MOUSE = false;
