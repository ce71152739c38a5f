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
import { inApp } from './in-app';
import { queueAlertWork, keep, recall } from './memory';
import { notifier } from './notifier';
import { checkPoint, watchSites } from './proximity';
import { PushService } from './push';
import { distrustReminders, hasPushedReminders, receiveReminder, setReminders } from './reminders';
import { beginWorkNotices, noticeWork } from './work-notices';

const SETTLE_MS = 1000;

// The records that the alerts were last made from. Most changes in a workspace touch none of them.
let madeFrom = null;

/** Ends every background task, fence and reminder, and takes down what is showing. */
export const clearAlerts = async () => {
  await stopTasks();
  await watchSites(null, []);
  await setReminders([]);
  await notifier.dismissAll();
  inApp.dismissAll();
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

const refresh = () =>
  queueAlertWork(async () => {
    madeFrom = null;
    useAlerts.setState({ wanted: (await recall('wanted')) ?? true, allowed: await notifier.isAllowed() });
    await reconcile();
  });

export const askForNotifications = async () => {
  await notifier.ask();
  await refresh();
};

export const setAlertsWanted = async (wanted) => {
  await keep('wanted', wanted);
  await (wanted ? askForNotifications() : refresh());
};

const followSession = ({ restored, member, workspace }, before) => {
  if (member && member.id !== before.member?.id) {
    PushService.register(member.id).catch(() => {});
    queueAlertWork(beginWorkNotices);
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
      queueAlertWork(async () => (await noticeWork()) && soon());
    }, SETTLE_MS);
  };
  const stamp = ({ ready, versions }) => [ready, versions.tasks, versions.history, versions.locations].join();
  const stops = [
    useSession.subscribe(followSession),
    useRecords.subscribe((now, before) => {
      if (now.ready && !before.ready) queueAlertWork(beginWorkNotices);
      if (stamp(now) !== stamp(before)) soon();
    }),
    usePosition.subscribe(({ point, access }, before) => {
      if (access !== before.access) refresh();
      if (point !== before.point) queueAlertWork(() => checkPoint(point));
    }),
    PushService.onReceive((payload) => {
      receiveReminder(payload);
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
