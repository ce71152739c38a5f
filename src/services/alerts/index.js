import { isOpen } from '@field-service/rules';
import { shallow } from 'zustand/shallow';
import { alertsAreOn, useAlerts } from '../../stores/alerts.store';
import { usePosition } from '../../stores/position.store';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { sitesOf } from '../../utils/sites/proximity';
import { onForeground } from '../platform/foreground';
import { livePoint } from '../position/position';
import { fenceTask, stopTasks } from '../platform/tracker';
import { queueAlertWork, keep, recall } from './memory';
import { announceNews, beginNews } from './news';
import { notifier } from './notifier';
import { checkPoint, watchSites } from './proximity';
import { PushService } from './push';
import { distrustReminders, hasPushedReminders, receiveReminder, setReminders } from './reminders';

const DEBOUNCE_MS = 1000;

// The records that the alerts were last made from. Most changes in a workspace touch none of them.
let madeFrom = null;

/** Ends every background task, fence and reminder, and takes down what is showing. */
export const clearAlerts = async () => {
  await stopTasks();
  await watchSites(null, []);
  await setReminders([]);
  await notifier.dismissAll();
};

const reconcile = async () => {
  const { member, workspace } = useSession.getState();
  const { ready, records } = useRecords.getState();
  if (!member || !ready) return;
  const tasks = records.where('tasks', 'assigneeId', member.userId).filter(isOpen);
  const sources = [...tasks, ...tasks.map(({ locationId }) => records.get('locations', locationId))];
  if (shallow(sources, madeFrom) && !hasPushedReminders()) return;
  const on = alertsAreOn();
  useAlerts.setState({ hasTasks: tasks.length > 0 });
  await setReminders(on ? tasks : [], workspace.timeZone);
  const point = livePoint();
  await watchSites(member.id, on ? sitesOf(tasks, records) : [], point);
  await checkPoint(point);
  madeFrom = sources;
};

const switchOf = (member) => `wanted:${member.id}`;

const recallWanted = async () => {
  const { member } = useSession.getState();
  if (!member) return null;
  // The first release had one switch for the device. It passes to whoever is signed in.
  if ((await recall('wanted')) === false) await Promise.all([keep(switchOf(member), false), keep('wanted', null)]);
  return (await recall(switchOf(member))) ?? true;
};

const wasReadElsewhere = (reminderId) =>
  useRecords
    .getState()
    .records.where('inbox', 'topic', 'reminder')
    .some(({ readAt, notices }) => readAt && notices?.some(({ values }) => values.reminderId === reminderId));

const refresh = () =>
  queueAlertWork(async () => {
    madeFrom = null;
    useAlerts.setState({ wanted: await recallWanted(), allowed: await notifier.isAllowed() });
    await reconcile();
  });

export const askForNotifications = async () => {
  await notifier.ask();
  await refresh();
};

export const setAlertsWanted = async (wanted) => {
  await keep(switchOf(useSession.getState().member), wanted);
  await (wanted ? askForNotifications() : refresh());
};

const followSession = ({ restored, member, workspace }, before) => {
  if (member && member.id !== before.member?.id) {
    PushService.register(member.id).catch(() => {});
    queueAlertWork(beginNews);
  }
  if (restored && !member && (before.member || !before.restored)) queueAlertWork(clearAlerts);
  if (member?.id !== before.member?.id || workspace?.timeZone !== before.workspace?.timeZone) refresh();
};

/** Keeps reminders, notices and fences in step with the user's tasks, and never prompts. Returns its stop. */
export const startAlerts = () => {
  let timer = null;
  const soon = () => {
    timer ??= setTimeout(() => {
      timer = null;
      queueAlertWork(reconcile);
      queueAlertWork(async () => (await announceNews()) && soon());
    }, DEBOUNCE_MS);
  };
  const sourcesOf = ({ ready, versions }) => [ready, versions.tasks, versions.inbox, versions.locations].join();
  const stops = [
    useSession.subscribe(followSession),
    useRecords.subscribe((now, before) => {
      if (now.ready && !before.ready) queueAlertWork(beginNews);
      if (sourcesOf(now) !== sourcesOf(before)) soon();
    }),
    usePosition.subscribe(({ point, access }, before) => {
      if (access !== before.access) refresh();
      if (point !== before.point) queueAlertWork(() => checkPoint(point));
    }),
    PushService.onReceive((payload) => {
      if (!wasReadElsewhere(payload.id)) receiveReminder(payload);
      soon();
    }),
    onForeground(() => {
      fenceTask.distrust();
      distrustReminders();
      refresh();
    }),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
};
