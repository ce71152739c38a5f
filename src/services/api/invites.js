import { shareFile } from '../platform/share-file';
import { bodyOf, fetchFile, http } from './http';

export const fetchInvites = async () => (await bodyOf(http.get('/invites', { params: { expired: true } }))).items;

export const createInvite = (invite) => bodyOf(http.post('/invites', invite));

export const invitePeople = (list) => bodyOf(http.post('/invites/batch', list));

export const revokeInvite = (code) => http.delete(`/invites/${code}`);

/** What an invite is for, which anyone who holds its code may ask. */
export const previewInvite = (code) => bodyOf(http.get(`/invites/${code}`));

/** Has the server lay out the invites' QR codes as a PDF, and hands that to the share sheet. */
export const shareInviteSheet = async ({ server, codes }) => {
  const file = await fetchFile({ method: 'post', url: '/invites/sheet', data: { server, codes } });
  await shareFile({ ...file, name: 'invites.pdf' });
};
