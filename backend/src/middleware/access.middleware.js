import { authorise, Refusal } from '@field-service/rules';
import { resolveToken } from '../services/accounts/sessions.js';
import { requestQueue } from './request-queue.middleware.js';

// Caps each member's requests in flight. There is room for the held sync requests of all their devices.
const takePlace = requestQueue({ atOnce: Infinity, atOnceEach: 32, waiting: 5000, waitingEach: 250 });

/** Sets `req.session`, `req.user` and `req.member` from the bearer token. */
export const identify = async (req) => {
  const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1];
  Object.assign(req, await resolveToken(token, req.app.locals.signingKey));
};

export const signedIn = async (req, res, next) => {
  await identify(req);
  next();
};

/** Lets through a member of a workspace, and with `action` only one whose role allows it. */
export const memberWho = (action) => async (req, res, next) => {
  await identify(req);
  if (!req.member) throw new Refusal('no_workspace');
  if (action) authorise(req.member, action);
  await takePlace(req.member.id, res);
  next();
};

export const anyMember = memberWho();
