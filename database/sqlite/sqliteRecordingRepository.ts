import type { ActiveFlight, RecordingRepository } from "@/database/recordingRepository";
import type { SqlDriver } from "@/database/sqlDriver";
import type { Connection } from "@/database/sqlite/connection";
import { insertFlight, selectFlights, writeCompletion } from "@/database/sqlite/flightRows";
import { selectMoments, upsertMoment } from "@/database/sqlite/momentRows";
import { insertPoints, selectPoints, selectTrackExtent } from "@/database/sqlite/pointRows";
import { replaceSegments, selectSegments } from "@/database/sqlite/segmentRows";

async function selectActiveFlight(driver: SqlDriver): Promise<ActiveFlight | null> {
  const [flight] = await selectFlights(driver, "WHERE status IN ('recording', 'interrupted')");
  if (!flight) {
    return null;
  }
  const moments = await selectMoments(driver, flight.id);
  return { flight, moments, ...(await selectTrackExtent(driver, flight.id)) };
}

export function createSqliteRecordingRepository(connection: Connection): RecordingRepository {
  return {
    getActiveFlight: () => connection.runExclusive(selectActiveFlight),

    createFlight: (flight) =>
      connection.write(["flights"], (driver) => insertFlight(driver, flight, "recording")),

    setStatus: (flightId, status) =>
      connection.write([], (driver) =>
        driver.run("UPDATE flights SET status = ? WHERE id = ?", [status, flightId])
      ),

    setLayout: (flightId, layout) =>
      connection.write([], (driver) =>
        driver.run("UPDATE flights SET layout = ? WHERE id = ?", [layout, flightId])
      ),

    appendPoints: (flightId, points) =>
      connection.write([], (driver) => insertPoints(driver, flightId, points)),

    listPoints: (flightId, page) =>
      connection.runExclusive((driver) => selectPoints(driver, flightId, page)),

    saveSegments: (flightId, startIndex, segments) =>
      connection.transact([], (driver) => replaceSegments(driver, flightId, startIndex, segments)),

    listSegments: (flightId) =>
      connection.runExclusive((driver) => selectSegments(driver, flightId)),

    saveSmoothnessTotals: (flightId, { measuredDurationS, weightedScoreSum }) =>
      connection.write([], (driver) =>
        driver.run(
          "UPDATE flights SET smoothness_duration_s = ?, smoothness_score_sum = ? WHERE id = ?",
          [measuredDurationS, weightedScoreSum, flightId]
        )
      ),

    saveMoment: (moment) => connection.write([], (driver) => upsertMoment(driver, moment)),

    completeFlight: (flightId, completion) =>
      connection.transact(["flights"], (driver) => writeCompletion(driver, flightId, completion)),
  };
}
