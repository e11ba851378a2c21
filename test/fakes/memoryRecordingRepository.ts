import { decodePoint, encodePoint } from "@/database/pointCodec";
import type { RecordingRepository } from "@/database/recordingRepository";
import { type MemoryStore, slicePage } from "@/test/fakes/memoryStore";
import type { Flight, Moment } from "@/types/flight";

const UNFINISHED_FIELDS = {
  status: "recording",
  endedAtMs: null,
  durationS: 0,
  airTimeS: null,
  distanceM: 0,
  maxSpeedMps: null,
  maxAltitudeM: null,
  avgSmoothness: null,
  gpsCoverageRatio: 0,
  smoothnessTotals: { measuredDurationS: 0, weightedScoreSum: 0 },
  dnaSeed: "",
} as const;

export function createMemoryRecordingRepository(store: MemoryStore): RecordingRepository {
  const findActive = () =>
    [...store.flights.values()].find(({ flight }) => flight.status !== "completed");
  const updateFlight = (flightId: string, changes: Partial<Flight>) =>
    Object.assign(store.getFlight(flightId).flight, changes);

  function upsertMoment(moment: Moment) {
    const stored = store.getFlight(moment.flightId);
    const otherMoments = stored.moments.filter(({ id }) => id !== moment.id);
    stored.moments = [...otherMoments, { ...moment }].sort(
      (left, right) => left.timeMs - right.timeMs
    );
  }

  return {
    getActiveFlight: () =>
      store.read(() => {
        const { flight, moments, points } = findActive() ?? {};
        const lastPointMs = points?.at(-1)?.timeMs ?? null;
        return flight ? { flight, moments, pointCount: points.length, lastPointMs } : null;
      }),

    createFlight: (newFlight) =>
      store.write(["flights"], () => {
        if (findActive()) {
          throw new Error("Another flight is active.");
        }
        const flight = { ...newFlight, ...UNFINISHED_FIELDS };
        store.flights.set(flight.id, {
          flight,
          points: [],
          segments: [],
          moments: [],
          graphics: null,
        });
      }),

    setStatus: (flightId, status) => store.write([], () => updateFlight(flightId, { status })),

    setLayout: (flightId, layout) => store.write([], () => updateFlight(flightId, { layout })),

    appendPoints: (flightId, points) =>
      store.write([], () => {
        for (const point of points) {
          store.getFlight(flightId).points.push(decodePoint(encodePoint(point)));
        }
      }),

    listPoints: (flightId, page) =>
      store.read(() => slicePage(store.flights.get(flightId)?.points ?? [], page)),

    saveSegments: (flightId, startIndex, segments) =>
      store.write([], () => {
        const stored = store.getFlight(flightId);
        stored.segments = [...stored.segments.slice(0, startIndex), ...segments];
      }),

    listSegments: (flightId) => store.read(() => store.flights.get(flightId)?.segments ?? []),

    saveSmoothnessTotals: (flightId, smoothnessTotals) =>
      store.write([], () => updateFlight(flightId, { smoothnessTotals })),

    saveMoment: (moment) => store.write([], () => upsertMoment(moment)),

    completeFlight: (flightId, completion) =>
      store.write(["flights"], () => {
        const { endedAtMs, summary, smoothnessTotals, segments, moments, graphics } = completion;
        const stored = store.getFlight(flightId);
        const points = stored.points.filter(({ timeMs }) => timeMs <= endedAtMs);
        Object.assign(stored, { points, segments, graphics });
        updateFlight(flightId, {
          ...summary,
          status: "completed",
          endedAtMs,
          smoothnessTotals,
          dnaSeed: graphics.dna.seed,
        });
        for (const moment of moments) {
          upsertMoment(moment);
        }
      }),
  };
}
