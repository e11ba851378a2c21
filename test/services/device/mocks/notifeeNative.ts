import { NativeModules } from "react-native";

/** Replaces only notifee's native module, so that its JavaScript still applies its defaults. */
export const notifeeNative = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelNotification: jest.fn(),
  displayNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};

export const deliveredNotifications = new Map();

export function deliverNotification(notification) {
  deliveredNotifications.set(notification.id, notification);
  return Promise.resolve();
}

export function resetNotifee() {
  deliveredNotifications.clear();
  notifeeNative.displayNotification.mockReset().mockImplementation(deliverNotification);
  notifeeNative.cancelNotification
    .mockReset()
    .mockImplementation(async (id) => deliveredNotifications.delete(id));
}

export function loadNotifee() {
  NativeModules.NotifeeApiModule = notifeeNative;
  return jest.requireActual("@notifee/react-native");
}
