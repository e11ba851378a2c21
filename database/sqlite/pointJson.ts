import type { PageRequest } from "@/database/flightRepository";
import { POINT_SCALES } from "@/database/pointCodec";
import type { SqlDriver } from "@/database/sqlDriver";

interface NumberField {
  key: string;
  column: string;
  scale: number;
}

const POSITION_FIELDS: NumberField[] = [
  { key: "lat", column: "latitude_e7", scale: POINT_SCALES.coordinate },
  { key: "lon", column: "longitude_e7", scale: POINT_SCALES.coordinate },
];

const NULLABLE_FIELDS: NumberField[] = [
  { key: "altM", column: "altitude_cm", scale: POINT_SCALES.altitude },
  { key: "mslAltM", column: "msl_altitude_cm", scale: POINT_SCALES.altitude },
  { key: "speedMps", column: "speed_cmps", scale: POINT_SCALES.speed },
  { key: "headingDeg", column: "heading_cdeg", scale: POINT_SCALES.heading },
  { key: "accuracyM", column: "accuracy_mm", scale: POINT_SCALES.accuracy },
  { key: "verticalRateMps", column: "vertical_rate_cmps", scale: POINT_SCALES.verticalRate },
];

/** A `format()` conversion that consumes its argument and prints nothing. */
const SKIP_ARGUMENT = "%.0s";

/** A Julian day converts faster than a time with the "unixepoch" modifier. */
const ISO_TIME = "replace(datetime(2440587.5 + time_ms / 864e5, 'subsec'), ' ', 'T')";

function buildConversion({ key, scale }: NumberField): string {
  return `,"${key}":%.${Math.round(Math.log10(scale))}f`;
}

/**
 * Returns an SQL expression that selects the `format()` template for a row's null columns.
 * `format()` prints null as 0, so a null column needs a template that omits its member.
 */
function buildTemplate(prefix: string, [field, ...remainingFields]: NumberField[]): string {
  if (!field) {
    return `'${prefix}%s}'`;
  }
  const withoutField = buildTemplate(prefix + SKIP_ARGUMENT, remainingFields);
  const withField = buildTemplate(prefix + buildConversion(field), remainingFields);
  return `iif(${field.column} IS NULL, ${withoutField}, ${withField})`;
}

// One format() call per point is about 1.5 times as fast as json_object(), and a BLOB result
// reaches the file without being decoded to a string and encoded again.
const SELECT_POINTS_JSON = `
  SELECT CAST(group_concat(format(
    ${buildTemplate(`\n{"t":"%sZ"${POSITION_FIELDS.map(buildConversion).join("")}`, NULLABLE_FIELDS)},
    ${ISO_TIME},
    ${[...POSITION_FIELDS, ...NULLABLE_FIELDS].map(({ column, scale }) => `${column} / ${scale}.0`).join()},
    iif(is_after_resume, ',"afterResume":true', '')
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
