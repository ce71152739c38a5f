import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { usePosition } from '../../stores/position.store';
import { emptyCopy, useRecords } from '../../stores/records.store';
import { SIGNED_OUT, useSession } from '../../stores/session.store';
import { deliverNotices } from '../alerts/push';
import { clearCredentials, DEFAULT_SERVER, loadCredentials, saveCredentials } from '../platform/credentials';
import { http, whenAccessIsLost } from '../api/http';
import { endSession, fetchAccount } from '../api/account';
import { reportCrash } from '../platform/crash-reports';
import { outboxMirror } from '../platform/outbox-mirror';
import { queryClient } from '../api/query-client';
import { storage } from '../platform/storage';
import { openReplica } from '../sync/replica';
import { warn } from '../platform/toast';
import { closePersonalState, openPersonalState } from './personal-state';

let replica = null;

// Signing in and out, joining and being removed never overlap.
const serialQueue = pLimit(1);

export const currentReplica = () => replica;

const remember = () => {
  const { serverUrl, token, kept, user, member, workspace } = useSession.getState();
  return token && saveCredentials(serverUrl, { token, kept, user, member, workspace });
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

/** Carries on as `account`, unless the session that `token` began has ended meanwhile. */
const adopt = (account, token) =>
  serialQueue(async () => {
    if (token !== useSession.getState().token) return;
    await enter(account);
    await remember();
  });

/** Makes a call that answers with an account or a membership, and carries on as that. */
const adoptAnswer = async (call, choices) => {
  const { token } = useSession.getState();
  await adopt({ ...(await call()), ...choices }, token);
};

const refreshAccount = () => adoptAnswer(fetchAccount);

/** Forgets the token, the cache, the last position and the map's view. The outbox stays, for this user in this workspace alone. */
export const leave = () =>
  serialQueue(async () => {
    const { serverUrl, token } = useSession.getState();
    useSession.setState(SIGNED_OUT);
    // The records go even if the keychain refuses: its token is not used without the stored account.
    await clearCredentials(serverUrl, token).catch(() => {});
    await closeWorkspace(true);
    usePosition.setState({ point: null });
  });

// Tokens of sign-outs that the server has not heard of yet. They are held in memory only.
const unended = new Set();

const endSessions = () =>
  unended.forEach((token) =>
    endSession(token).then(
      () => unended.delete(token),
      ({ code }) => code === 'unauthenticated' && unended.delete(token),
    ),
  );

const wake = () => {
  replica?.wake();
  endSessions();
};

export const signOut = async () => {
  unended.add(useSession.getState().token);
  endSessions();
  await leave();
};

/** Makes a `call` that signs in, registers, or creates or joins a workspace. */
export const admit = (call, choices) =>
  adoptAnswer(call, choices).catch((error) => {
    // An earlier try succeeded and its answer was lost, or another device got there first.
    if (error.code === 'already_member') return refreshAccount();
    throw error;
  });

export const chooseServer = async (serverUrl) => {
  // One server's tokens are never shown to another.
  if (serverUrl !== useSession.getState().serverUrl) unended.clear();
  endSessions();
  useSession.setState({ serverUrl });
  await storage.write([['server', serverUrl]]);
};

const restore = async () => {
  const serverUrl = (await storage.read(['server']))[0] ?? DEFAULT_SERVER;
  useSession.setState({ serverUrl });
  const account = await loadCredentials(serverUrl);
  if (account) await enter(account);
};

/** Restores the last session and keeps it in step with the server. Returns a function that stops that. */
export const resumeSession = () => {
  whenAccessIsLost((code) => {
    const lose = () => adopt({ member: null, workspace: null }, useSession.getState().token).then(refreshAccount);
    (code === 'unauthenticated' ? leave() : lose()).catch(() => {});
  });
  // The keychain cannot be read before the phone's first unlock, so a failed read is tried again in the foreground.
  let unread = false;
  const resume = async () => {
    unread = await serialQueue(restore).then(
      () => false,
      () => true,
    );
    if (unread && AppState.currentState !== 'background') warn('The saved session could not be read. Sign in again.');
    useSession.setState({ restored: !unread || AppState.currentState !== 'background' });
  };
  resume();
  const stopWatching = NetInfo.addEventListener(wake);
  const foreground = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    if (unread && !useSession.getState().token) resume();
    else wake();
  });
  return () => {
    stopWatching();
    foreground.remove();
    // Queued too, so that work which is still queued cannot bring the session back.
    serialQueue(() => closeWorkspace(false).finally(() => useSession.setState(useSession.getInitialState())));
  };
};
