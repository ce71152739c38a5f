import axios from 'axios';
import { useSession } from '../stores/session.store';

const UNREACHABLE = { code: 'unreachable', message: 'Cannot reach the server. Check your connection and try again.' };
const failure = (error, answer) => Object.assign(new Error(error.message), error, { answer });

/** The API. A call resolves to axios's response, or rejects with an Error that has `code`, `fields` and `answer`. */
export const http = axios.create({ timeout: 20_000 });

let onLostAccess = () => {};
export const whenAccessIsLost = (handler) => {
  onLostAccess = handler;
};

http.interceptors.request.use(
  (request) => {
    const { serverUrl, token } = useSession.getState();
    if (token) request.headers.Authorization ??= `Bearer ${token}`;
    return { baseURL: `${serverUrl}/api`, ...request };
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    // A captive portal answers anything with its own page.
    if (/html/.test(response.headers['content-type'])) throw failure(UNREACHABLE);
    return response;
  },
  ({ response, config }) => {
    const error = response?.data?.error?.code ? response.data.error : UNREACHABLE;
    const isThisSession = config?.headers.Authorization === `Bearer ${useSession.getState().token}`;
    if (isThisSession && ['unauthenticated', 'no_workspace', 'other_workspace'].includes(error.code))
      onLostAccess(error.code);
    throw failure(error, response?.data);
  },
);
