import { Mutex } from "async-mutex";
import type { ActiveFlight } from "@/database/recordingRepository";
import type { RecorderDependencies } from "@/recording/dependencies";
import { createFlightTracker } from "@/recording/flightTracker";
import {
  finishInterruptedFlight,
  getLastDataMs,
  loadInterruptedFlight,
} from "@/recording/interruptedFlight";
import type { Recorder } from "@/recording/recorder";
import {
  createRecordingSession,
  type RecordingSession,
  type SessionSource,
} from "@/recording/recordingSession";
import { replayStoredTrack } from "@/recording/replayTrack";
import type { RecorderState } from "@/types/recording";

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { clock, createId, database, lifecycle, tracking } = dependencies;
  const repository = database.recording;
  const commandQueue = new Mutex();
  const listeners = new Set<(state: RecorderState) => void>();
  let isInitialized = false;
  let session: RecordingSession | null = null;
  let interrupted: ActiveFlight | null = null;
  let state: RecorderState = { status: "idle" };

  function buildState(): RecorderState {
    if (session) {
      return { status: "recording", recording: session.getRecording() };
    }
    if (interrupted) {
      const lastDataMs = getLastDataMs(interrupted);
      return { status: "interrupted", interrupted: { flight: interrupted.flight, lastDataMs } };
    }
    return { status: "idle" };
  }

  function publishState(): void {
    state = buildState();
    for (const listener of listeners) {
      listener(state);
    }
  }

  /** Nothing is drawn in the background, so hours of fixes there build no snapshot. */
  function publishLiveUpdate(): void {
    if (session && lifecycle.isForeground()) {
      publishState();
    }
  }

  async function handleLifecycleChange(isForeground: boolean): Promise<void> {
    if (!session) {
      return;
    }
    if (isForeground) {
      publishState();
      await runCommand(() => session?.enterForeground());
    } else {
      await session.updateNotification();
    }
  }

  async function initializeOnce(): Promise<void> {
    if (!isInitialized) {
      await tracking.stop();
      interrupted = await loadInterruptedFlight(repository);
      lifecycle.subscribe(handleLifecycleChange);
      isInitialized = true;
    }
  }

  function runCommand<Result>(command: () => Promise<Result> | Result): Promise<Result> {
    return commandQueue.runExclusive(async () => {
      await initializeOnce();
      try {
        return await command();
      } finally {
        publishState();
      }
    });
  }

  async function startSession(
    source: SessionSource,
    storeFlight: () => Promise<void>
  ): Promise<void> {
    const newSession = createRecordingSession(dependencies, source, publishLiveUpdate);
    await newSession.start(storeFlight);
    session = newSession;
    interrupted = null;
  }

  return {
    initialize: () => runCommand(() => undefined),
    getState: () => state,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    refresh() {
      publishLiveUpdate();
      session?.updateNotification();
    },
    captureMoment: () => session?.captureMoment() ?? null,

    begin: (setup) =>
      runCommand(async () => {
        if (session || interrupted) {
          return;
        }
        const startedAtMs = Math.round(clock.getNowMs());
        const utcOffsetMin = clock.getUtcOffsetMin(startedAtMs);
        const flight = { ...setup, id: createId(), startedAtMs, utcOffsetMin };
        const tracker = createFlightTracker(startedAtMs);
        await startSession({ flight, tracker, moments: [], isResumed: false }, () =>
          repository.createFlight(flight)
        );
      }),

    setLayout: (layout) => runCommand(() => session?.setLayout(layout)),

    saveMoment: (moment) =>
      runCommand(() => {
        if (session?.flightId !== moment.flightId) {
          throw new Error(`Moment ${moment.id}: flight ${moment.flightId} is not being recorded.`);
        }
        return session.saveMoment(moment);
      }),

    stop: (options = {}) =>
      runCommand(async () => {
        const flightId = session?.flightId ?? null;
        await session?.complete(options);
        session = null;
        return flightId;
      }),

    discard: () =>
      runCommand(async () => {
        if (interrupted) {
          await database.flights.deleteFlight(interrupted.flight.id);
        }
        await session?.discard();
        session = null;
        interrupted = null;
      }),

    resume: (onProgress) =>
      runCommand(async () => {
        if (!interrupted) {
          return;
        }
        const { flight, moments } = interrupted;
        const tracker = await replayStoredTrack(repository, flight, { onProgress });
        await startSession({ flight, tracker, moments, isResumed: true }, () =>
          repository.setStatus(flight.id, "recording")
        );
      }),

    finish: (onProgress) =>
      runCommand(async () => {
        if (!interrupted) {
          return null;
        }
        const flightId = interrupted.flight.id;
        await finishInterruptedFlight(repository, interrupted, onProgress);
        interrupted = null;
        return flightId;
      }),
  };
}
