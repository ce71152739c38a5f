export const HAS_MOUSE = !window.matchMedia('(pointer: coarse)').matches;
