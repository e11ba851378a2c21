import type { Database } from "@/database/database";
import { createSqliteDatabase } from "@/database/sqlite/createSqliteDatabase";
import { createManualDevice, type ManualDevice } from "@/dev/node/manualDevice";
import { openNodeSqlDriver } from "@/dev/node/nodeSqlDriver";
import { createRecorder } from "@/recording/createRecorder";
import type { Recorder } from "@/recording/recorder";
import type { FlightSetup } from "@/types/recording";
import type { Fix } from "@/types/telemetry";

export const UNLABELLED_SETUP: FlightSetup = {
  originLabel: null,
  destinationLabel: null,
  layout: "full",
};

export interface HeadlessRecorder {
  recorder: Recorder;
  device: ManualDevice;
  database: Database;
}

/** The app's recorder on a manual device. `database` defaults to an empty SQLite in memory. */
export function createHeadlessRecorder(
  nowMs: number,
  database: Database = createSqliteDatabase(openNodeSqlDriver)
): HeadlessRecorder {
  const device = createManualDevice(nowMs);
  return { recorder: createRecorder({ ...device.services, database }), device, database };
}

/** Delivers `fixes` one at a time, as a receiver does. */
export async function deliverEachFix(device: ManualDevice, fixes: Iterable<Fix>): Promise<void> {
  for (const fix of fixes) {
    await device.deliverFixes([fix]);
  }
}

/** Begins at the device's current time, stops at the last arrival and returns the flight's id. */
export async function recordFlight(
  { recorder, device }: HeadlessRecorder,
  fixes: Iterable<Fix>
): Promise<string> {
  await recorder.begin(UNLABELLED_SETUP);
  await deliverEachFix(device, fixes);
  const flightId = await recorder.stop();
  if (flightId === null) {
    throw new Error(`No recording began: the status is "${recorder.getState().status}".`);
  }
  return flightId;
}
