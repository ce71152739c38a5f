import { distanceM, MINUTE_MS } from '@field-service/rules';
import pLimit from 'p-limit';
import { isGranted, usePosition } from '../../stores/position.store';
import { useSession } from '../../stores/session.store';
import { clearAlerts } from '../alerts';
import { queueAlertWork } from '../alerts/memory';
import { loadCredentials } from '../platform/credentials';
import { inBackground, onForeground } from '../platform/foreground';
import { sendPosition } from '../api/positions';
import { findMeQuietly, pointOf, readAccess, RECENT_FIX_MS } from './position';
import {
  followStopElsewhere,
  isChosenHere,
  isSharing,
  readSharingChoices,
  sendUnsentStop,
  stopSharing,
} from './sharing';
import { storage } from '../platform/storage';
import { warn } from '../platform/toast';
import { sharingTask } from '../platform/tracker';

const MOVED_M = 100;
const CHECK_MS = 5000;

let last = null;

const isOld = () => !last || Date.now() - last.at >= MINUTE_MS;
const isDue = (point) => Boolean(point) && (isOld() || distanceM(last.point, point) >= MOVED_M);

// Two reports on their way together could arrive in the wrong order.
const inTurn = pLimit(1);

// A report that fails, or is outdated before its turn, is dropped: an old position would mislead.
const report = (point, account) => {
  const own = { point, at: Date.now() };
  last = own;
  return inTurn(() => last === own && sendPosition(point, account));
};

// The system can wake the app for a fix with no screen, and so no session, loaded.
const currentAccount = async () => {
  if (useSession.getState().restored) return useSession.getState();
  const [serverUrl] = await storage.read(['server']);
  return { serverUrl, ...(await loadCredentials(serverUrl)) };
};

const reportFromBackground = async (fix) => {
  const point = pointOf(fix);
  if (!isDue(point) || Date.now() - fix.timestamp > RECENT_FIX_MS) return;
  const [account] = await Promise.all([currentAccount(), readSharingChoices()]);
  // The saved account may be older than the start, so the server says whether sharing is still on.
  const refusal = isChosenHere(account)
    ? await report(point, account).catch((error) => error)
    : { code: 'sharing_off' };
  if (refusal.code === 'sharing_off') await queueAlertWork(() => sharingTask.set(false));
  if (['unauthenticated', 'no_workspace'].includes(refusal.code)) await queueAlertWork(clearAlerts);
};

/** Must run as the entry file loads: the system drops a task that is undefined when its event arrives. */
export const defineSharingTask = () => sharingTask.onFix(reportFromBackground);

const followInBackground = () =>
  queueAlertWork(() => {
    const [session, { access, sharingChoices }] = [useSession.getState(), usePosition.getState()];
    const on = isSharing(session) && access === 'always';
    if (session.restored && access && sharingChoices && !(on && inBackground())) return sharingTask.set(on);
  });

const stopIfRevoked = () => {
  const { access } = usePosition.getState();
  if (!access || isGranted(access) || !isSharing(useSession.getState())) return;
  warn('This app may no longer use your location, so it has stopped sharing your position.');
  stopSharing().catch(() => {});
};

/** Reports the position every minute or 100 m while the signed-in member has sharing on. Returns its stop. */
export const startLivePosition = () => {
  let looking = null;
  const offer = (point) => {
    const session = useSession.getState();
    if (isSharing(session) && isDue(point)) report(point, session).catch(() => {});
  };
  // Someone who stands still gets no fixes from the watch. The one found here arrives through the store.
  const look = () => {
    sendUnsentStop();
    if (!isSharing(useSession.getState()) || inBackground()) return;
    // A browser's permission can be revoked without leaving the page.
    looking ??= (isOld() ? findMeQuietly() : readAccess()).finally(() => (looking = null));
  };
  const resume = () => {
    if (!isSharing(useSession.getState())) last = null;
    stopIfRevoked();
    look();
    followInBackground();
  };
  const timer = setInterval(look, CHECK_MS);
  queueAlertWork(readSharingChoices);
  const stops = [
    useSession.subscribe((now, before) => {
      const hasLeft = before.member && !now.member;
      if (hasLeft) usePosition.setState({ hasStarted: false });
      if (hasLeft || isSharing(now) !== isSharing(before) || now.restored !== before.restored) resume();
      if (now.member !== before.member && now.member && !now.member.sharingLocation) followStopElsewhere();
    }),
    usePosition.subscribe((now, before) => {
      if (now.point !== before.point) offer(now.point);
      if (now.access !== before.access || now.sharingChoices !== before.sharingChoices) resume();
    }),
    onForeground(resume),
    () => clearInterval(timer),
  ];
  return () => stops.forEach((stop) => stop());
};
