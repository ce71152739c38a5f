import { randomUUID } from 'node:crypto';
import {
  accountDeletionSchema,
  bodyOf,
  emailChangeSchema,
  hasAccessEnded,
  idField,
  nowInstant,
  profileSchema,
  Refusal,
  registerSchema,
  signInSchema,
  validate,
} from '@field-service/rules';
import { DUPLICATE_KEY } from '../database/error-codes.js';
import { requireMember } from '../middleware/access.middleware.js';
import { Session, User, Workspace } from '../models/accounts.model.js';
import { audit } from '../services/team/audit.js';
import { commit } from '../services/writes/commit.js';
import { confirmPassword } from '../services/accounts/credentials.js';
import { countRegistration, limitGuesses } from '../services/accounts/rate-limits.js';
import { hashPassword, passwordMatches } from '../services/accounts/passwords.js';
import { membershipOf, openSession } from '../services/accounts/sessions.js';
import { eraseWorkspace } from '../services/team/erasure.js';
import { handOverBriefly, startHandOver } from '../services/team/hand-overs.js';
import {
  colleaguesOf,
  erasePosition,
  release,
  requireAnotherAdmin,
  retire,
  updateMember,
} from '../services/team/members.js';
import { recordView, userView, workspaceView } from '../services/reads/views.js';

const refuseTakenEmail = (error) => {
  throw error.code === DUPLICATE_KEY ? new Refusal('email_taken') : error;
};

const accountView = async (user) => {
  const member = await membershipOf(user);
  const resetIssued = user.resetIssued ?? undefined;
  const account = { user: { ...userView(user), resetIssued }, member: null, workspace: null };
  if (!member) return account;
  const workspace = workspaceView(await Workspace.findOne({ id: member.workspaceId }).lean());
  return hasAccessEnded(member, nowInstant())
    ? { ...account, accessEnded: { workspaceName: workspace.name, accessUntil: member.accessUntil } }
    : { ...account, member: recordView(member, 'members', member), workspace };
};

const admit = async (user, { signingKey }) => ({
  token: await openSession(user, signingKey),
  ...(await accountView(user)),
});

export const register = async (req, res) => {
  const { password, ...profile } = validate(registerSchema, req.body);
  await countRegistration(req.ip);
  const passwordHash = await hashPassword(password, req.app.locals.passwordCost);
  const user = { id: randomUUID(), phone: null, ...profile, passwordHash, workspaceId: null };
  await User.create(user).catch(refuseTakenEmail);
  res.status(201).json(await admit(user, req.app.locals));
};

export const signIn = async (req, res) => {
  const { email, password } = validate(signInSchema, req.body);
  const user = await limitGuesses(req.ip, `password ${email}`, async () => {
    const found = await User.findOne({ email }).lean();
    if (await passwordMatches(password, found?.passwordHash, req.app.locals.passwordCost)) return found;
    throw new Refusal('sign_in_failed');
  });
  res.json(await admit(user, req.app.locals));
};

export const signOut = async (req, res) => {
  await Session.deleteOne({ id: req.session.id });
  if (req.member) await erasePosition(req.member);
  res.status(204).end();
};

const signOutSchema = bodyOf({ sessionId: idField('Session') });

/**
 * Ends a session by its id, which only its token tells. So a device that signed out with no signal can say so later,
 * without keeping the token for whoever picks the device up next.
 */
export const signOutById = async (req, res) => {
  const session = await Session.findOneAndDelete({ id: validate(signOutSchema, req.body).sessionId }).lean();
  const user = session && (await User.findOne({ id: session.userId }).lean());
  const member = user && (await membershipOf(user));
  if (member) await erasePosition(member);
  res.status(204).end();
};

export const showAccount = async (req, res) => res.json(await accountView(req.user));

// The e-mail is what signs a person in, so changing it takes their password.
const emailChangeOf = async (req) => {
  if ([undefined, req.user.email].includes(req.body?.email)) return {};
  const { email, password } = validate(emailChangeSchema, req.body);
  await confirmPassword(req, password);
  await countRegistration(req.ip);
  return { email };
};

export const updateAccount = async (req, res) => {
  const changes = { ...validate(profileSchema, req.body), ...(await emailChangeOf(req)) };
  const { sharingLocation, ...profile } = changes;
  if (sharingLocation) requireMember(req);
  const saveProfile = (session) =>
    User.updateOne({ id: req.user.id }, { $set: profile }, { session }).catch(refuseTakenEmail);
  if (req.member) {
    await commit(req.member.workspaceId, async (tx) => {
      await tx.runRules(() => updateMember(tx, tx.actor(req.user.id), changes));
      await saveProfile(tx.session);
    });
    if (sharingLocation === false) await erasePosition(req.member);
  } else {
    await saveProfile();
  }
  res.json(await accountView({ ...req.user, ...profile }));
};

/** Resolves to the hand-over of the member's tasks, or to null if they were the last, and the workspace is to go. */
const leaveWorkspace = ({ workspaceId, userId }) =>
  commit(workspaceId, async (tx) => {
    const { left, hasColleagues } = await tx.runRules(() => {
      const member = tx.actor(userId);
      const colleagues = colleaguesOf(tx, member);
      if (colleagues.length) requireAnotherAdmin(tx, member);
      return { left: retire(tx, member), hasColleagues: colleagues.length > 0 };
    });
    await release(left, tx.session);
    await audit(left, 'member.leave', {}, tx.session);
    if (hasColleagues) return startHandOver(left, { actorId: userId, successorId: null }, tx.session);
    tx.workspaceChanges = { isErased: true };
    return null;
  });

export const deleteAccount = async (req, res) => {
  await confirmPassword(req, validate(accountDeletionSchema, req.body).password);
  const handOver = req.member && (await leaveWorkspace(req.member));
  await User.deleteOne({ id: req.user.id });
  await Session.deleteMany({ userId: req.user.id });
  if (handOver) await handOverBriefly(handOver);
  else if (req.member) await eraseWorkspace(req.member.workspaceId);
  res.status(204).end();
};
