import { TOPICS } from '../records/inbox/topics.js';
import { isLimited } from './permissions.js';
import { seesSite } from './scope.js';

/** An Inbox notice as it is stored for this member, or null if it is about something outside their scope. */
export const noticeFor = (member, notice, topic, records) => {
  const { kind, id } = notice;
  const record = isLimited(member) && kind && id && records.get(kind, id);
  const siteId = record && (kind === 'locations' ? id : record.locationId);
  if (!siteId) return notice;
  const isTheirTask = [record, records.source.get(kind, id)].some((one) => one?.assigneeId === member.userId);
  const { reachesActor, needs } = TOPICS[topic];
  const isOwn = !needs && Boolean(isTheirTask || reachesActor);
  if (!isOwn && !seesSite(member, siteId, records)) return null;
  // News of a task that was taken from them names the site where they had it.
  const formerSiteId = record.assigneeId !== member.userId && isTheirTask && records.source.get(kind, id).locationId;
  return { ...notice, siteId: formerSiteId || siteId, isOwn };
};

/** When a site leaves someone's scope, news of it goes too. News of their own work stays, without the site's name. */
export const INBOX_UNDER_LIMIT = {
  siteIdFields: ['notices.siteId'],
  view: ({ notices = [], at }, member, isInScope) => {
    const shown = notices.flatMap(({ siteId, isOwn, ...notice }) => {
      if (!siteId || isInScope(siteId)) return notice;
      return isOwn ? { ...notice, values: { ...notice.values, site: undefined } } : [];
    });
    // What came before the limit does not say which sites it is about.
    return { notices: shown.length && at >= member.limitedAt ? shown : undefined };
  },
};
