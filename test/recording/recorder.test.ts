import { deliverEachFix, UNLABELLED_SETUP } from "@/dev/node/headlessRecorder";
import { START_MS } from "@/test/database/builders";
import {
  beginRecording,
  buildTaxiFix,
  buildTaxiFixes,
  createIdleRecorder,
  toClockMs,
} from "@/test/recording/setup";

describe("begin", () => {
  test("stores the setup, the start time and the UTC offset", async () => {
    const { recorder, device, database } = createIdleRecorder();
    jest.spyOn(device.services.clock, "getUtcOffsetMin").mockReturnValue(-480);
    const setup = { originLabel: "Los Angeles", destinationLabel: null, layout: "focused" };

    await recorder.begin(setup);

    expect((await database.recording.getActiveFlight()).flight).toMatchObject({
      ...setup,
      status: "recording",
      startedAtMs: START_MS,
      utcOffsetMin: -480,
    });
  });

  test("creates one flight for a double tap", async () => {
    const { recorder, database } = createIdleRecorder();

    await Promise.all([recorder.begin(UNLABELLED_SETUP), recorder.begin(UNLABELLED_SETUP)]);

    expect(await database.flights.listReferences()).toHaveLength(1);
  });

  test("creates no flight when tracking cannot start", async () => {
    const { recorder, device, database } = createIdleRecorder();
    device.setPermissions({ foregroundLocation: "denied" });

    await expect(recorder.begin(UNLABELLED_SETUP)).rejects.toThrow("permission");

    expect(await database.flights.listReferences()).toEqual([]);
  });

  test("keeps a fix that arrives before the flight's row exists", async () => {
    const headless = createIdleRecorder();
    const { createFlight } = headless.database.recording;
    headless.database.recording.createFlight = async (flight) => {
      await headless.device.deliverFixes([buildTaxiFix(0)]);
      await createFlight(flight);
    };

    const { listPoints } = await beginRecording([], headless);

    expect(await listPoints()).toHaveLength(1);
  });
});

describe("a running recording", () => {
  test("has stored a fix when its delivery resolves", async () => {
    const { listPoints } = await beginRecording([buildTaxiFix(1)]);

    expect(await listPoints()).toMatchObject([{ timeMs: toClockMs(1), isAccepted: true }]);
  });

  test("stores overlapping deliveries once each, in order", async () => {
    const { device, listPoints } = await beginRecording();

    await Promise.all(buildTaxiFixes(1, 3).map((fix) => device.deliverFixes([fix])));

    expect((await listPoints()).map(({ timeMs }) => timeMs)).toEqual([1, 2, 3].map(toClockMs));
  });

  test("stores a 120 m fix as rejected and shows Poor", async () => {
    const { listPoints, getRecording } = await beginRecording([
      buildTaxiFix(1, { accuracyM: 120 }),
    ]);

    expect(await listPoints()).toMatchObject([{ isAccepted: false }]);
    expect(getRecording().snapshot.readings.gpsQuality).toBe("poor");
  });

  test("stores each change of phase", async () => {
    const fixes = [...buildTaxiFixes(0, 60), ...buildTaxiFixes(200, 220)];
    const { database, flightId } = await beginRecording(fixes);

    expect(await database.recording.listSegments(flightId)).toMatchObject([
      { phase: "taxi", endMs: toClockMs(90) },
      { phase: "unknown", startMs: toClockMs(90), endMs: toClockMs(200) },
      { phase: "taxi", endMs: null },
    ]);
  });

  test("advances the elapsed time on refresh", async () => {
    const { recorder, device, getRecording } = await beginRecording();
    device.setNowMs(toClockMs(42));

    recorder.refresh();

    expect(getRecording().snapshot.readings.elapsedS).toBe(42);
  });

  test("stores the layout", async () => {
    const { recorder, database } = await beginRecording();

    await recorder.setLayout("focused");

    expect((await database.recording.getActiveFlight()).flight.layout).toBe("focused");
  });

  test("stores fixes in the background without publishing them", async () => {
    const { recorder, device, listPoints } = await beginRecording();
    await device.setForeground(false);
    const onChange = jest.fn();
    recorder.subscribe(onChange);

    await deliverEachFix(device, buildTaxiFixes(1, 120));

    expect(await listPoints()).toHaveLength(120);
    expect(onChange).not.toHaveBeenCalled();
  });

  test("publishes the current readings on return to the foreground", async () => {
    const { device, getRecording } = await beginRecording();
    await device.setForeground(false);
    await deliverEachFix(device, buildTaxiFixes(1, 120));

    await device.setForeground(true);

    expect(getRecording().snapshot.readings.elapsedS).toBe(120);
  });
});

describe("a moment", () => {
  test("has the time and position of the capture, not of the save", async () => {
    const { recorder, device, getRecording } = await beginRecording([buildTaxiFix(0)]);
    const moment = recorder.captureMoment();
    await deliverEachFix(device, buildTaxiFixes(1, 20));

    await recorder.saveMoment({ ...moment, label: "Alps" });

    expect(getRecording().moments).toMatchObject([
      { label: "Alps", timeMs: START_MS, position: { latitudeDeg: 50, longitudeDeg: 8 } },
    ]);
  });

  test("has no position while the signal is lost", async () => {
    const { recorder, device } = await beginRecording([buildTaxiFix(0)]);
    device.setNowMs(toClockMs(60));

    expect(recorder.captureMoment().position).toBeNull();
  });

  test("is refused after its flight has ended", async () => {
    const { recorder } = await beginRecording();
    const moment = recorder.captureMoment();
    await recorder.stop();

    await expect(recorder.saveMoment(moment)).rejects.toThrow("is not being recorded");
  });
});

describe("stop", () => {
  test("completes the flight at the current time and ends tracking", async () => {
    const { recorder, device, getDetail } = await beginRecording(buildTaxiFixes(0, 60));
    device.setNowMs(toClockMs(70));

    await recorder.stop();

    expect((await getDetail()).flight).toMatchObject({ endedAtMs: toClockMs(70), durationS: 70 });
    expect(device.isTracking()).toBe(false);
  });

  test("completes a flight that has no fix", async () => {
    const { recorder, getDetail } = await beginRecording();

    await recorder.stop();

    expect((await getDetail()).flight).toMatchObject({ distanceM: 0, maxSpeedMps: null });
  });

  test("returns the flight's id for the first of two taps only", async () => {
    const { recorder, flightId } = await beginRecording();

    expect(await Promise.all([recorder.stop(), recorder.stop()])).toEqual([flightId, null]);
  });

  test("reads no stored point", async () => {
    const { recorder, database } = await beginRecording(buildTaxiFixes(0, 60));
    const listPoints = jest.spyOn(database.recording, "listPoints");

    await recorder.stop();

    expect(listPoints).not.toHaveBeenCalled();
  });

  test("keeps every point when the device clock was set back", async () => {
    const { recorder, device, listPoints } = await beginRecording(buildTaxiFixes(0, 60));
    device.setNowMs(toClockMs(-3600));

    await recorder.stop();

    expect(await listPoints()).toHaveLength(61);
  });

  test("stores no fix that arrives during the final write", async () => {
    const { recorder, device, database, listPoints } = await beginRecording(buildTaxiFixes(0, 9));
    const { completeFlight } = database.recording;
    let lateDelivery: Promise<void>;
    database.recording.completeFlight = (flightId, completion) => {
      lateDelivery = device.deliverFixes([buildTaxiFix(10)]);
      return completeFlight(flightId, completion);
    };

    await recorder.stop();
    await lateDelivery;

    expect(await listPoints()).toHaveLength(10);
  });
});

test("discard deletes the flight and ends tracking", async () => {
  const { recorder, device, database } = await beginRecording(buildTaxiFixes(0, 5));

  await recorder.discard();

  expect(await database.flights.listReferences()).toEqual([]);
  expect(device.isTracking()).toBe(false);
});
