import type { PageRequest } from "@/database/flightRepository";
import { decodePoint, type EncodedPoint, encodePoint } from "@/database/pointCodec";
import type { SqlDriver } from "@/database/sqlDriver";
import type { TrackPoint } from "@/types/telemetry";

/** In the order of `EncodedPoint`. */
export const POINT_COLUMNS = [
  "time_ms",
  "fix_time_ms",
  "received_ms",
  "latitude_e7",
  "longitude_e7",
  "altitude_cm",
  "msl_altitude_cm",
  "speed_cmps",
  "heading_cdeg",
  "accuracy_mm",
  "vertical_rate_cmps",
  "is_accepted",
  "is_after_resume",
];

/** SQL expression for the integer key of the flight whose id is parameter 1. */
const FLIGHT_KEY = "(SELECT flight_key FROM flights WHERE id = ?1)";

const POINT_COUNT = `(SELECT coalesce(max(point_index) + 1, 0)
  FROM track_points WHERE flight_key = ${FLIGHT_KEY})`;

// Points cross the native boundary as one JSON string, so a batch of any size is one statement.
const INSERT_POINTS = `
  INSERT INTO track_points (flight_key, point_index, ${POINT_COLUMNS.join()})
  SELECT ${FLIGHT_KEY}, ${POINT_COUNT} + key,
    ${POINT_COLUMNS.map((_column, index) => `value ->> ${index}`).join()}
  FROM json_each(?2)`;

const SELECT_POINTS = `
  SELECT json_group_array(json_array(${POINT_COLUMNS.join()})) AS pointsJson
  FROM (
    SELECT * FROM track_points WHERE flight_key = ${FLIGHT_KEY} AND point_index >= ?2
    ORDER BY point_index LIMIT ?3
  )`;

/** Appends `points` after the flight's last point, keeping `point_index` free of gaps. */
export async function insertPoints(
  driver: SqlDriver,
  flightId: string,
  points: readonly TrackPoint[]
): Promise<void> {
  await driver.run(INSERT_POINTS, [flightId, JSON.stringify(points.map(encodePoint))]);
}

export async function selectPoints(
  driver: SqlDriver,
  flightId: string,
  { offset, limit }: PageRequest
): Promise<TrackPoint[]> {
  const [row] = await driver.query<{ pointsJson: string }>(SELECT_POINTS, [
    flightId,
    offset,
    limit,
  ]);
  const encodedPoints: EncodedPoint[] = row ? JSON.parse(row.pointsJson) : [];
  return encodedPoints.map(decodePoint);
}

export async function selectTrackExtent(
  driver: SqlDriver,
  flightId: string
): Promise<{ pointCount: number; lastPointMs: number | null }> {
  const [row] = await driver.query<{ pointCount: number; lastPointMs: number }>(
    `SELECT point_index + 1 AS pointCount, time_ms AS lastPointMs
     FROM track_points WHERE flight_key = ${FLIGHT_KEY} ORDER BY point_index DESC LIMIT 1`,
    [flightId]
  );
  return row ?? { pointCount: 0, lastPointMs: null };
}

export async function deletePointsFromIndex(
  driver: SqlDriver,
  flightId: string,
  startIndex: number
): Promise<void> {
  await driver.run(
    `DELETE FROM track_points WHERE flight_key = ${FLIGHT_KEY} AND point_index >= ?2`,
    [flightId, startIndex]
  );
}

export async function deletePointsAfterTime(
  driver: SqlDriver,
  flightId: string,
  timeMs: number
): Promise<void> {
  // Times never decrease, so a backward scan visits only the rows that will be deleted.
  const [row] = await driver.query<{ keptCount: number }>(
    `SELECT point_index + 1 AS keptCount FROM track_points
     WHERE flight_key = ${FLIGHT_KEY} AND time_ms <= ?2 ORDER BY point_index DESC LIMIT 1`,
    [flightId, timeMs]
  );
  await deletePointsFromIndex(driver, flightId, row?.keptCount ?? 0);
}
