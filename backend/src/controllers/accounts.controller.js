import { randomUUID } from 'node:crypto';
import {
  accountDeletionSchema,
  profileSchema,
  Refusal,
  registerSchema,
  signInSchema,
  validate,
} from '@field-service/rules';
import { Session, User, Workspace } from '../models/accounts.model.js';
import { audit } from '../services/team/audit.js';
import { commit } from '../services/writes/commit.js';
import { confirmPassword } from '../services/accounts/credentials.js';
import { countRegistration, limitGuesses } from '../services/accounts/rate-limits.js';
import { hashPassword, passwordMatches } from '../services/accounts/passwords.js';
import { membershipOf, openSession } from '../services/accounts/sessions.js';
import {
  colleaguesOf,
  erasePosition,
  release,
  requireAnotherAdmin,
  retire,
  updateMember,
} from '../services/team/members.js';
import { recordView, userView, workspaceView } from '../services/reads/views.js';

const DUPLICATE_KEY = 11000;

const accountView = async (user) => {
  const member = await membershipOf(user);
  return {
    user: { ...userView(user), ...(user.resetIssued && { resetIssued: user.resetIssued }) },
    member: member && recordView(member, 'members', member),
    workspace: member && workspaceView(await Workspace.findOne({ id: member.workspaceId }).lean()),
  };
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
  await User.create(user).catch((error) => {
    throw error.code === DUPLICATE_KEY ? new Refusal('email_taken') : error;
  });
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

export const showAccount = async (req, res) => res.json(await accountView(req.user));

export const updateAccount = async (req, res) => {
  const changes = validate(profileSchema, req.body);
  const { sharingLocation, ...profile } = changes;
  const saveProfile = (session) => User.updateOne({ id: req.user.id }, { $set: profile }, { session });
  if (req.member) {
    await commit(req.member.workspaceId, async (tx) => {
      await tx.runRules(() => updateMember(tx, tx.actor(req.user.id), changes));
      await saveProfile(tx.session);
    });
    if (sharingLocation === false) await erasePosition(req.member);
  } else {
    if (sharingLocation) throw new Refusal('no_workspace');
    await saveProfile();
  }
  res.json(await accountView({ ...req.user, ...profile }));
};

const leaveWorkspace = ({ workspaceId, userId }) =>
  commit(workspaceId, async (tx) => {
    const left = await tx.runRules(() => {
      const member = tx.actor(userId);
      if (colleaguesOf(tx, member).length) requireAnotherAdmin(tx, member);
      return retire(tx, member, member);
    });
    await release(left, tx.session);
    await audit(left, 'member.leave', {}, tx.session);
  });

export const deleteAccount = async (req, res) => {
  await confirmPassword(req, validate(accountDeletionSchema, req.body).password);
  if (req.member) await leaveWorkspace(req.member);
  await User.deleteOne({ id: req.user.id });
  await Session.deleteMany({ userId: req.user.id });
  res.status(204).end();
};
