import type { PageRequest } from "@/database/flightRepository";
import { POINT_SCALES } from "@/database/pointCodec";
import type { SqlDriver } from "@/database/sqlDriver";

interface NumberField {
  key: string;
  column: string;
  scale: number;
}

const NUMBER_FIELDS: NumberField[] = [
  { key: "lat", column: "latitude_e7", scale: POINT_SCALES.coordinate },
  { key: "lon", column: "longitude_e7", scale: POINT_SCALES.coordinate },
  { key: "altM", column: "altitude_cm", scale: POINT_SCALES.altitude },
  { key: "mslAltM", column: "msl_altitude_cm", scale: POINT_SCALES.altitude },
  { key: "speedMps", column: "speed_cmps", scale: POINT_SCALES.speed },
  { key: "headingDeg", column: "heading_cdeg", scale: POINT_SCALES.heading },
  { key: "accuracyM", column: "accuracy_mm", scale: POINT_SCALES.accuracy },
  { key: "verticalRateMps", column: "vertical_rate_cmps", scale: POINT_SCALES.verticalRate },
];

/** A Julian day converts faster than a time with the "unixepoch" modifier. */
const JULIAN_DAY = "2440587.5 + time_ms / 864e5";

/**
 * Returns `concat()` arguments that print `,"altM":1066825e-2`, or nothing for a null column.
 * The stored integer with an exponent is exact, and faster to print than a decimal fraction.
 */
function buildMember({ key, column, scale }: NumberField): string {
  const printUnlessNull = (text: string): string => `iif(${column} IS NULL, NULL, '${text}')`;
  const exponent = `e-${Math.round(Math.log10(scale))}`;
  return [printUnlessNull(`,"${key}":`), column, printUnlessNull(exponent)].join();
}

// concat() is faster than json_object() or format(), and a BLOB result reaches the file without
// being decoded to a string and encoded again.
const SELECT_POINTS_JSON = `
  SELECT CAST(group_concat(concat(
    '\n{"t":"', date(${JULIAN_DAY}), 'T', time(${JULIAN_DAY}, 'subsec'), 'Z"',
    ${NUMBER_FIELDS.map(buildMember).join()},
    iif(is_after_resume, ',"afterResume":true}', '}')
  )) AS BLOB) AS bytes
  FROM track_points
  WHERE flight_key = (SELECT flight_key FROM flights WHERE id = ?1)
    AND point_index >= ?2 AND point_index < ?2 + ?3 AND is_accepted`;

/** Implements `BackupRepository.getPointsJson`. The primary key scan keeps the points in order. */
export async function selectPointsJson(
  driver: SqlDriver,
  flightId: string,
  { offset, limit }: PageRequest
): Promise<Uint8Array | null> {
  const [row] = await driver.query<{ bytes: Uint8Array | null }>(SELECT_POINTS_JSON, [
    flightId,
    offset,
    limit,
  ]);
  return row?.bytes ?? null;
}
