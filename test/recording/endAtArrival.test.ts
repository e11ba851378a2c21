import { generateFlight } from "@/dev/flights/generateFlight";
import { deliverEachFix } from "@/dev/node/headlessRecorder";
import { projectPosition } from "@/telemetry/geodesy";
import { START_MS } from "@/test/database/builders";
import { beginRecording, deliverMotion, toClockMs } from "@/test/recording/setup";

const FLIGHT_S = 3600;
const PARKED_S = 20 * 60;
const RIDE_S = 25 * 60;
const FIX_INTERVAL_S = 5;
const RIDE_SPEED_MPS = 20;

const flight = generateFlight({
  seed: 3,
  startMs: START_MS,
  durationS: FLIGHT_S,
  fixIntervalS: FIX_INTERVAL_S,
});

/** The phone stays at the stand, then rides to the hotel. */
function buildFixesAfterArrival() {
  const standFix = flight.fixes.at(-1);
  return Array.from({ length: (PARKED_S + RIDE_S) / FIX_INTERVAL_S }, (_item, index) => {
    const afterArrivalS = (index + 1) * FIX_INTERVAL_S;
    const rideS = Math.max(0, afterArrivalS - PARKED_S);
    const timeMs = toClockMs(FLIGHT_S + afterArrivalS);
    return {
      ...standFix,
      ...projectPosition(standFix, 90, rideS * RIDE_SPEED_MPS),
      fixTimeMs: timeMs,
      receivedMs: timeMs,
      speedMps: rideS > 0 ? RIDE_SPEED_MPS : 0,
    };
  });
}

function recordUntilHotel() {
  return beginRecording([...flight.fixes, ...buildFixesAfterArrival()]);
}

test("suggests no earlier end within 30 minutes of landing", async () => {
  const { getRecording } = await beginRecording(flight.fixes);

  expect(getRecording().suggestedEndMs).toBeNull();
});

test("suggests the arrival at the stand after a longer overrun", async () => {
  const { suggestedEndMs } = (await recordUntilHotel()).getRecording();

  expect(suggestedEndMs).toBeGreaterThan(toClockMs(flight.events.touchdownS));
  expect(suggestedEndMs).toBeLessThan(toClockMs(FLIGHT_S + 60));
});

test("leaves the ride out of the distance", async () => {
  const atStand = await beginRecording(flight.fixes);
  const { recorder, getDetail } = await recordUntilHotel();

  await recorder.stop({ shouldEndAtArrival: true });

  const expectedM = atStand.getRecording().snapshot.readings.distanceM;
  expect(Math.abs((await getDetail()).flight.distanceM - expectedM)).toBeLessThan(200);
});

test("ends the flight and its points at the suggested time", async () => {
  const { recorder, getRecording, getDetail, listPoints } = await recordUntilHotel();
  const { suggestedEndMs } = getRecording();

  await recorder.stop({ shouldEndAtArrival: true });

  expect((await getDetail()).flight.endedAtMs).toBe(suggestedEndMs);
  expect((await listPoints()).at(-1).timeMs).toBeLessThanOrEqual(suggestedEndMs);
});

test("leaves the ride out of the smoothness", async () => {
  const { recorder, device, getDetail } = await beginRecording();
  deliverMotion(device, -60, 0, 0);
  await deliverEachFix(device, [...flight.fixes, ...buildFixesAfterArrival()]);
  const hotelS = FLIGHT_S + PARKED_S + RIDE_S;
  deliverMotion(device, hotelS, hotelS + 120, 2);

  await recorder.stop({ shouldEndAtArrival: true });

  expect((await getDetail()).flight.avgSmoothness).toBeCloseTo(100);
});

test("keeps the landing when the signal returned only at the stand", async () => {
  const lostAtMs = toClockMs(flight.events.topOfDescentS);
  const fixesBeforeLoss = flight.fixes.filter(({ fixTimeMs }) => fixTimeMs < lostAtMs);
  const { recorder, getDetail } = await beginRecording([
    ...fixesBeforeLoss,
    ...buildFixesAfterArrival(),
  ]);

  await recorder.stop({ shouldEndAtArrival: true });

  const detail = await getDetail();
  expect(detail.flight.durationS).toBeLessThan(FLIGHT_S + 120);
  expect(detail.segments.at(-1).phase).toBe("landing");
});

test("moves a later moment to the end, without its position", async () => {
  const { recorder, getDetail } = await recordUntilHotel();
  await recorder.saveMoment({ ...recorder.captureMoment(), label: "Hotel" });

  await recorder.stop({ shouldEndAtArrival: true });

  const detail = await getDetail();
  expect(detail.moments).toMatchObject([
    { label: "Hotel", timeMs: detail.flight.endedAtMs, position: null },
  ]);
});

test("keeps everything when the suggestion is declined", async () => {
  const { recorder, getDetail } = await recordUntilHotel();

  await recorder.stop();

  expect((await getDetail()).flight.durationS).toBe(FLIGHT_S + PARKED_S + RIDE_S);
});
