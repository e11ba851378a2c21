import { deliverEachFix } from "@/dev/node/headlessRecorder";
import { createSampleFixes } from "@/telemetry/sampleFlight";
import { START_MS } from "@/test/database/builders";
import {
  beginRecording,
  buildTaxiFix,
  buildTaxiFixes,
  createIdleRecorder,
  toClockMs,
} from "@/test/recording/setup";

function beginWithPermissions(permissions, fixes = []) {
  const headless = createIdleRecorder();
  headless.device.setPermissions(permissions);
  return beginRecording(fixes, headless);
}

async function changePermissionsInSettings(device, permissions) {
  await device.setForeground(false);
  device.setPermissions(permissions);
  await device.setForeground(true);
}

describe("the notification", () => {
  test("says that it is searching before the first fix", async () => {
    const { device } = await beginRecording();

    expect(device.getNotification()).toEqual({
      title: "Recording your flight",
      body: "Searching for GPS · just started · updated 08:00",
    });
  });

  test("shows the phase, the elapsed time and the time of update", async () => {
    const { device } = await beginRecording(buildTaxiFixes(0, 170));

    expect(device.getNotification().body).toBe("Taxi · 2 min · updated 08:02");
  });

  test("is updated once a minute within a phase", async () => {
    const { device } = await beginRecording(buildTaxiFixes(0, 60));
    const updateNotification = jest.spyOn(device.services.tracking, "updateNotification");

    await deliverEachFix(device, buildTaxiFixes(61, 240));

    expect(updateNotification).toHaveBeenCalledTimes(3);
  });

  test("reports a lost signal", async () => {
    const { device } = await beginRecording(buildTaxiFixes(0, 60));
    device.setNowMs(toClockMs(300));

    await device.setForeground(false);

    expect(device.getNotification().body).toBe("No GPS signal · 5 min · updated 08:05");
  });

  test("reminds the user to stop after landing", async () => {
    const { device } = await beginRecording(createSampleFixes(START_MS));

    expect(device.getNotification().title).toBe("Landed? Open Wingtrace to stop recording");
  });

  test("of an earlier process is removed at launch", async () => {
    const { recorder, device } = createIdleRecorder();
    const stopTracking = jest.spyOn(device.services.tracking, "stop");

    await recorder.initialize();

    expect(stopTracking).toHaveBeenCalledTimes(1);
  });
});

describe("permissions", () => {
  test("records in the foreground only without background location", async () => {
    const { getRecording, listPoints } = await beginWithPermissions(
      { backgroundLocation: "denied" },
      [buildTaxiFix(0)]
    );

    expect(getRecording().isForegroundOnly).toBe(true);
    expect(await listPoints()).toHaveLength(1);
  });

  test("switches to background tracking once it is granted", async () => {
    const { device, getRecording } = await beginWithPermissions({ backgroundLocation: "denied" });

    await changePermissionsInSettings(device, { backgroundLocation: "granted" });

    expect(getRecording().isForegroundOnly).toBe(false);
    expect(device.getNotification()).not.toBeNull();
  });

  test("marks the first fix of a new source, whose altitude datum can differ", async () => {
    const { device, listPoints } = await beginRecording([buildTaxiFix(0)]);

    await changePermissionsInSettings(device, { backgroundLocation: "denied" });
    await deliverEachFix(device, buildTaxiFixes(1, 2));

    expect((await listPoints()).map(({ isAfterResume }) => isAfterResume)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test("retries a failed restart at the next return to the foreground", async () => {
    const { device } = await beginRecording();
    await changePermissionsInSettings(device, {
      foregroundLocation: "denied",
      backgroundLocation: "denied",
    });

    await changePermissionsInSettings(device, { foregroundLocation: "granted" });

    expect(device.isTracking()).toBe(true);
  });

  test("warns about blocked notifications until they are granted", async () => {
    const { device, getRecording } = await beginWithPermissions({ notifications: "denied" });
    expect(getRecording().isNotificationBlocked).toBe(true);

    await changePermissionsInSettings(device, { notifications: "granted" });

    expect(getRecording().isNotificationBlocked).toBe(false);
  });
});
