import { hasAccessEnded, nowInstant, visibilityKeyOf } from '@field-service/rules';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { emptyStoresOfRole } from '../../stores/personal';
import { usePosition } from '../../stores/position.store';
import { emptyCopy, useRecords } from '../../stores/records.store';
import { SIGNED_OUT, useSession } from '../../stores/session.store';
import { deliverNotices } from '../alerts/push';
import { clearCredentials, DEFAULT_SERVER, loadCredentials, saveCredentials } from '../platform/credentials';
import { http, whenAccessIsLost } from '../api/http';
import { fetchAccount } from '../api/account';
import { reportCrash } from '../platform/crash-reports';
import { inBackground, onForeground } from '../platform/foreground';
import { otherTabs } from '../platform/other-tabs';
import { outboxMirror } from '../platform/outbox-mirror';
import { queryClient } from '../api/query-client';
import { storage } from '../platform/storage';
import { openReplica } from '../sync/replica';
import { warn } from '../platform/toast';
import { describeDeparture } from './departure';
import { eraseAbandonedCaches, eraseAllOf } from './leftovers';
import { closePersonalState, followOtherTabs, openPersonalState } from './personal-state';
import { queueSignOut, sendSignOuts, sessionIdOf } from './sign-outs';
import { eraseVisitorDrafts, readVisitorDrafts } from './visitor-drafts';

const IDLE_CHECK_MS = 2000;

let replica = null;

// Signing in and out, joining and being removed never overlap.
const serialQueue = pLimit(1);
const idleQueue = pLimit(1);

export const currentReplica = () => replica;

const remember = () => {
  const { serverUrl, token, kept, user, member, workspace, departure } = useSession.getState();
  return token && saveCredentials(serverUrl, { token, kept, user, member, workspace, departure });
};

const closeWorkspace = async (erase) => {
  const closing = replica;
  replica = null;
  await closing?.close(erase);
  useRecords.setState(emptyCopy());
  queryClient.clear();
  await closePersonalState(erase);
};

const onPage = (page) => {
  const { member, workspace } = useSession.getState();
  if (!member) return;
  if (page.workspace.id !== workspace.id) return refreshAccount().catch(() => {});
  deliverNotices(page.notices);
  const me = page.changes.members.find(({ id }) => id === member.id);
  if (me && visibilityKeyOf(me) !== visibilityKeyOf(member)) {
    queryClient.clear();
    emptyStoresOfRole();
  }
  if (me || JSON.stringify(page.workspace) !== JSON.stringify(workspace)) {
    useSession.setState({ member: me ?? member, workspace: page.workspace });
    serialQueue(remember).catch(() => {});
  }
};

const enter = async (account) => {
  await closeWorkspace(true);
  const { member } = account;
  const server = useSession.getState().serverUrl;
  useSession.setState({ token: account.token ?? useSession.getState().token, member: null });
  const parts = { store: useRecords, storage, mirror: outboxMirror, http, newId: randomUUID, onPage, onWarning: warn };
  if (member) {
    await openPersonalState(server, member);
    replica = await openReplica({ server, member, ...parts, onFault: reportCrash });
  }
  useSession.setState(account);
};

/** Carries on as `account`, unless the session that `token` began has ended meanwhile, or is that member already. */
const adopt = (account, token) =>
  serialQueue(async () => {
    const session = useSession.getState();
    if (token !== session.token) return;
    if (!account.token && account.member?.id === session.member?.id) return;
    const { accessEnded, ...rest } = account;
    const departure = accessEnded ? { reason: 'access_ended', ...accessEnded } : null;
    if (account.token) await eraseVisitorDrafts();
    await enter(account.token || account.member ? { ...rest, departure } : rest);
    await remember();
    if (account.token) await eraseAbandonedCaches(account.user.id).catch(reportCrash);
  });

/** Makes a call that answers with an account or a membership, and carries on as that. */
const adoptAnswer = async (call, choices) => {
  const { token } = useSession.getState();
  await adopt({ ...(await call()), ...choices }, token);
};

const refreshAccount = () => adoptAnswer(fetchAccount);

/**
 * Someone past their last day may since have been removed, and so may join another workspace. Someone who was removed may
 * be back past their last day, as after a restore, and so may not.
 */
const followDeparture = ({ accessEnded }, token) => {
  const { departure, member, token: current } = useSession.getState();
  if (token !== current || member || Boolean(accessEnded) === (departure?.reason === 'access_ended')) return;
  useSession.setState({
    departure: { ...departure, ...accessEnded, reason: accessEnded ? 'access_ended' : 'removed' },
  });
};

// Nothing syncs for an account without a workspace, so it has to ask whether another device has joined one.
const lookForWorkspace = async () => {
  const { token, member } = useSession.getState();
  if (!token || member) return;
  const account = await fetchAccount();
  if (!account.member) followDeparture(account, token);
  else if (!hasAccessEnded(account.member, nowInstant())) await adopt(account, token);
};

const withoutWorkspace = (reason) => ({ member: null, workspace: null, departure: describeDeparture(reason) });

/** Needs no signal. Unsent work stays, as it does after a removal. */
const closeAfterLastDay = async () => {
  if (!hasAccessEnded(useSession.getState().member, nowInstant())) return;
  await enter(withoutWorkspace('access_ended'));
  await remember();
};

/** Forgets the token, the cache, the last position and the map's view. Unsent work and drafts stay, for this user in this workspace alone. */
const forget = async (departure = null) => {
  const { serverUrl, token } = useSession.getState();
  eraseVisitorDrafts();
  useSession.setState({ ...SIGNED_OUT, departure });
  // The records go even if the keychain refuses: its token is not used without the stored account.
  await clearCredentials(serverUrl, token).catch(() => {});
  if (token) otherTabs.tell('session-ended', sessionIdOf(token));
  await closeWorkspace(true);
  usePosition.setState({ point: null });
};

const loseSession = (sessionId) =>
  serialQueue(() => {
    const { token } = useSession.getState();
    return token && sessionIdOf(token) === sessionId && forget(describeDeparture('session_ended'));
  });

const loseAccess = async ({ code, values }) => {
  const { token, member } = useSession.getState();
  if (code === 'unauthenticated') return loseSession(sessionIdOf(token));
  if (!member) return;
  await adopt(withoutWorkspace(values?.accessUntil ? 'access_ended' : 'removed'), token);
  await lookForWorkspace();
};

export const signOut = () =>
  serialQueue(async () => {
    const { token } = useSession.getState();
    if (token) await queueSignOut(token);
    await forget();
  });

/** Makes the `call` that deletes the account, and erases all that it kept on this device. */
export const leaveForGood = (call) =>
  serialQueue(async () => {
    const { user, member } = useSession.getState();
    await call();
    await forget();
    await eraseAllOf(user, member);
  });

const checkLastDay = () => serialQueue(closeAfterLastDay).catch(reportCrash);

const wake = () => {
  checkLastDay();
  replica?.wake();
  sendSignOuts();
};

const checkWhileIdle = () => {
  checkLastDay();
  if (replica || inBackground() || idleQueue.activeCount) return;
  idleQueue(() => Promise.allSettled([sendSignOuts(), lookForWorkspace()]));
};

/** Makes a `call` that signs in, registers, or creates or joins a workspace. */
export const admit = (call, choices) =>
  adoptAnswer(call, choices).catch((error) => {
    // An earlier try succeeded and its answer was lost, or another device got there first.
    if (error.code === 'already_member') return refreshAccount();
    throw error;
  });

export const chooseServer = async (serverUrl) => {
  useSession.setState({ serverUrl });
  sendSignOuts();
  await storage.write([['server', serverUrl]]);
};

const restore = async () => {
  const serverUrl = (await storage.read(['server']))[0] ?? DEFAULT_SERVER;
  useSession.setState({ serverUrl });
  const [account] = await Promise.all([loadCredentials(serverUrl), readVisitorDrafts()]);
  if (account) await enter(account);
  else await eraseAbandonedCaches().catch(reportCrash);
  await closeAfterLastDay();
  sendSignOuts();
};

/** Restores the last session and keeps it in step with the server. Returns a function that stops that. */
export const resumeSession = () => {
  whenAccessIsLost((error) => loseAccess(error).catch(() => {}));
  // The keychain cannot be read before the phone's first unlock, so a failed read is tried again in the foreground.
  let unread = false;
  const resume = async () => {
    unread = await serialQueue(restore).then(
      () => false,
      () => true,
    );
    if (unread && !inBackground()) warn('The saved session could not be read. Sign in again.');
    useSession.setState({ restored: !unread || !inBackground() });
  };
  resume();
  // On iOS it would otherwise ask a Google address every minute whether the internet can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const timer = setInterval(checkWhileIdle, IDLE_CHECK_MS);
  const stops = [
    NetInfo.addEventListener(wake),
    onForeground(() => (unread && !useSession.getState().token ? resume() : wake())),
    otherTabs.listen('session-ended', loseSession),
    followOtherTabs(),
    () => clearInterval(timer),
  ];
  return () => {
    stops.forEach((stop) => stop());
    // Queued too, so that work which is still queued cannot bring the session back.
    serialQueue(() => closeWorkspace(false).finally(() => useSession.setState(useSession.getInitialState())));
  };
};
