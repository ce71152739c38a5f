import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const channelId = 'alerts';
const SHOWN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
const ANDROID_12 = 31;

const prepare = async () => {
  Notifications.setNotificationHandler({ handleNotification: async () => SHOWN });
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Tasks and nearby sites',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

/** The phone's own notifications. The browser's twin shows toasts. */
export const notifier = {
  prepare,
  /** Whether what is scheduled still shows once the app has closed. */
  outlivesApp: true,
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  ask: async () => {
    // Android 13 asks only once a channel exists.
    await prepare();
    await Notifications.requestPermissionsAsync();
  },
  /** Android 12 and later can delay a reminder by an hour without "Alarms & reminders", and Expo cannot read that. */
  mayBeLate: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12,
  askForExactAlarms: () =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings()),
  /** Shows the notice at the time `at`, or without one at once. */
  post: ({ id, title, body, data }, at) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: at ? { type: 'date', date: at, channelId } : { channelId },
    }),
  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map((one) => one.identifier),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  /** Calls the handler with the data of each tapped notification, including one that launched the app. */
  onTap: (handler) => {
    const deliver = (response) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data ?? {});
    };
    deliver(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    return () => subscription.remove();
  },
};
