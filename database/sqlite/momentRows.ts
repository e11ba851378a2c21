import type { SqlDriver } from "@/database/sqlDriver";
import type { Moment } from "@/types/flight";

interface MomentRow extends Omit<Moment, "position"> {
  latitudeDeg: number | null;
  longitudeDeg: number | null;
}

function toMoment({ latitudeDeg, longitudeDeg, ...moment }: MomentRow): Moment {
  const hasPosition = latitudeDeg !== null && longitudeDeg !== null;
  return { ...moment, position: hasPosition ? { latitudeDeg, longitudeDeg } : null };
}

export async function selectMoments(driver: SqlDriver, flightId: string): Promise<Moment[]> {
  const rows = await driver.query<MomentRow>(
    `SELECT id, flight_id AS flightId, time_ms AS timeMs, label,
       latitude_deg AS latitudeDeg, longitude_deg AS longitudeDeg
     FROM moments WHERE flight_id = ? ORDER BY time_ms, rowid`,
    [flightId]
  );
  return rows.map(toMoment);
}

export async function upsertMoment(driver: SqlDriver, moment: Moment): Promise<void> {
  await driver.run(
    `INSERT OR REPLACE INTO moments (id, flight_id, time_ms, latitude_deg, longitude_deg, label)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      moment.id,
      moment.flightId,
      moment.timeMs,
      moment.position?.latitudeDeg ?? null,
      moment.position?.longitudeDeg ?? null,
      moment.label,
    ]
  );
}
