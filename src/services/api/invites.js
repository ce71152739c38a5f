import { bodyOf, http } from './http';

export const fetchInvites = async () => (await bodyOf(http.get('/invites'))).items;

export const createInvite = (invite) => bodyOf(http.post('/invites', invite));

export const revokeInvite = (code) => http.delete(`/invites/${code}`);

/** What an invite is for, which anyone who holds its code may ask. */
export const previewInvite = (code) => bodyOf(http.get(`/invites/${code}`));
