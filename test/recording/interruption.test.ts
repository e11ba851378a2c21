import { generateFlight } from "@/dev/flights/generateFlight";
import { deliverEachFix, UNLABELLED_SETUP } from "@/dev/node/headlessRecorder";
import { START_MS } from "@/test/database/builders";
import {
  beginRecording,
  buildTaxiFixes,
  deliverMotion,
  relaunchRecorder,
  toClockMs,
} from "@/test/recording/setup";

const HOUR_S = 3600;

/** Records the first minute, then launches again at `relaunchS`. */
async function interruptRecording(relaunchS) {
  const killed = await beginRecording(buildTaxiFixes(0, 60));
  return { ...killed, ...(await relaunchRecorder(killed.database, toClockMs(relaunchS))) };
}

describe("the next launch", () => {
  test("marks the flight as interrupted at its last data", async () => {
    const { recorder, database, flightId } = await interruptRecording(600);

    expect((await database.recording.getActiveFlight()).flight.status).toBe("interrupted");
    expect(recorder.getState()).toMatchObject({
      status: "interrupted",
      interrupted: { flight: { id: flightId }, lastDataMs: toClockMs(60) },
    });
  });

  test("begins no second flight until the user has chosen", async () => {
    const { recorder, database } = await interruptRecording(600);

    await recorder.begin(UNLABELLED_SETUP);

    expect(await database.flights.listReferences()).toHaveLength(1);
  });

  test("can discard the flight", async () => {
    const { recorder, database } = await interruptRecording(600);

    await recorder.discard();

    expect(await database.flights.listReferences()).toEqual([]);
  });
});

test("a second initialize, as after a remount, is no interruption", async () => {
  const { recorder, device } = await beginRecording();

  await recorder.initialize();

  expect(recorder.getState().status).toBe("recording");
  expect(device.isTracking()).toBe(true);
});

describe("finish", () => {
  test("ends the flight at its last point, however late it is chosen", async () => {
    const { recorder, getDetail } = await interruptRecording(7 * HOUR_S);

    await recorder.finish();

    expect((await getDetail()).flight).toMatchObject({ endedAtMs: toClockMs(60), durationS: 60 });
  });

  test("ends the flight at a moment that follows its last point", async () => {
    const { recorder, device, database, getDetail } = await beginRecording(buildTaxiFixes(0, 60));
    device.setNowMs(toClockMs(500));
    await recorder.saveMoment(recorder.captureMoment());

    await (await relaunchRecorder(database, toClockMs(HOUR_S))).recorder.finish();

    expect((await getDetail()).flight.endedAtMs).toBe(toClockMs(500));
  });

  test("stores the same flight as Stop would have", async () => {
    const { fixes } = generateFlight({
      seed: 7,
      startMs: START_MS,
      durationS: HOUR_S,
      gapCount: 2,
    });
    const stopped = await beginRecording(fixes);
    await stopped.recorder.stop();
    const killed = await beginRecording(fixes);

    await (await relaunchRecorder(killed.database, toClockMs(2 * HOUR_S))).recorder.finish();

    const expected = await stopped.getDetail();
    expect(await killed.getDetail()).toEqual({
      ...expected,
      flight: { ...expected.flight, id: killed.flightId },
    });
  });

  test("keeps the smoothness measured before the kill", async () => {
    const { device, database, getDetail } = await beginRecording();
    deliverMotion(device, 0, 60, 0.5);
    await deliverEachFix(device, buildTaxiFixes(60, 61));

    await (await relaunchRecorder(database, toClockMs(HOUR_S))).recorder.finish();

    expect((await getDetail()).flight.avgSmoothness).toBeCloseTo(75, 0);
  });
});

describe("resume", () => {
  test("shows the gap as unknown", async () => {
    const { recorder, device, getDetail } = await interruptRecording(600);

    await recorder.resume();
    await deliverEachFix(device, buildTaxiFixes(600, 660));
    await recorder.stop();

    expect((await getDetail()).segments).toMatchObject([
      { phase: "taxi" },
      { phase: "unknown", startMs: toClockMs(90), endMs: toClockMs(600) },
      { phase: "taxi" },
    ]);
  });

  test("restores the layout and the moments", async () => {
    const killed = await beginRecording();
    await killed.recorder.setLayout("focused");
    await killed.recorder.saveMoment(killed.recorder.captureMoment());
    const { recorder } = await relaunchRecorder(killed.database, toClockMs(600));

    await recorder.resume();

    expect(recorder.getState().recording).toMatchObject({
      layout: "focused",
      moments: killed.getRecording().moments,
    });
  });

  test("reports progress through a long track", async () => {
    const { database } = await beginRecording(buildTaxiFixes(1, 1250));
    const { recorder } = await relaunchRecorder(database, toClockMs(HOUR_S));
    const onProgress = jest.fn();

    await recorder.resume(onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });

  test.each([
    ["back", -5 * HOUR_S],
    ["forward", 5 * HOUR_S],
  ])(
    "keeps the duration when the device clock was set %s meanwhile",
    async (_direction, shiftS) => {
      const { recorder, device, getDetail } = await interruptRecording(600 + shiftS);
      const fixes = buildTaxiFixes(600, 660).map((fix) => ({
        ...fix,
        receivedMs: fix.receivedMs + shiftS * 1000,
      }));

      await recorder.resume();
      await deliverEachFix(device, fixes);
      await recorder.stop();

      expect((await getDetail()).flight.durationS).toBe(660);
    }
  );
});
