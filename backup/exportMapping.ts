import type { ExportedFlight, ExportedNote, ExportedPoint } from "@/backup/exportSchema";
import type { FlightSnapshot } from "@/database/backupRepository";
import type { Note } from "@/types/note";
import type { TrackPoint } from "@/types/telemetry";

export type FlightRecord = Omit<FlightSnapshot, "pointCount">;

export function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function toExportedFlight({ flight, segments, moments }: FlightRecord): ExportedFlight {
  return {
    id: flight.id,
    originLabel: flight.originLabel,
    destinationLabel: flight.destinationLabel,
    status: flight.status,
    startedAt: formatIsoTime(flight.startedAtMs),
    endedAt: flight.endedAtMs === null ? null : formatIsoTime(flight.endedAtMs),
    utcOffsetMin: flight.utcOffsetMin,
    durationS: flight.durationS,
    airTimeS: flight.airTimeS,
    distanceM: flight.distanceM,
    maxSpeedMps: flight.maxSpeedMps,
    maxAltitudeM: flight.maxAltitudeM,
    avgSmoothness: flight.avgSmoothness,
    gpsCoverageRatio: flight.gpsCoverageRatio,
    smoothnessTotals: flight.smoothnessTotals,
    layout: flight.layout,
    dnaSeed: flight.dnaSeed,
    isSample: false,
    phases: segments.map(({ phase, startMs, endMs }) => ({
      phase,
      startT: formatIsoTime(startMs),
      endT: endMs === null ? null : formatIsoTime(endMs),
    })),
    moments: moments.map(({ id, timeMs, position, label }) => ({
      id,
      t: formatIsoTime(timeMs),
      lat: position?.latitudeDeg ?? null,
      lon: position?.longitudeDeg ?? null,
      label,
    })),
  };
}

export function fromExportedFlight(exported: ExportedFlight): FlightRecord {
  const { startedAt, endedAt, phases, moments, ...fields } = exported;
  return {
    flight: {
      ...fields,
      startedAtMs: Date.parse(startedAt),
      endedAtMs: endedAt === null ? null : Date.parse(endedAt),
    },
    segments: phases.map(({ phase, startT, endT }) => ({
      phase,
      startMs: Date.parse(startT),
      endMs: endT === null ? null : Date.parse(endT),
    })),
    moments: moments.map(({ id, t, lat, lon, label }) => ({
      id,
      flightId: exported.id,
      timeMs: Date.parse(t),
      position: lat === null || lon === null ? null : { latitudeDeg: lat, longitudeDeg: lon },
      label,
    })),
  };
}

/** The opposite direction runs in SQL: see `selectPointsJson`. */
export function fromExportedPoint(point: ExportedPoint): TrackPoint {
  const timeMs = Date.parse(point.t);
  return {
    timeMs,
    fixTimeMs: timeMs,
    receivedMs: timeMs,
    latitudeDeg: point.lat,
    longitudeDeg: point.lon,
    altitudeM: point.altM,
    mslAltitudeM: point.mslAltM,
    speedMps: point.speedMps,
    headingDeg: point.headingDeg,
    accuracyM: point.accuracyM,
    verticalRateMps: point.verticalRateMps,
    isAccepted: true,
    isAfterResume: point.afterResume,
  };
}

export function toExportedNote({ createdAtMs, updatedAtMs, ...fields }: Note): ExportedNote {
  return {
    ...fields,
    createdAt: formatIsoTime(createdAtMs),
    updatedAt: formatIsoTime(updatedAtMs),
  };
}

export function fromExportedNote({ createdAt, updatedAt, ...fields }: ExportedNote): Note {
  return { ...fields, createdAtMs: Date.parse(createdAt), updatedAtMs: Date.parse(updatedAt) };
}
