/** The props that keep a list's size while its screen is covered. A phone does that by itself. */
export const keptLaidOut = {};
