import { Refusal } from '@field-service/rules';
import { admitKey, KEY_PREFIX } from '../services/accounts/api-keys.js';

const READING = ['GET', 'HEAD'];

// Excel, Power BI and QGIS keep a Basic password out of the files that people share, which they do for no header.
const secretIn = (authorization = '') => {
  const [, scheme, value = ''] = /^(Bearer|Basic) (.+)$/i.exec(authorization) ?? [];
  if (scheme?.toLowerCase() !== 'basic') return value;
  const nameAndPassword = Buffer.from(value, 'base64').toString();
  return nameAndPassword.slice(nameAndPassword.indexOf(':') + 1);
};

/** `{session, user, member}` if the request brings an API key, else null. A read-only key gets no further with a write. */
export const identifyKey = async ({ headers, method }) => {
  const secret = secretIn(headers.authorization);
  if (!secret.startsWith(KEY_PREFIX)) return null;
  const { actor, readOnly } = await admitKey(secret);
  if (readOnly && !READING.includes(method)) throw new Refusal('key_read_only');
  return { session: { id: actor.id }, user: null, member: actor };
};
