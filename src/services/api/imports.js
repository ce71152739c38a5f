import { shareFile } from '../platform/share-file';
import { bodyOf, fetchFile, http } from './http';

const TIMEOUT_MS = 300_000;

/** Without `bytes`, the server reads the file that it kept under `params.uploadId`. */
export const uploadSites = (bytes, params, signal) => {
  const headers = { 'Content-Type': 'application/octet-stream' };
  const options = { params, paramsSerializer: { indexes: null }, headers, signal, timeout: TIMEOUT_MS };
  return bodyOf(http.post('/imports/locations', bytes, options));
};

export const fetchImportProgress = (importId) => bodyOf(http.get(`/imports/${importId}`));

export const fetchImports = (params) => bodyOf(http.get('/imports', { params }));

export const undoImport = (importId) => bodyOf(http.post(`/imports/${importId}/undo`, {}, { timeout: TIMEOUT_MS }));

export const findCoordinateSystems = async (q, signal) =>
  (await bodyOf(http.get('/coordinate-systems', { params: { q }, signal }))).items;

/** Has the server write all sites, or those with these `ids`, and hands the file to the share sheet. */
export const shareSites = async (format, ids) => {
  const file = await fetchFile({ url: `/exports/sites.${format}`, ...(ids && { method: 'post', data: { ids } }) });
  await shareFile({ ...file, name: `sites.${format}` });
};
