import { bodyOf, http } from './http';

export const updateMember = (id, changes) => bodyOf(http.patch(`/members/${id}`, changes));

export const removeMember = (id, handOverTo) => http.delete(`/members/${id}`, { params: { handOverTo } });

export const issueResetCode = (id) => bodyOf(http.post(`/members/${id}/reset-code`));

export const fetchAuditPage = (after) => bodyOf(http.get('/audit', { params: { limit: 50, after } }));
