// The page declares its fonts itself (scripts/browser-app/fonts.mjs), so that nothing waits for them.
export const fontFiles = {};
