import { authorise, hasAccessEnded, nowInstant, Refusal } from '@field-service/rules';
import { resolveToken } from '../services/accounts/sessions.js';
import { withScope } from '../services/scope/scope.js';
import { identifyKey } from './api-keys.middleware.js';
import { requestQueue } from './request-queue.middleware.js';

// Caps each member's requests in flight. There is room for the held sync requests of all their devices.
const takePlace = requestQueue({ atOnce: Infinity, atOnceEach: 32, waiting: 5000, waitingEach: 250 });

/** Sets `req.session`, `req.user` and `req.member` from the bearer token or the API key. A key has no user. */
export const identify = async (req) => {
  const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1];
  Object.assign(req, (await identifyKey(req)) ?? (await resolveToken(token, req.app.locals.signingKey)));
};

export const signedIn = async (req, res, next) => {
  await identify(req);
  if (!req.user) throw new Refusal('key_has_no_account');
  next();
};

export const requireMember = ({ member }) => {
  if (!member) throw new Refusal('no_workspace');
  // By this code the first release's app also knows to close the workspace.
  if (hasAccessEnded(member, nowInstant())) throw new Refusal('no_workspace', { accessUntil: member.accessUntil });
};

/** Lets through a member of a workspace, and with `action` only one whose role allows it. */
export const memberWho = (action) => async (req, res, next) => {
  await identify(req);
  requireMember(req);
  if (action) authorise(req.member, action);
  await takePlace(req.member.id, res);
  req.member = await withScope(req.member);
  next();
};

export const anyMember = memberWho();
