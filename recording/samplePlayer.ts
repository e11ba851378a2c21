import type { FlightCompletion } from "@/database/recordingRepository";
import { createFlightTracker } from "@/recording/flightTracker";
import {
  createSampleFixes,
  createSampleMotionSamples,
  SAMPLE_DURATION_S,
  SAMPLE_ROUTE,
} from "@/telemetry/sampleFlight";
import type { FlightReference } from "@/types/flight";
import type { LiveSnapshot } from "@/types/recording";

export const SAMPLE_PLAYBACK_RATE = 30;
/** A fixed start makes every run, and so its Flight DNA, identical. No screen shows this date. */
const SAMPLE_START_MS = Date.UTC(2025, 5, 1, 9);

export const SAMPLE_FLIGHT: FlightReference = {
  ...SAMPLE_ROUTE,
  id: "sample",
  startedAtMs: SAMPLE_START_MS,
  utcOffsetMin: 0,
};

export interface SampleFrame {
  snapshot: LiveSnapshot;
  progressRatio: number;
  /** Null until the script has ended. */
  completion: FlightCompletion | null;
}

export interface SamplePlayer {
  /** Plays `realDurationMs` more of the sample and returns the frame reached. */
  advance: (realDurationMs: number) => SampleFrame;
}

/** Runs the sample script through the tracker that a recording uses, with no repository. */
export function createSamplePlayer(): SamplePlayer {
  const fixes = createSampleFixes(SAMPLE_START_MS);
  const tracker = createFlightTracker(SAMPLE_START_MS);
  let playedMs = 0;
  let nextSecond = 0;

  function playThrough(lastSecond: number): void {
    for (const fix of fixes.slice(nextSecond, lastSecond + 1)) {
      for (const sample of createSampleMotionSamples(nextSecond)) {
        tracker.addMotionSample(sample, fix.receivedMs);
      }
      tracker.addFix(fix);
      nextSecond += 1;
    }
  }

  return {
    advance(realDurationMs) {
      playedMs += realDurationMs * SAMPLE_PLAYBACK_RATE;
      const elapsedS = Math.min(Math.floor(playedMs / 1000), SAMPLE_DURATION_S);
      const clockMs = SAMPLE_START_MS + elapsedS * 1000;
      playThrough(elapsedS);
      return {
        snapshot: tracker.getSnapshot(clockMs),
        progressRatio: elapsedS / SAMPLE_DURATION_S,
        completion: elapsedS === SAMPLE_DURATION_S ? tracker.buildCompletion(clockMs, []) : null,
      };
    },
  };
}
