// expo-notifications, with the limits and quirks that each platform documents.
const { AppState, Platform } = require('react-native');

const isAndroid = Platform.OS === 'android';
const listeners = new Set();

const untouched = () => ({
  /** The answer that the prompt would get. */
  answer: 'granted',
  status: 'undetermined',
  channels: new Set(),
  handler: null,
  pending: new Map(),
  /** The content of each notification that has appeared and has not been dismissed. */
  shown: [],
  /** The latest under each identifier, which has replaced any before it. */
  byId: new Map(),
  lastResponse: null,
});

const tray = untouched();

const permission = async () => ({ status: tray.status, granted: tray.status === 'granted' });

const present = async ({ identifier, content, trigger }) => {
  const wanted = AppState.currentState === 'background' || (await tray.handler?.handleNotification())?.shouldShowBanner;
  if (!wanted || tray.status !== 'granted' || (isAndroid && !tray.channels.has(trigger.channelId))) return;
  tray.shown.push(content);
  tray.byId.set(identifier, content);
};

module.exports = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: (handler) => (tray.handler = handler),
  setNotificationChannelAsync: async (id) => tray.channels.add(id),
  getPermissionsAsync: permission,
  requestPermissionsAsync: () => {
    if (tray.status === 'undetermined' && (!isAndroid || tray.channels.size)) tray.status = tray.answer;
    return permission();
  },
  scheduleNotificationAsync: async (request) => {
    // A trigger without a type fires at once.
    if (!request.trigger?.type) return present(request);
    const isPast = request.trigger.date <= Date.now();
    if (isPast && !isAndroid) throw new Error('The date has passed');
    if (!isPast && tray.pending.size < (isAndroid ? 500 : 64)) tray.pending.set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...tray.pending.values()],
  cancelScheduledNotificationAsync: async (id) => tray.pending.delete(id),
  dismissAllNotificationsAsync: async () => tray.shown.splice(0),
  getLastNotificationResponse: () => tray.lastResponse,
  clearLastNotificationResponse: () => (tray.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  // The rest is for tests.
  tray,
  /** The system shows what is due. Android can take an hour over that, so a test says when. */
  fireAlarms: async () => {
    for (const [id, request] of tray.pending) {
      if (request.trigger.date <= Date.now() && tray.pending.delete(id)) await present(request);
    }
  },
  /** A tap is retained until it is cleared, which is how one that launches the app gets through. */
  tapNotification: (content) => {
    tray.lastResponse = { notification: { request: { content } } };
    listeners.forEach((listener) => listener(tray.lastResponse));
  },
  reinstall: () => Object.assign(tray, untouched()),
};
