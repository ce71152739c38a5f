export const addressOfSvg = (svg) => `data:image/svg+xml,${encodeURIComponent(svg)}`;
