import { randomUUID } from 'node:crypto';
import { Refusal, registerSchema, signInSchema, validate } from '@field-service/rules';
import { Session, User, Workspace } from '../models/accounts.model.js';
import { hashPassword, passwordMatches } from '../services/passwords.service.js';
import { membershipOf, openSession } from '../services/sessions.service.js';
import { recordView, userView, workspaceView } from '../services/views.service.js';

const DUPLICATE_KEY = 11000;

const accountView = async (user) => {
  const member = await membershipOf(user);
  return {
    user: userView(user),
    member: member && recordView(member, 'members', member),
    workspace: member && workspaceView(await Workspace.findOne({ id: member.workspaceId }).lean()),
  };
};

const admit = async (user, { signingKey }) => ({
  token: await openSession(user.id, signingKey),
  ...(await accountView(user)),
});

export const register = async (req, res) => {
  const { password, ...profile } = validate(registerSchema, req.body);
  const passwordHash = await hashPassword(password, req.app.locals.passwordCost);
  const user = { id: randomUUID(), phone: null, ...profile, passwordHash, workspaceId: null };
  await User.create(user).catch((error) => {
    throw error.code === DUPLICATE_KEY ? new Refusal('email_taken') : error;
  });
  res.status(201).json(await admit(user, req.app.locals));
};

export const signIn = async (req, res) => {
  const { email, password } = validate(signInSchema, req.body);
  const user = await User.findOne({ email }).lean();
  if (!(await passwordMatches(password, user?.passwordHash, req.app.locals.passwordCost))) {
    throw new Refusal('sign_in_failed');
  }
  res.json(await admit(user, req.app.locals));
};

export const signOut = async (req, res) => {
  await Session.deleteOne({ id: req.session.id });
  res.status(204).end();
};

export const showAccount = async (req, res) => res.json(await accountView(req.user));
