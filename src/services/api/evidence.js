import { MINUTE_MS } from '@field-service/rules';
import { shareFile } from '../platform/share-file';
import { bodyOf, http } from './http';

const FILE_TIMEOUT_MS = 5 * MINUTE_MS;

// A refusal is JSON even though bytes were asked for.
const bytesOrRefusal = (data, headers) =>
  /json/.test(headers['content-type']) ? JSON.parse(new TextDecoder().decode(data)) : data;

const fetchBytes = async (path, params) => {
  const request = { params, responseType: 'arraybuffer', transformResponse: bytesOrRefusal, timeout: FILE_TIMEOUT_MS };
  return new Uint8Array(await bodyOf(http.get(path, request)));
};

export const fetchPhotoFile = (id, size) => fetchBytes(`/photos/${id}/file`, { size });

export const sendPhotoFile = (id, size, bytes, signal) =>
  http.put(`/photos/${id}/file`, bytes, {
    params: { size },
    headers: { 'Content-Type': 'image/jpeg' },
    signal,
    timeout: FILE_TIMEOUT_MS,
  });

/** Every record of a list, page after page. */
export const fetchAll = async (path, filters) => {
  const records = [];
  for (let after = ''; after !== null;) {
    const page = await bodyOf(http.get(path, { params: { ...filters, after } }));
    records.push(...page.items);
    after = page.next;
  }
  return records;
};

/** Has the server build a site's record for the days `from` to `to`, and hands the PDF to the share sheet. */
export const shareSiteRecord = async (site, { from, to }) =>
  shareFile({
    name: `${site.name.replace(/[\s/\\:*?"<>|.#%]+/g, '-')}-${from}-to-${to}.pdf`,
    bytes: await fetchBytes(`/locations/${site.id}/record.pdf`, { from, to }),
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
  });
