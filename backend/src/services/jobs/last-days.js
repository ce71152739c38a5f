import { can, hasAccessEnded, nowInstant } from '@field-service/rules';
import { firstSyncIndexOf, RECORDS } from '../../models/records.model.js';
import { openTasksOf } from '../reads/visibility.js';
import { putInInbox } from '../sync/inbox.js';
import { erasePosition, updateMember } from '../team/members.js';
import { commit } from '../writes/commit.js';

const noteEnd = ({ workspaceId, id, userId }) =>
  commit(workspaceId, async (tx) => {
    const options = { session: tx.session, hint: firstSyncIndexOf('tasks', { byAudience: true }) };
    const openTasks = await RECORDS.tasks.collection.countDocuments(openTasksOf({ workspaceId, userId }), options);
    const ended = await tx.runRules(() => {
      const member = tx.get('members', id);
      // Another process, or an admin, may have got here first.
      if (!hasAccessEnded(member, tx.now) || member.isEndNoted) return null;
      const admins = tx.all('members').filter((one) => can(one, 'team.manage'));
      const adminIds = admins.map((admin) => admin.userId);
      const values = { name: member.name, openTasks };
      if (openTasks) putInInbox(tx, adminIds, { topic: 'access_ended', about: { kind: 'members', id }, values });
      return updateMember(tx, member, { isEndNoted: true, sharingLocation: false });
    });
    if (ended) await erasePosition(ended, tx.session);
  });

/** When a member's last day has passed, erases their position and tells the admins of the open tasks left, once. */
export const noteLastDays = async () => {
  const ended = { accessUntil: { $gt: '', $lt: nowInstant() }, isEndNoted: { $ne: true }, removedAt: null };
  for (const member of await RECORDS.members.collection.find(ended).toArray()) await noteEnd(member);
};
