import type {
  FlightDetail,
  FlightListItem,
  FlightRepository,
  FlightTotals,
  PersonalRecord,
} from "@/database/flightRepository";
import type { SqlDriver } from "@/database/sqlDriver";
import type { Connection } from "@/database/sqlite/connection";
import { FLIGHT_REFERENCE_COLUMNS, selectFlights } from "@/database/sqlite/flightRows";
import { selectMoments } from "@/database/sqlite/momentRows";
import { deletePointsFromIndex, selectTrackExtent } from "@/database/sqlite/pointRows";
import { selectSegments } from "@/database/sqlite/segmentRows";
import type { ProgressListener } from "@/types/common";
import type { FlightReference } from "@/types/flight";

const DELETE_BATCH_SIZE = 10_000;

const NEWEST_FIRST = "ORDER BY started_at_ms DESC, flights.id DESC";

const SELECT_TOTALS = `SELECT count(*) AS flightCount, total(distance_m) AS distanceM,
  total(duration_s) AS durationS`;

type ListItemRow = Omit<FlightListItem, "dna"> & { dnaJson: string };

async function selectDetail(driver: SqlDriver, flightId: string): Promise<FlightDetail | null> {
  const [flight] = await selectFlights(driver, "WHERE id = ? AND status = 'completed'", [flightId]);
  const [json] = await driver.query<{ dna: string; trace: string; profile: string }>(
    `SELECT dna_json AS dna, trace_json AS trace, profile_json AS profile
     FROM flight_graphics WHERE flight_id = ?`,
    [flightId]
  );
  if (!(flight && json)) {
    return null;
  }
  return {
    flight,
    segments: await selectSegments(driver, flightId),
    moments: await selectMoments(driver, flightId),
    graphics: {
      trace: JSON.parse(json.trace),
      profile: JSON.parse(json.profile),
      dna: JSON.parse(json.dna),
    },
  };
}

async function selectRecord(
  driver: SqlDriver,
  column: "duration_s" | "max_speed_mps" | "max_altitude_m"
): Promise<PersonalRecord | null> {
  const [row] = await driver.query<FlightReference & { value: number }>(
    `SELECT ${FLIGHT_REFERENCE_COLUMNS}, ${column} AS value
     FROM flights WHERE status = 'completed' AND ${column} IS NOT NULL
     ORDER BY ${column} DESC, started_at_ms LIMIT 1`
  );
  if (!row) {
    return null;
  }
  const { value, ...flight } = row;
  return { flight, value };
}

async function deleteFlightRows(
  driver: SqlDriver,
  flightId: string,
  onProgress?: ProgressListener
): Promise<void> {
  // The cascade would delete the points too, but in one step that cannot report progress.
  const { pointCount } = await selectTrackExtent(driver, flightId);
  for (let index = pointCount - DELETE_BATCH_SIZE; index > 0; index -= DELETE_BATCH_SIZE) {
    await deletePointsFromIndex(driver, flightId, index);
    onProgress?.(1 - index / pointCount);
  }
  await driver.run("DELETE FROM flights WHERE id = ?", [flightId]);
  onProgress?.(1);
}

export function createSqliteFlightRepository(connection: Connection): FlightRepository {
  return {
    async listCompleted({ offset, limit }) {
      // Without the hint SQLite filters through flights_totals and then sorts every flight.
      const rows = await connection.query<ListItemRow>(
        `SELECT ${FLIGHT_REFERENCE_COLUMNS}, duration_s AS durationS, distance_m AS distanceM,
           dna_json AS dnaJson
         FROM flights INDEXED BY flights_by_start JOIN flight_graphics ON flight_id = flights.id
         WHERE status = 'completed' ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
        [limit, offset]
      );
      return rows.map(({ dnaJson, ...item }) => ({ ...item, dna: JSON.parse(dnaJson) }));
    },

    listReferences: () =>
      connection.query(`SELECT ${FLIGHT_REFERENCE_COLUMNS} FROM flights ${NEWEST_FIRST}`),

    getDetail: (flightId) => connection.runExclusive((driver) => selectDetail(driver, flightId)),

    async getTotals() {
      const sql = `${SELECT_TOTALS} FROM flights WHERE status = 'completed'`;
      const [totals] = await connection.query<FlightTotals>(sql);
      return totals ?? { flightCount: 0, distanceM: 0, durationS: 0 };
    },

    listYearTotals: () =>
      connection.query(
        `${SELECT_TOTALS}, departure_year AS year FROM flights WHERE status = 'completed'
         GROUP BY departure_year ORDER BY departure_year DESC`
      ),

    getRecords: () =>
      connection.runExclusive(async (driver) => ({
        durationS: await selectRecord(driver, "duration_s"),
        maxSpeedMps: await selectRecord(driver, "max_speed_mps"),
        maxAltitudeM: await selectRecord(driver, "max_altitude_m"),
      })),

    // Notes show their flight's labels.
    updateLabels: (flightId, { originLabel, destinationLabel }) =>
      connection.write(["flights", "notes"], (driver) =>
        driver.run("UPDATE flights SET origin_label = ?, destination_label = ? WHERE id = ?", [
          originLabel,
          destinationLabel,
          flightId,
        ])
      ),

    renameMoment: (momentId, label) =>
      connection.write(["flights"], (driver) =>
        driver.run("UPDATE moments SET label = ? WHERE id = ?", [label, momentId])
      ),

    deleteMoment: (momentId, dna) =>
      connection.transact(["flights"], async (driver) => {
        const flightId = "(SELECT flight_id FROM moments WHERE id = ?)";
        await driver.run(`UPDATE flights SET dna_seed = ? WHERE id = ${flightId}`, [
          dna.seed,
          momentId,
        ]);
        await driver.run(`UPDATE flight_graphics SET dna_json = ? WHERE flight_id = ${flightId}`, [
          JSON.stringify(dna),
          momentId,
        ]);
        await driver.run("DELETE FROM moments WHERE id = ?", [momentId]);
      }),

    deleteFlight: (flightId, onProgress) =>
      connection.transact(["flights", "notes", "drafts"], (driver) =>
        deleteFlightRows(driver, flightId, onProgress)
      ),
  };
}
