import type { ReactNode } from "react";
import type { DevControls } from "@/dev/panel/controls";
import { useDeviceActivity } from "@/dev/standIns/deviceStore";

export function SystemSection({ controls }: { controls: DevControls }): ReactNode {
  const activity = useDeviceActivity();
  const { isForeground, notification, mailDraft } = activity;
  const observations = {
    Notification: notification && `${notification.title}: ${notification.body}`,
    Tracking: activity.trackingMode,
    "Screen kept awake": activity.isScreenKeptAwake ? "yes" : "no",
    "Haptic taps": activity.hapticTimesMs.length,
    "Settings page opened": activity.openedSettingsPage,
    Shared: activity.sharedContent?.message,
    "Mail draft": mailDraft && `${mailDraft.subject}: ${mailDraft.body}`,
  };
  return (
    <fieldset>
      <legend>System</legend>
      <button onClick={() => controls.setForeground(!isForeground)} type="button">
        {isForeground ? "Send to background" : "Bring to foreground"}
      </button>
      <button onClick={controls.killAndRelaunch} type="button">
        Kill and relaunch
      </button>
      <button onClick={controls.pressBackButton} type="button">
        Android back
      </button>
      {Object.entries(observations).map(([name, value]) => (
        <p key={name}>
          <b>{name}:</b> {value ?? "none"}
        </p>
      ))}
    </fieldset>
  );
}
