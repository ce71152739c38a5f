const DOWNLOAD_START_MS = 60_000;

/** In a browser, sharing a file downloads it. */
export const shareFile = async ({ name, bytes, mimeType }) => {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};
