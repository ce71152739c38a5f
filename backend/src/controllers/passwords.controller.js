import { passwordChangeSchema, passwordResetSchema, Refusal, validate } from '@field-service/rules';
import { ResetCode, User } from '../models/accounts.model.js';
import { audit } from '../services/team/audit.js';
import { digestOf } from '../services/accounts/codes.js';
import { confirmPassword, replacePassword } from '../services/accounts/credentials.js';
import { limitGuesses } from '../services/accounts/rate-limits.js';

const RESET_TRIES = 5;

export const changePassword = async (req, res) => {
  const { current, password } = validate(passwordChangeSchema, req.body);
  await confirmPassword(req, current);
  await replacePassword(req.user.id, password, req.app.locals.passwordCost, req.session.id);
  res.status(204).end();
};

const spendResetCode = async (email, code) => {
  const user = await User.findOne({ email }).lean();
  const usable = { userId: user?.id ?? '', tries: { $lt: RESET_TRIES }, expiresAt: { $gt: new Date() } };
  if (await ResetCode.findOneAndDelete({ ...usable, digest: digestOf(code) })) return user;
  await ResetCode.updateOne(usable, { $inc: { tries: 1 } });
  throw new Refusal('code_invalid');
};

export const resetPassword = async (req, res) => {
  const { email, code, password } = validate(passwordResetSchema, req.body);
  const { id, workspaceId } = await limitGuesses(req.ip, `reset ${email}`, () => spendResetCode(email, code));
  await replacePassword(id, password, req.app.locals.passwordCost);
  await audit({ workspaceId, userId: id }, 'reset.use');
  res.status(204).end();
};
