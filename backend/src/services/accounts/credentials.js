import { Refusal } from '@field-service/rules';
import { ResetCode, Session, User } from '../../models/accounts.model.js';
import { forgetGuesses, limitGuesses } from './rate-limits.js';
import { hashPassword, passwordMatches } from './passwords.js';

/** Sets a new password, forgets the wrong ones tried, and ends every session but `keptSessionId`. */
export const replacePassword = async (userId, password, cost, keptSessionId = null) => {
  const passwordHash = await hashPassword(password, cost);
  const { email } = await User.findOneAndUpdate({ id: userId }, { passwordHash }).lean();
  await Session.deleteMany({ userId, id: { $ne: keptSessionId } });
  await ResetCode.deleteOne({ userId });
  await forgetGuesses(`password ${email}`);
};

/** Asks a signed-in caller to prove who they are before a change that cannot be undone. */
export const confirmPassword = ({ ip, user, app }, password) =>
  limitGuesses(ip, `password ${user.email}`, async () => {
    if (!(await passwordMatches(password, user.passwordHash, app.locals.passwordCost)))
      throw new Refusal('wrong_password');
  });
