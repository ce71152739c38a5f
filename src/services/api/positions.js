import { bodyOf, http } from './http';

export const fetchPositions = () => bodyOf(http.get('/positions'));

/** Takes the account, because the system can wake the app for a fix with no session loaded. */
export const sendPosition = (point, { serverUrl, token }) =>
  http.put('/positions/me', point, { baseURL: `${serverUrl}/api`, headers: { Authorization: `Bearer ${token}` } });
