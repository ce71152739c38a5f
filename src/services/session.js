import { createTurns } from '@field-service/rules';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { useBasket } from '../stores/basket.store';
import { usePosition } from '../stores/position.store';
import { emptyCopy, useRecords } from '../stores/records.store';
import { SIGNED_OUT, useSession } from '../stores/session.store';
import { deliverNotices } from './alerts/push';
import { clearCredentials, DEFAULT_SERVER, loadCredentials, saveCredentials } from './credentials';
import { http, whenAccessIsLost } from './http';
import { forgetMapChoices } from './map-memory';
import { outboxMirror } from './outbox-mirror';
import { queryClient } from './query-client';
import { storage } from './storage';
import { openReplica } from './sync/replica';
import { warn } from './toast';

let replica = null;

// Signing in and out, joining and being removed never overlap.
const inTurn = createTurns();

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
  useBasket.setState(useBasket.getInitialState(), true);
  queryClient.clear();
};

const onPage = (page) => {
  const { member, workspace } = useSession.getState();
  if (!member) return;
  if (page.workspace.id !== workspace.id) return refreshAccount().catch(() => {});
  deliverNotices(page.notices);
  const me = page.changes.members.find(({ id }) => id === member.id);
  if (me || JSON.stringify(page.workspace) !== JSON.stringify(workspace)) {
    useSession.setState({ member: me ?? member, workspace: page.workspace });
    inTurn(remember).catch(() => {});
  }
};

const enter = async (account) => {
  await closeWorkspace(true);
  const { member } = account;
  const server = useSession.getState().serverUrl;
  useSession.setState({ token: account.token ?? useSession.getState().token, member: null });
  const parts = { store: useRecords, storage, mirror: outboxMirror, http, newId: randomUUID, onPage, onWarning: warn };
  if (member) replica = await openReplica({ server, member, ...parts });
  useSession.setState(account);
};

/** Carries on as `account`, unless the session that `token` began has ended meanwhile. */
const adopt = (account, token) =>
  inTurn(async () => {
    if (token !== useSession.getState().token) return;
    await enter(account);
    await remember();
  });

/** Makes a call that answers with an account or a membership, and carries on as that. */
const adoptAnswer = async (request, choices) => {
  const { token } = useSession.getState();
  await adopt({ ...(await http(request)).data, ...choices }, token);
};

const refreshAccount = () => adoptAnswer({ url: '/me' });

/** Forgets the token, the cache, the last position and the map's view. The outbox stays, for this user in this workspace alone. */
export const leave = () =>
  inTurn(async () => {
    const { serverUrl, token } = useSession.getState();
    useSession.setState(SIGNED_OUT);
    // The records go even if the keychain refuses: its token is not used without the stored account.
    await clearCredentials(serverUrl, token).catch(() => {});
    await closeWorkspace(true);
    usePosition.setState({ point: null });
    await forgetMapChoices();
  });

// Tokens of sign-outs that the server has not heard of yet. They are held in memory only.
const unended = new Set();

const endSessions = () =>
  unended.forEach((token) =>
    http.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } }).then(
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

/** Signs in, registers, or creates or joins a workspace. */
export const admit = (url, data, choices) =>
  adoptAnswer({ method: 'post', url, data }, choices).catch((error) => {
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
    unread = await inTurn(restore).then(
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
    // In turn, so that work which is still queued cannot bring the session back.
    inTurn(() => closeWorkspace(false).finally(() => useSession.setState(useSession.getInitialState())));
  };
};
