/** Only a browser has a keyboard focus to move. */
export const usePanelFocus = () => null;
