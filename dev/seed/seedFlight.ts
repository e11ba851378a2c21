import type { RestoreTransaction } from "@/database/backupRepository";
import {
  type FlightOptions,
  type GeneratedFlight,
  generateFlight,
} from "@/dev/flights/generateFlight";
import { createRandom, type Random } from "@/dev/flights/random";
import type { Route } from "@/dev/flights/simulateFlight";
import { MOMENT_LABELS } from "@/dev/seed/noteTexts";
import { createFlightTracker } from "@/recording/flightTracker";
import type { FlightLabels, Moment, SmoothnessTotals } from "@/types/flight";

const UNLABELLED_PROBABILITY = 0.1;
const MAX_MOMENT_COUNT = 4;
const DAY_MS = 86_400_000;

export interface SeededFlight extends Route {
  id: string;
  startedAtMs: number;
  endedAtMs: number;
}

function drawLabels({ origin, destination }: Route, random: Random): FlightLabels {
  return random.drawUniform(0, 1) < UNLABELLED_PROBABILITY
    ? { originLabel: null, destinationLabel: null }
    : { originLabel: origin.city, destinationLabel: destination.city };
}

function drawMoments(flightId: string, { fixes }: GeneratedFlight, random: Random): Moment[] {
  const moments = Array.from({ length: random.drawInteger(0, MAX_MOMENT_COUNT) }, () => {
    const { fixTimeMs, latitudeDeg, longitudeDeg } = random.drawItem(fixes);
    return {
      id: crypto.randomUUID(),
      flightId,
      timeMs: fixTimeMs,
      position: { latitudeDeg, longitudeDeg },
      label: random.drawItem(MOMENT_LABELS),
    };
  });
  return moments.sort((left, right) => left.timeMs - right.timeMs);
}

function drawSmoothnessTotals(durationS: number, random: Random): SmoothnessTotals {
  const measuredDurationS = durationS * random.drawUniform(0.1, 0.5);
  return { measuredDurationS, weightedScoreSum: measuredDurationS * random.drawUniform(72, 97) };
}

/** Moves the flight by less than a day, so that it departs in the daytime of its origin. */
function shiftToDaytime(flight: GeneratedFlight, startMs: number, random: Random): GeneratedFlight {
  const localTimeOfDayMs = (startMs + flight.origin.utcOffsetMin * 60_000) % DAY_MS;
  const shiftMs = random.drawInteger(6 * 60, 22 * 60) * 60_000 - localTimeOfDayMs;
  const fixes = flight.fixes.map((fix) => ({
    ...fix,
    fixTimeMs: fix.fixTimeMs + shiftMs,
    receivedMs: fix.receivedMs + shiftMs,
  }));
  return { ...flight, fixes };
}

/** Stores one generated flight, with the summary and graphics that a recording would have. */
export async function seedFlight(
  transaction: RestoreTransaction,
  options: FlightOptions
): Promise<SeededFlight> {
  const random = createRandom(options.seed + 1);
  const generated = shiftToDaytime(generateFlight(options), options.startMs, random);
  const { origin, destination, fixes } = generated;
  const id = crypto.randomUUID();
  const startedAtMs = fixes[0]?.receivedMs ?? options.startMs;
  const endedAtMs = startedAtMs + options.durationS * 1000;
  const tracker = createFlightTracker(startedAtMs, drawSmoothnessTotals(options.durationS, random));
  const points = fixes.map((fix) => tracker.addFix(fix));

  const { utcOffsetMin } = origin;
  await transaction.stagePoints(points);
  await transaction.addFlight(
    { ...drawLabels(generated, random), id, startedAtMs, utcOffsetMin, layout: "full" },
    tracker.buildCompletion(endedAtMs, drawMoments(id, generated, random))
  );
  return { id, origin, destination, startedAtMs, endedAtMs };
}
