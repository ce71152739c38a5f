import { alertsAreOn } from '../../stores/alerts.store';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { planWorkNotice } from '../../utils/tasks/work-notice';
import { inApp } from './in-app';
import { keep, recall } from './memory';
import { PushService } from './push';

const nameOf = (member) => `work:${member.id}`;
let held = null;

/** What a device's first sync brings is not news. This notes where the news begins, once for each member. */
export const beginWorkNotices = async () => {
  const [{ member }, { ready, lastSyncAt }] = [useSession.getState(), useRecords.getState()];
  if (member && ready && !(await recall(nameOf(member)))) await keep(nameOf(member), { until: lastSyncAt });
};

/**
 * Tells the member of new or moved work: by a notification, or with those off by a toast. A large batch comes in
 * several pulls, so a notice is held until two looks agree. Resolves to whether one is held.
 */
export const noticeWork = async () => {
  const [{ member, workspace }, { ready, records }] = [useSession.getState(), useRecords.getState()];
  const told = member && ready && (await recall(nameOf(member)));
  const plan = told && planWorkNotice(records, member.userId, told, workspace.timeZone);
  if (!plan) return false;
  const before = held;
  held = JSON.stringify(plan);
  if (held !== before) return true;
  await (alertsAreOn() ? PushService.notify(plan.notice) : inApp.post(plan.notice));
  await keep(nameOf(member), plan.told);
  return false;
};
