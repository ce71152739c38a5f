import { bodyOf, http } from './http';

export const register = (account) => bodyOf(http.post('/auth/register', account));

export const signIn = (credentials) => bodyOf(http.post('/auth/sign-in', credentials));

export const endSession = (sessionId) => http.post('/auth/sign-out-by-id', { sessionId });

export const resetPassword = ({ email, code, password }) =>
  http.post('/auth/reset-password', { email, code, password });

export const fetchAccount = () => bodyOf(http.get('/me'));

export const updateAccount = (changes) => bodyOf(http.patch('/me', changes));

export const changePassword = ({ current, password }) => http.post('/me/password', { current, password });

export const deleteAccount = ({ password }) => http.delete('/me', { data: { password } });
