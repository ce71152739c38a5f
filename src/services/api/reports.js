import { http } from './http';
import { shareFile } from '../platform/share-file';

const EXPORT_TIMEOUT_MS = 120_000;
const UTIS = { xlsx: 'org.openxmlformats.spreadsheetml.sheet', pdf: 'com.adobe.pdf' };

export const fetchReport = async (filter) => (await http.get('/reports', { params: filter })).data;

export const fetchVisitHistory = async (filter, limit) =>
  (await http.get('/reports/visits', { params: { ...filter, limit } })).data.items;

// A refusal is JSON even though bytes were asked for.
const bytesOrRefusal = (data, headers) =>
  /json/.test(headers['content-type']) ? JSON.parse(new TextDecoder().decode(data)) : data;

/** Has the server build the report as `xlsx` or `pdf`, and hands the file to the share sheet. */
export const shareReport = async (filter, format) => {
  const { data, headers } = await http.get(`/exports/${format}`, {
    params: filter,
    responseType: 'arraybuffer',
    transformResponse: bytesOrRefusal,
    timeout: EXPORT_TIMEOUT_MS,
  });
  await shareFile({
    name: `report-${filter.from}-to-${filter.to}.${format}`,
    bytes: new Uint8Array(data),
    mimeType: headers['content-type'],
    uti: UTIS[format],
  });
};
