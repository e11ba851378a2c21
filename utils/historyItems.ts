import type { FlightListItem, YearTotals } from "@/database/flightRepository";
import { getWallClockYear } from "@/utils/dateFormatter";

export const HISTORY_PAGE_SIZE = 20;

export type HistoryItem =
  | { kind: "year"; key: string; totals: YearTotals }
  | { kind: "flight"; key: string; flight: FlightListItem };

/** Puts each year's totals before its flights. Around New Year, time zones can interleave years. */
export function groupFlightsByYear(
  flights: readonly FlightListItem[],
  yearTotals: readonly YearTotals[]
): HistoryItem[] {
  const years = flights.map((flight) => getWallClockYear(flight.startedAtMs, flight.utcOffsetMin));
  return yearTotals.flatMap((totals): HistoryItem[] => {
    const rows = flights
      .filter((_flight, index) => years[index] === totals.year)
      .map((flight): HistoryItem => ({ kind: "flight", key: flight.id, flight }));
    return rows.length > 0 ? [{ kind: "year", key: String(totals.year), totals }, ...rows] : [];
  });
}
