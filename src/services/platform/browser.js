/** The browser that the app runs in. See this file's twin. */
export const browser = null;
