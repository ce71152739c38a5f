import { MINUTE_MS } from '@field-service/rules';
import { shareFile } from '../platform/share-file';
import { fetchFile, http } from './http';

const FILE_TIMEOUT_MS = 5 * MINUTE_MS;

const fetchBytes = async (url, params) => (await fetchFile({ url, params, timeout: FILE_TIMEOUT_MS })).bytes;

export const fetchPhotoFile = (id, size) => fetchBytes(`/photos/${id}/file`, { size });

export const sendPhotoFile = (id, size, bytes, signal) =>
  http.put(`/photos/${id}/file`, bytes, {
    params: { size },
    headers: { 'Content-Type': 'image/jpeg' },
    signal,
    timeout: FILE_TIMEOUT_MS,
  });

/** Has the server build a site's record for the days `from` to `to`, and hands the PDF to the share sheet. */
export const shareSiteRecord = async (site, { from, to }) =>
  shareFile({
    name: `${site.name.replace(/[\s/\\:*?"<>|.#%]+/g, '-')}-${from}-to-${to}.pdf`,
    bytes: await fetchBytes(`/locations/${site.id}/record.pdf`, { from, to }),
    mimeType: 'application/pdf',
  });
