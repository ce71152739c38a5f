import { bodyOf, idField, validate } from '@field-service/rules';
import { Session, User } from '../models/accounts.model.js';
import { membershipOf } from '../services/accounts/sessions.js';
import { erasePosition } from '../services/team/members.js';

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
