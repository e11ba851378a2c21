import type { Database } from "@/database/database";
import type { OpenSqlDriver } from "@/database/sqlDriver";
import { createSqliteDatabase } from "@/database/sqlite/createSqliteDatabase";
import { createRecorder } from "@/recording/createRecorder";
import type { Recorder } from "@/recording/recorder";
import type { DeviceServices } from "@/services/deviceServices";

export interface AppServices extends DeviceServices {
  database: Database;
  recorder: Recorder;
}

/** An entry point calls this once, outside React, so that a remount never interrupts a recording. */
export function createAppServices(device: DeviceServices, openDriver: OpenSqlDriver): AppServices {
  const database = createSqliteDatabase(openDriver);
  return { ...device, database, recorder: createRecorder({ ...device, database }) };
}
