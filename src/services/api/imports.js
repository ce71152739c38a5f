import { bodyOf, http } from './http';

const TIMEOUT_MS = 300_000;

export const uploadSites = (bytes, params) => {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return bodyOf(http.post('/imports/locations', bytes, { params, headers, timeout: TIMEOUT_MS }));
};

export const fetchImportProgress = (importId) => bodyOf(http.get(`/imports/${importId}`));
