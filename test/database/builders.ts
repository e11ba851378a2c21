import { createSqliteDatabase } from "@/database/sqlite/createSqliteDatabase";
import { openNodeSqlDriver } from "@/dev/node/nodeSqlDriver";
import { createMemoryDatabase } from "@/test/fakes/memoryDatabase";

export const START_MS = Date.UTC(2026, 5, 1, 8);
export const FIRST_PAGE = { offset: 0, limit: 100 };

/** Every repository contract runs against each of these. */
export const IMPLEMENTATIONS = [
  ["the in-memory fake", createMemoryDatabase],
  ["SQLite", () => createSqliteDatabase(openNodeSqlDriver)],
];

export function buildFlight(overrides = {}) {
  return {
    id: "flight",
    originLabel: "Oslo",
    destinationLabel: "Rome",
    startedAtMs: START_MS,
    utcOffsetMin: 120,
    layout: "full",
    ...overrides,
  };
}

export function buildPoint(elapsedS, overrides = {}) {
  const timeMs = START_MS + elapsedS * 1000;
  return {
    timeMs,
    fixTimeMs: timeMs,
    receivedMs: timeMs + 40,
    latitudeDeg: 60.193_917_5,
    longitudeDeg: -11.100_361_2,
    altitudeM: 10_668.25,
    mslAltitudeM: 10_630.5,
    speedMps: 231.42,
    headingDeg: 359.99,
    accuracyM: 4.875,
    verticalRateMps: -1.25,
    isAccepted: true,
    isAfterResume: false,
    ...overrides,
  };
}

export function buildMoment(overrides = {}) {
  const position = { latitudeDeg: 46.5, longitudeDeg: 9.8 };
  return {
    id: "moment",
    flightId: "flight",
    timeMs: START_MS,
    position,
    label: "Alps",
    ...overrides,
  };
}

export function buildNote(overrides = {}) {
  return {
    id: "note",
    title: "Sunset",
    body: "Copper wing",
    timing: "during",
    flightId: null,
    createdAtMs: START_MS,
    updatedAtMs: START_MS,
    ...overrides,
  };
}

export function buildDraft(contentOverrides = {}) {
  const content = { title: "Sun", body: "", timing: "before", flightId: null, ...contentOverrides };
  return { noteId: "note", content, updatedAtMs: START_MS };
}

export function buildCompletion({ summary, ...overrides } = {}) {
  return {
    endedAtMs: START_MS + 3_600_000,
    summary: {
      durationS: 3600,
      airTimeS: 3000,
      distanceM: 500_000.5,
      maxSpeedMps: 240,
      maxAltitudeM: 11_000,
      avgSmoothness: 90,
      gpsCoverageRatio: 0.75,
      ...summary,
    },
    smoothnessTotals: { measuredDurationS: 10, weightedScoreSum: 900 },
    segments: [{ phase: "cruise", startMs: START_MS, endMs: START_MS + 3_600_000 }],
    moments: [],
    graphics: {
      trace: [{ timeMs: START_MS, latitudeDeg: 60, longitudeDeg: 11, isAfterGap: false }],
      profile: [{ timeMs: START_MS, altitudeM: 200, speedMps: null, isAfterGap: false }],
      dna: { seed: "seed" },
    },
    ...overrides,
  };
}

export async function storeCompletedFlight(database, flightOverrides, completionOverrides) {
  const flight = buildFlight(flightOverrides);
  await database.recording.createFlight(flight);
  await database.recording.completeFlight(flight.id, buildCompletion(completionOverrides));
}
