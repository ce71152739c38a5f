import * as Notifications from 'expo-notifications';

const channelId = 'alerts';
const SHOWN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
let recipient = null;

// Android 13 asks for permission only once a channel exists.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Tasks and nearby sites',
    importance: Notifications.AndroidImportance.HIGH,
  });

const contentOf = ({ title, body, data }) => ({ title, body, data: { memberId: recipient, ...data } });

/** Notifications made on the device. A push vendor would go behind `register` and `onReceive`. */
export const PushService = {
  register: async (memberId) => {
    recipient = memberId;
    Notifications.setNotificationHandler({ handleNotification: async () => SHOWN });
    await createChannel();
  },
  /** Calls the handler with the data of each tapped notification, including one that launched the app. */
  onReceive: (handler) => {
    const deliver = (response) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data ?? {});
    };
    deliver(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    return () => subscription.remove();
  },
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  ask: async () => {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  show: (notice) => Notifications.scheduleNotificationAsync({ content: contentOf(notice), trigger: { channelId } }),
  scheduledIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map((one) => one.identifier),
  schedule: (notice) =>
    Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: contentOf(notice),
      trigger: { type: 'date', date: notice.at, channelId },
    }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
