import { inApp } from './in-app';
import { notifier } from './notifier';

const receivers = new Set();
let recipient = null;

/** Hands over the payloads that the server's `send` queued, as each sync brings them. */
export const deliverNotices = (payloads) =>
  payloads.forEach((payload) => receivers.forEach((receive) => receive(payload)));

/** Push without a vendor: payloads come with the change feed, and notifications are made on the device. */
export const PushService = {
  /** Makes this device the member's, so that a notification left by someone else opens nothing. */
  register: async (memberId) => {
    recipient = memberId;
    await notifier.prepare();
  },
  /** Calls the handler with each payload that the server sends. Returns a function that stops that. */
  onReceive: (handler) => {
    receivers.add(handler);
    return () => receivers.delete(handler);
  },
  /** Shows `{id?, title, body?, data?}` at the time `at`, or without one at once. */
  notify: (notice, at) => notifier.post({ ...notice, data: { ...notice.data, memberId: recipient } }, at),
  /** Calls the handler with the `data` of each of the member's notifications that is tapped. */
  onOpen: (handler) => {
    const stops = [notifier.onTap((data) => data.memberId === recipient && handler(data)), inApp.onTap(handler)];
    return () => stops.forEach((stop) => stop());
  },
};
