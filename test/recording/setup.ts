import {
  createHeadlessRecorder,
  deliverEachFix,
  UNLABELLED_SETUP,
} from "@/dev/node/headlessRecorder";
import { projectPosition } from "@/telemetry/geodesy";
import { START_MS } from "@/test/database/builders";
import { createMemoryDatabase } from "@/test/fakes/memoryDatabase";

export const ALL_POINTS = { offset: 0, limit: 1_000_000 };

export function toClockMs(elapsedS) {
  return START_MS + elapsedS * 1000;
}

/** A fix of an aircraft that taxis north at 10 m/s. */
export function buildTaxiFix(elapsedS, overrides = {}) {
  return {
    ...projectPosition({ latitudeDeg: 50, longitudeDeg: 8 }, 0, elapsedS * 10),
    fixTimeMs: toClockMs(elapsedS),
    receivedMs: toClockMs(elapsedS),
    altitudeM: 100,
    mslAltitudeM: null,
    speedMps: 10,
    headingDeg: 0,
    accuracyM: 5,
    ...overrides,
  };
}

/** One fix per second, from `startS` to `endS` inclusive. */
export function buildTaxiFixes(startS, endS) {
  return Array.from({ length: endS - startS + 1 }, (_item, index) => buildTaxiFix(startS + index));
}

export function createIdleRecorder() {
  return createHeadlessRecorder(START_MS, createMemoryDatabase());
}

/** Begins at `START_MS` and delivers `fixes`. */
export async function beginRecording(fixes = [], headless = createIdleRecorder()) {
  const { recorder, device, database } = headless;
  await recorder.begin(UNLABELLED_SETUP);
  await deliverEachFix(device, fixes);
  const flightId = recorder.getState().recording.flight.id;
  return {
    ...headless,
    flightId,
    getRecording: () => recorder.getState().recording,
    listPoints: () => database.recording.listPoints(flightId, ALL_POINTS),
    getDetail: () => database.flights.getDetail(flightId),
  };
}

/** Starts a new process on the same database. */
export async function relaunchRecorder(database, nowMs) {
  const headless = createHeadlessRecorder(nowMs, database);
  await headless.recorder.initialize();
  return headless;
}

/** Delivers accelerometer samples at 10 Hz that alternate by `amplitudeMps2` around gravity. */
export function deliverMotion(device, startS, endS, amplitudeMps2) {
  for (let index = startS * 10; index <= endS * 10; index += 1) {
    device.setNowMs(START_MS + index * 100);
    const magnitudeMps2 = 9.81 + (index % 2 === 0 ? amplitudeMps2 : -amplitudeMps2);
    device.deliverMotionSample({ sensorTimeMs: index * 100, magnitudeMps2 });
  }
}
