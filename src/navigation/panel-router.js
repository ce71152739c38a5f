/**
 * How a stack's routes stand at a desk: `pageAt` is the last that is not a panel, and `panels` are those after it, of
 * which the last is in view.
 */
export const panesOf = (routes, isPanel) => {
  const pageAt = Math.max(0, routes.map(({ name }) => isPanel(name)).lastIndexOf(false));
  return { pageAt, panels: routes.slice(pageAt + 1) };
};

/** Gives a stack's router one more rule: what is opened from the page beside a panel takes that panel's place. */
export const withPanels = (router, isPanel) => ({
  ...router,
  getStateForAction(state, action, options) {
    const { pageAt, panels } = panesOf(state.routes, isPanel);
    const isFromPage = action.source && panels.length > 0 && !panels.some(({ key }) => key === action.source);
    const before =
      action.type === 'NAVIGATE' && isFromPage
        ? { ...state, index: pageAt, routes: state.routes.slice(0, pageAt + 1) }
        : state;
    return router.getStateForAction(before, action, options);
  },
});
