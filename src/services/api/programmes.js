import { shareFile } from '../platform/share-file';
import { fetchFile } from './http';

/** Has the server build a programme's register for the period, and hands the file to the share sheet. */
export const shareRegister = async ({ id }, { from, to }) => {
  const file = await fetchFile({ url: `/programmes/${encodeURIComponent(id)}/register.xlsx`, params: { from, to } });
  await shareFile({ ...file, name: `register-${from}-to-${to}.xlsx` });
};
