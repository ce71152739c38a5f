import { sentenceOf } from '@field-service/rules';
import axios from 'axios';
import { useSession } from '../../stores/session.store';

const UNREACHABLE = { code: 'unreachable', message: 'Cannot reach the server. Check your connection and try again.' };
const TIMED_OUT = { code: 'timed_out', message: 'The connection is too slow. Try again in a moment.' };
// What a proxy says when the server behind it is down.
const SERVER_DOWN = { code: 'server_down', message: 'The server is not answering. Try again in a moment.' };
const NETWORK_SIGN_IN = 511;
const FILE_TIMEOUT_MS = 120_000;

const failure = (error, answer) =>
  Object.assign(new Error(), error, { message: sentenceOf(error), answer, isFailedCall: true });

const errorOf = ({ response, code }) => {
  if (response?.data?.error?.code) return response.data.error;
  if (response?.status >= 500 && response.status !== NETWORK_SIGN_IN) return SERVER_DOWN;
  return code === 'ETIMEDOUT' ? TIMED_OUT : UNREACHABLE;
};

/** The API. A call resolves to axios's response, or rejects with an Error that has `code`, `fields` and `answer`. */
export const http = axios.create({
  timeout: 20_000,
  transitional: { clarifyTimeoutError: true },
  // The server sets no cookies, and looking for one would hold each request back until the browser had answered.
  withXSRFToken: false,
});

export const bodyOf = async (call) => (await call).data;

// A refusal is JSON even though bytes were asked for. A file can be of another JSON type, such as GeoJSON.
const bytesOrRefusal = (data, headers) =>
  /^application\/json/.test(headers['content-type']) ? JSON.parse(new TextDecoder().decode(data)) : data;

/** Fetches the file that an axios `request` names, as `{bytes, mimeType}`. */
export const fetchFile = async (request) => {
  const { data, headers } = await http({
    timeout: FILE_TIMEOUT_MS,
    ...request,
    responseType: 'arraybuffer',
    transformResponse: bytesOrRefusal,
  });
  return { bytes: new Uint8Array(data), mimeType: headers['content-type'] };
};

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
  (cause) => {
    const { response, config } = cause;
    const error = errorOf(cause);
    const isThisSession = config?.headers.Authorization === `Bearer ${useSession.getState().token}`;
    if (isThisSession && ['unauthenticated', 'no_workspace', 'other_workspace'].includes(error.code))
      onLostAccess(error);
    throw failure(error, response?.data);
  },
);
