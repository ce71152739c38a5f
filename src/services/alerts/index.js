import { isOpen, MINUTE_MS } from '@field-service/rules';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { useAlerts } from '../../stores/alerts.store';
import { usePosition } from '../../stores/position.store';
import { useRecords } from '../../stores/records.store';
import { useSession } from '../../stores/session.store';
import { remindersFor, sitesOf } from '../../utils/alerts';
import { formatWhen } from '../../utils/format';
import { fencesAllowed } from './fences';
import { inTurn, keep, recall } from './memory';
import { checkPoint, pointOf, watchSites } from './proximity';
import { PushService } from './push';
import { noticeAssignments, setReminders } from './task-notices';

const SETTLE_MS = 1000;
let watching = false;

const readAccess = async () => {
  const location = await Location.getForegroundPermissionsAsync().catch(() => ({}));
  useAlerts.setState({
    wanted: (await recall('wanted')) ?? true,
    notifications: await PushService.isAllowed(),
    location: Boolean(location.granted),
    background: await fencesAllowed(),
  });
};

const clear = async () => {
  watching = false;
  await watchSites(null, []);
  await setReminders([]);
  await PushService.dismissAll();
};

const reconcile = async () => {
  await readAccess();
  const { restored, member, workspace } = useSession.getState();
  const { ready, records } = useRecords.getState();
  if (restored && !member) return clear();
  if (!member || !ready) return;
  const { wanted, notifications } = useAlerts.getState();
  const on = wanted && notifications;
  const tasks = records.where('tasks', 'assigneeId', member.userId).filter(isOpen);
  const sites = on ? sitesOf(tasks, records) : [];
  const describeDue = (dueAt) => `Due ${formatWhen(dueAt, workspace.timeZone)}`;
  await PushService.register(member.id);
  await noticeAssignments(member, tasks, on);
  await setReminders(on ? remindersFor(tasks, Date.now(), describeDue) : []);
  watching = sites.length > 0;
  await watchSites(member.id, sites);
};

const check = (point) => point && inTurn(() => checkPoint(point));

const lookAround = () => {
  if (!watching || !useAlerts.getState().location || AppState.currentState === 'background') return;
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
    .then(pointOf, () => null)
    .then(check);
};

const refresh = () => inTurn(reconcile).then(lookAround);

export const setAlertsWanted = async (wanted) => {
  await keep('wanted', wanted);
  if (wanted) await PushService.ask();
  await refresh();
};

export const askForLocation = async () => {
  await Location.requestForegroundPermissionsAsync();
  await refresh();
};

export const askForBackground = async () => {
  await Location.requestBackgroundPermissionsAsync();
  await refresh();
};

/** Keeps reminders, notices and fences in step with the user's tasks, and never prompts. Returns its stop. */
export const startAlerts = () => {
  let timer = null;
  const soon = () => {
    timer ??= setTimeout(() => {
      timer = null;
      refresh();
    }, SETTLE_MS);
  };
  const stamp = ({ ready, versions }) => [ready, versions.tasks, versions.locations].join();
  const poll = setInterval(lookAround, MINUTE_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && soon());
  const stops = [
    useSession.subscribe((now, before) => (before.member && !now.member ? refresh() : soon())),
    useRecords.subscribe((now, before) => stamp(now) !== stamp(before) && soon()),
    usePosition.subscribe(({ point }) => check(point)),
  ];
  refresh();
  return () => {
    stops.forEach((stop) => stop());
    foreground?.remove();
    clearInterval(poll);
    clearTimeout(timer);
  };
};
