import type { PageRequest } from "@/database/flightRepository";
import { POINT_SCALES } from "@/database/pointCodec";
import type { SqlDriver } from "@/database/sqlDriver";

function formatExponent(scale: number): string {
  return `e-${Math.round(Math.log10(scale))}`;
}

// A value is printed as an integer with an exponent, which is exact and faster than a decimal
// fraction. All readings share one exponent, so that each member can end the one before it,
// whichever that is. This saves a third of the concat() arguments and a fifth of the time.
const READING_SCALE = POINT_SCALES.accuracy;
const READING_EXPONENT = formatExponent(READING_SCALE);
const COORDINATE_EXPONENT = formatExponent(POINT_SCALES.coordinate);

/** An accepted point always has a position and an accuracy, but can lack any of these. */
const OPTIONAL_READINGS = [
  { key: "altM", column: "altitude_cm", scale: POINT_SCALES.altitude },
  { key: "mslAltM", column: "msl_altitude_cm", scale: POINT_SCALES.altitude },
  { key: "speedMps", column: "speed_cmps", scale: POINT_SCALES.speed },
  { key: "headingDeg", column: "heading_cdeg", scale: POINT_SCALES.heading },
  { key: "verticalRateMps", column: "vertical_rate_cmps", scale: POINT_SCALES.verticalRate },
];

/** concat() skips null arguments, so a null column prints nothing. */
const OPTIONAL_MEMBERS = OPTIONAL_READINGS.map(
  ({ key, column, scale }) =>
    `iif(${column} IS NULL, NULL, '${READING_EXPONENT},"${key}":'), ${column} * ${READING_SCALE / scale}`
);

/** A Julian day converts faster than a time with the "unixepoch" modifier. */
const JULIAN_DAY = "2440587.5 + time_ms / 864e5";

// concat() is faster than json_object() or format(), and a BLOB result reaches the file without
// being decoded to a string and encoded again.
const SELECT_POINTS_JSON = `
  SELECT CAST(group_concat(concat(
    '\n{"t":"', date(${JULIAN_DAY}), 'T', time(${JULIAN_DAY}, 'subsec'),
    'Z","lat":', latitude_e7,
    '${COORDINATE_EXPONENT},"lon":', longitude_e7,
    '${COORDINATE_EXPONENT},"accuracyM":', accuracy_mm,
    ${OPTIONAL_MEMBERS.join()},
    iif(is_after_resume, '${READING_EXPONENT},"afterResume":true}', '${READING_EXPONENT}}')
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
