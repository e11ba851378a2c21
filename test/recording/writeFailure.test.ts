import { deliverEachFix, UNLABELLED_SETUP } from "@/dev/node/headlessRecorder";
import { MAX_UNSAVED_POINT_COUNT } from "@/recording/flightWriter";
import {
  beginRecording,
  buildTaxiFix,
  buildTaxiFixes,
  createIdleRecorder,
  relaunchRecorder,
  toClockMs,
} from "@/test/recording/setup";

async function beginWithFullDisk() {
  const recording = await beginRecording(buildTaxiFixes(0, 9));
  recording.database.setWritesFailing(true);
  return recording;
}

test("a failed Begin leaves tracking off", async () => {
  const { recorder, device, database } = createIdleRecorder();
  database.setWritesFailing(true);

  await expect(recorder.begin(UNLABELLED_SETUP)).rejects.toThrow("full");

  expect(device.isTracking()).toBe(false);
});

test("the failure flag is set from a failed write until the next successful one", async () => {
  const { device, database, getRecording } = await beginWithFullDisk();

  await device.deliverFixes([buildTaxiFix(10)]);
  expect(getRecording().hasWriteFailure).toBe(true);

  database.setWritesFailing(false);
  await device.deliverFixes([buildTaxiFix(11)]);
  expect(getRecording().hasWriteFailure).toBe(false);
});

test("unsaved fixes are stored with the next fix that can be written", async () => {
  const { device, database, listPoints } = await beginWithFullDisk();
  await deliverEachFix(device, buildTaxiFixes(10, 19));
  database.setWritesFailing(false);

  await device.deliverFixes([buildTaxiFix(20)]);

  expect((await listPoints()).map(({ timeMs }) => timeMs)).toEqual(
    buildTaxiFixes(0, 20).map(({ fixTimeMs }) => fixTimeMs)
  );
});

test("a long failure thins the unsaved fixes and keeps both of their ends", async () => {
  const { device, database, listPoints } = await beginWithFullDisk();
  await device.deliverFixes(buildTaxiFixes(10, 10_000));
  database.setWritesFailing(false);

  await device.deliverFixes([buildTaxiFix(10_001)]);

  const bufferedPoints = (await listPoints()).slice(10, -1);
  expect(bufferedPoints.length).toBeLessThanOrEqual(MAX_UNSAVED_POINT_COUNT);
  expect(bufferedPoints[0].timeMs).toBe(toClockMs(10));
  expect(bufferedPoints.at(-1).timeMs).toBeGreaterThan(toClockMs(9990));
});

test("a failed moment is reported and not listed", async () => {
  const { recorder, getRecording } = await beginWithFullDisk();

  await expect(recorder.saveMoment(recorder.captureMoment())).rejects.toThrow("full");

  expect(getRecording().moments).toEqual([]);
});

test.each(["stop", "discard"])("recording continues after a failed %s", async (command) => {
  const { recorder, device, database, flightId, listPoints } = await beginWithFullDisk();

  await expect(recorder[command]()).rejects.toThrow("full");
  await device.deliverFixes([buildTaxiFix(10)]);
  database.setWritesFailing(false);

  expect(await recorder.stop()).toBe(flightId);
  expect(await listPoints()).toHaveLength(11);
});

test("a launch with a full disk still offers the interrupted flight", async () => {
  const { database } = await beginWithFullDisk();

  const { recorder } = await relaunchRecorder(database, toClockMs(60));

  expect(recorder.getState().status).toBe("interrupted");
});

test.each(["resume", "finish"])(
  "the flight stays interrupted after a failed %s",
  async (command) => {
    const { database } = await beginWithFullDisk();
    const { recorder, device } = await relaunchRecorder(database, toClockMs(60));

    await expect(recorder[command]()).rejects.toThrow("full");

    expect(recorder.getState().status).toBe("interrupted");
    expect(device.isTracking()).toBe(false);
  }
);
