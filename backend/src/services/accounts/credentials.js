import { Refusal } from '@field-service/rules';
import { ResetCode, Session, User } from '../../models/accounts.model.js';
import { limitGuesses } from './rate-limits.js';
import { hashPassword, passwordMatches } from './passwords.js';

/** Sets a new password, and ends every session but `keptSessionId`. */
export const replacePassword = async (userId, password, cost, keptSessionId = null) => {
  await User.updateOne({ id: userId }, { passwordHash: await hashPassword(password, cost) });
  await Session.deleteMany({ userId, id: { $ne: keptSessionId } });
  await ResetCode.deleteOne({ userId });
};

/** Asks a signed-in caller to prove who they are before a change that cannot be undone. */
export const confirmPassword = ({ ip, user, app }, password) =>
  limitGuesses(ip, `password ${user.email}`, async () => {
    if (!(await passwordMatches(password, user.passwordHash, app.locals.passwordCost)))
      throw new Refusal('wrong_password');
  });
