import type { FlightCompletion, NewFlight } from "@/database/recordingRepository";
import type { RecorderDependencies } from "@/recording/dependencies";
import type { FlightTracker } from "@/recording/flightTracker";
import { createFlightWriter } from "@/recording/flightWriter";
import type { StopOptions } from "@/recording/recorder";
import { replayStoredTrack } from "@/recording/replayTrack";
import { createSmoothnessLog } from "@/recording/smoothnessLog";
import { createTrackingController } from "@/recording/trackingController";
import type { ProgressListener, Unsubscribe } from "@/types/common";
import type { LiveLayout, Moment } from "@/types/flight";
import type { ActiveRecording } from "@/types/recording";
import type { Fix, LiveReadings, MotionSample } from "@/types/telemetry";

const OVERRUN_AFTER_LANDING_MS = 30 * 60_000;

export interface SessionSource {
  flight: NewFlight;
  tracker: FlightTracker;
  moments: readonly Moment[];
  isResumed: boolean;
}

/** One flight, from Begin or Resume until it is completed or discarded. */
export interface RecordingSession {
  flightId: string;
  /** Runs `storeFlight` once tracking has started, and stops tracking again when it rejects. */
  start: (storeFlight: () => Promise<void>) => Promise<void>;
  getRecording: () => ActiveRecording;
  /** Applies what changed while the app was in the background. Never rejects. */
  enterForeground: () => Promise<void>;
  updateNotification: () => Promise<void>;
  setLayout: (layout: LiveLayout) => Promise<void>;
  captureMoment: () => Moment;
  saveMoment: (moment: Moment) => Promise<void>;
  /** Recording continues when this or `discard` rejects. */
  complete: (options: StopOptions) => Promise<void>;
  discard: () => Promise<void>;
}

function getSuggestedEndMs({ timeMs, landedAtMs, arrivedAtMs }: LiveReadings): number | null {
  const hasOverrun = landedAtMs !== null && timeMs - landedAtMs > OVERRUN_AFTER_LANDING_MS;
  return hasOverrun ? (arrivedAtMs ?? landedAtMs) : null;
}

export function createRecordingSession(
  dependencies: RecorderDependencies,
  source: SessionSource,
  onChange: () => void
): RecordingSession {
  const { clock, createId, database, motion } = dependencies;
  const { tracker } = source;
  const { id, originLabel, destinationLabel, startedAtMs, utcOffsetMin } = source.flight;
  const flight = { id, originLabel, destinationLabel, startedAtMs, utcOffsetMin };
  let { layout } = source.flight;
  let { moments, isResumed: isAfterResume } = source;
  let hasWriteFailure = false;
  let unsubscribeMotion: Unsubscribe | undefined;

  const writer = createFlightWriter(database.recording, id);
  const smoothnessLog = createSmoothnessLog(tracker.getSmoothnessTotals());
  const tracking = createTrackingController(dependencies, {
    getReadings,
    onFixes: handleFixes,
    onRestart() {
      isAfterResume = true;
    },
  });

  function getReadings(): LiveReadings {
    return tracker.getReadings(clock.getNowMs());
  }

  async function saveProgress(): Promise<void> {
    writer.queueSegments(tracker.getSegments(clock.getNowMs()));
    const hasFailed = await writer.flush().then(
      () => false,
      () => true
    );
    if (hasFailed !== hasWriteFailure) {
      hasWriteFailure = hasFailed;
      onChange();
    }
  }

  async function handleFixes(fixes: Fix[]): Promise<void> {
    for (const fix of fixes) {
      writer.queuePoint(tracker.addFix(fix, isAfterResume));
      isAfterResume = false;
    }
    const pendingWork = Promise.all([saveProgress(), tracking.updateNotification()]);
    onChange();
    await pendingWork;
  }

  async function handleMotionSample(sample: MotionSample): Promise<void> {
    const nowMs = clock.getNowMs();
    tracker.addMotionSample(sample, nowMs);
    const totals = tracker.getSmoothnessTotals();
    if (smoothnessLog.isCheckpointDue(totals)) {
      smoothnessLog.addCheckpoint(tracker.toTimelineMs(nowMs), totals);
      writer.queueSmoothnessTotals(totals);
      await saveProgress();
    }
  }

  async function buildCurrentCompletion(): Promise<FlightCompletion> {
    const endedAtMs = Math.max(tracker.toTimelineMs(clock.getNowMs()), moments.at(-1)?.timeMs ?? 0);
    const completion = tracker.buildCompletion(endedAtMs, moments);
    await writer.flush();
    return completion;
  }

  async function buildTrimmedCompletion(
    endMs: number,
    onProgress?: ProgressListener
  ): Promise<FlightCompletion> {
    await writer.flush();
    const trimmedFlight = { ...flight, smoothnessTotals: smoothnessLog.getTotalsAt(endMs) };
    const trimmedTracker = await replayStoredTrack(database.recording, trimmedFlight, {
      endMs,
      onProgress,
    });
    return trimmedTracker.buildCompletion(endMs, moments);
  }

  /** Tracking stops only after `finalWrite`, so a failure costs no fix. */
  async function close(finalWrite: () => Promise<void>): Promise<void> {
    await writer.close(finalWrite);
    unsubscribeMotion?.();
    await tracking.stop();
  }

  return {
    flightId: id,
    updateNotification: tracking.updateNotification,

    async start(storeFlight) {
      try {
        await tracking.applyPermissions();
        await storeFlight();
      } catch (error) {
        await tracking.stop();
        throw error;
      }
      writer.open();
      unsubscribeMotion = motion.subscribe(handleMotionSample);
      await saveProgress();
    },

    getRecording() {
      const snapshot = tracker.getSnapshot(clock.getNowMs());
      const suggestedEndMs = getSuggestedEndMs(snapshot.readings);
      const warnings = tracking.getWarnings();
      return { flight, layout, snapshot, moments, hasWriteFailure, suggestedEndMs, ...warnings };
    },

    async enterForeground() {
      // A failed restart shows as foreground-only recording and is retried at the next entry.
      await tracking.applyPermissions().catch(() => undefined);
      await Promise.all([saveProgress(), tracking.updateNotification()]);
    },

    async setLayout(newLayout) {
      layout = newLayout;
      onChange();
      await database.recording.setLayout(id, newLayout);
    },

    captureMoment() {
      const { timeMs, position, isStale } = getReadings();
      return {
        id: createId(),
        flightId: id,
        timeMs,
        position: isStale ? null : position,
        label: null,
      };
    },

    async saveMoment(moment) {
      await database.recording.saveMoment(moment);
      const otherMoments = moments.filter((other) => other.id !== moment.id);
      moments = [...otherMoments, moment].sort((left, right) => left.timeMs - right.timeMs);
    },

    async complete({ shouldEndAtArrival, onProgress }) {
      const arrivalMs = shouldEndAtArrival ? getSuggestedEndMs(getReadings()) : null;
      const completion = await (arrivalMs === null
        ? buildCurrentCompletion()
        : buildTrimmedCompletion(arrivalMs, onProgress));
      await close(() => database.recording.completeFlight(id, completion));
    },

    discard: () => close(() => database.flights.deleteFlight(id)),
  };
}
