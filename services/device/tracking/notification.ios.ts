import notifee from "@notifee/react-native";
import type { NotificationText } from "@/services/tracking";

// A request with the identifier of a delivered notification replaces it.
const NOTIFICATION_ID = "recording";

// Without a handler, notifee logs a warning for each update in the background.
notifee.onBackgroundEvent(() => Promise.resolve());

export async function showNotification({ title, body }: NotificationText): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    // `sound` and `critical` are omitted: even `critical: false` attaches the default sound.
    ios: {
      interruptionLevel: "passive",
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: true,
        sound: false,
      },
    },
  });
}

export function cancelNotification(): Promise<void> {
  return notifee.cancelNotification(NOTIFICATION_ID);
}
