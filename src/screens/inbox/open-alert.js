import { LIMITS, TOPICS } from '@field-service/rules';
import { warn } from '../../services/platform/toast';
import { currentReplica } from '../../services/session/session';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';

/** The screen that shows one record of a kind, by its `id`. */
export const DETAIL_SCREENS = { tasks: 'TaskDetail', locations: 'LocationDetail', defects: 'DefectDetail' };

const LIST_SCREENS = { regions: 'Regions', templates: 'Templates', siteFields: 'SiteFields', mapLayers: 'MapLayers' };

export const markRead = (entryIds) => {
  const { records } = useRecords.getState();
  const unread = entryIds.filter((id) => records.get('inbox', id)?.readAt === null).slice(0, LIMITS.bulkTasks);
  const parts = unread.map((id) => ({ payload: { id } }));
  currentReplica()
    ?.submit('inbox.read', parts)
    .catch(({ message }) => warn(message));
};

/** The arguments of `navigate` that open an Inbox target, unless this device has nothing more to show of it. */
export const routeOf = ({ topic, kind, id }) => {
  const { records, parked } = useRecords.getState();
  if (topic === 'refused' && parked.length) return ['NeedsAttention'];
  if (topic === 'access_ended') return id ? ['Member', { id }] : ['Team'];
  if (kind === 'members') return ['Workday', { id }];
  if (DETAIL_SCREENS[kind]) return records.get(kind, id) && [DETAIL_SCREENS[kind], { id }];
  if (LIST_SCREENS[kind]) return [LIST_SCREENS[kind]];
  if (!TOPICS[topic]?.isOwnWork) return undefined;
  const filters = { assigneeId: useSession.getState().member.userId };
  return ['Tabs', { screen: 'Tasks', params: { filters } }, { pop: true }];
};

/** Opens what a tapped toast or notification is about, from its `data`, or else the Inbox. */
export const openAlert = (navigation, { taskId, locationId, ...target }) => {
  if (taskId) return navigation.navigate('TaskDetail', { id: taskId });
  if (locationId) return navigation.navigate('LocationDetail', { id: locationId });
  const route = routeOf(target);
  if (route) markRead(target.entryIds ?? []);
  navigation.navigate(...(route ?? ['Inbox']));
};
