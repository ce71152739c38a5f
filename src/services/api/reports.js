import { reportFileName } from '@field-service/rules';
import { fetchFile, http } from './http';
import { shareFile } from '../platform/share-file';

export const fetchReport = async (filter) => (await http.get('/reports', { params: filter })).data;

export const fetchRecordsBehind = async (figure, filter, limit) =>
  (await http.get('/reports/records', { params: { ...filter, figure, limit } })).data.items;

/** Has the server build the report as `xlsx` or `pdf`, and hands the file to the share sheet. */
export const shareReport = async (filter, choices, format) => {
  const file = await fetchFile({ url: `/exports/${format}`, params: filter });
  await shareFile({ ...file, name: reportFileName(filter, choices, format) });
};
