/** Messages between a browser's tabs, by topic. A phone runs one copy of the app. */
export const otherTabs = {
  tell: () => {},
  /** Returns a function that stops listening. */
  listen: () => () => {},
};
