export const DRAWING_SURFACE = null;

/** Phones have no Shift or Escape key. */
export const useAreaKeys = () => ({ isShiftHeld: false });
