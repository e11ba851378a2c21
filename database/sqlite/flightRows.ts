import type { FlightCompletion, NewFlight } from "@/database/recordingRepository";
import type { SqlDriver, SqlValue } from "@/database/sqlDriver";
import { upsertMoment } from "@/database/sqlite/momentRows";
import { deletePointsAfterTime } from "@/database/sqlite/pointRows";
import { replaceSegments } from "@/database/sqlite/segmentRows";
import type { Flight, FlightStatus, SmoothnessTotals } from "@/types/flight";

/** Selects a `FlightReference`. */
export const FLIGHT_REFERENCE_COLUMNS = `flights.id, origin_label AS originLabel,
  destination_label AS destinationLabel, started_at_ms AS startedAtMs,
  utc_offset_min AS utcOffsetMin`;

const FLIGHT_COLUMNS = `${FLIGHT_REFERENCE_COLUMNS}, status, layout, ended_at_ms AS endedAtMs,
  duration_s AS durationS, air_time_s AS airTimeS, distance_m AS distanceM,
  max_speed_mps AS maxSpeedMps, max_altitude_m AS maxAltitudeM, avg_smoothness AS avgSmoothness,
  gps_coverage_ratio AS gpsCoverageRatio, smoothness_duration_s AS measuredDurationS,
  smoothness_score_sum AS weightedScoreSum, dna_seed AS dnaSeed`;

type FlightRow = Omit<Flight, "smoothnessTotals"> & SmoothnessTotals;

function toFlight({ measuredDurationS, weightedScoreSum, ...flight }: FlightRow): Flight {
  return { ...flight, smoothnessTotals: { measuredDurationS, weightedScoreSum } };
}

/** `clauses` is the constant SQL that follows `FROM flights`. */
export async function selectFlights(
  driver: SqlDriver,
  clauses: string,
  parameters?: SqlValue[]
): Promise<Flight[]> {
  const sql = `SELECT ${FLIGHT_COLUMNS} FROM flights ${clauses}`;
  const rows = await driver.query<FlightRow>(sql, parameters);
  return rows.map(toFlight);
}

export async function insertFlight(
  driver: SqlDriver,
  flight: NewFlight,
  status: FlightStatus
): Promise<void> {
  await driver.run(
    `INSERT INTO flights
       (id, status, origin_label, destination_label, started_at_ms, utc_offset_min, layout)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      flight.id,
      status,
      flight.originLabel,
      flight.destinationLabel,
      flight.startedAtMs,
      flight.utcOffsetMin,
      flight.layout,
    ]
  );
}

/** Implements `RecordingRepository.completeFlight`. Needs a transaction. */
export async function writeCompletion(
  driver: SqlDriver,
  flightId: string,
  { endedAtMs, summary, smoothnessTotals, segments, moments, graphics }: FlightCompletion
): Promise<void> {
  await driver.run(
    `UPDATE flights SET status = 'completed', ended_at_ms = ?, duration_s = ?, air_time_s = ?,
       distance_m = ?, max_speed_mps = ?, max_altitude_m = ?, avg_smoothness = ?,
       gps_coverage_ratio = ?, smoothness_duration_s = ?, smoothness_score_sum = ?, dna_seed = ?
     WHERE id = ?`,
    [
      endedAtMs,
      summary.durationS,
      summary.airTimeS,
      summary.distanceM,
      summary.maxSpeedMps,
      summary.maxAltitudeM,
      summary.avgSmoothness,
      summary.gpsCoverageRatio,
      smoothnessTotals.measuredDurationS,
      smoothnessTotals.weightedScoreSum,
      graphics.dna.seed,
      flightId,
    ]
  );
  await driver.run(
    `INSERT OR REPLACE INTO flight_graphics (flight_id, dna_json, trace_json, profile_json)
     VALUES (?, ?, ?, ?)`,
    [
      flightId,
      JSON.stringify(graphics.dna),
      JSON.stringify(graphics.trace),
      JSON.stringify(graphics.profile),
    ]
  );
  await replaceSegments(driver, flightId, 0, segments);
  for (const moment of moments) {
    await upsertMoment(driver, moment);
  }
  await deletePointsAfterTime(driver, flightId, endedAtMs);
}
