import { getPhasePosition } from "@/breathing/patterns";
import type { BreathingMinutes, BreathingPattern } from "@/types/settings";

export interface BreathingPlan {
  pattern: BreathingPattern;
  minutes: BreathingMinutes;
  hasHaptics: boolean;
}

/** The user ends a session as "stopped", and backgrounding the app ends it as "interrupted". */
export type EndStatus = "finished" | "stopped" | "interrupted";

export interface BreathingSession {
  plan: BreathingPlan;
  status: "running" | "paused" | EndStatus;
  /** Breathing time up to the latest tick or pause. */
  elapsedMs: number;
  /** While running, the breathing time is the monotonic time minus this origin. */
  originMs: number;
}

export interface SessionTimer {
  start: (plan: BreathingPlan) => void;
  pause: () => void;
  resume: () => void;
  end: (status: Exclude<EndStatus, "finished">) => void;
  /** Cancels the timer and drops the session. */
  reset: () => void;
}

interface SessionTimerOptions {
  getMonotonicMs: () => number;
  playLightHaptic: () => void;
  onChange: (session: BreathingSession | null) => void;
}

const TICK_MS = 1000;
const MS_PER_MINUTE = 60_000;

export function getPlanDurationMs({ minutes }: BreathingPlan): number {
  return minutes * MS_PER_MINUTE;
}

function getPhaseIndex({ plan, elapsedMs }: BreathingSession): number {
  return getPhasePosition(plan.pattern, elapsedMs).phaseIndex;
}

/** Moves a running session on to `nowMs`, and finishes it at exactly its length. */
function advanceSession(session: BreathingSession, nowMs: number): BreathingSession {
  const durationMs = getPlanDurationMs(session.plan);
  const elapsedMs = Math.min(nowMs - session.originMs, durationMs);
  return { ...session, elapsedMs, status: elapsedMs < durationMs ? "running" : "finished" };
}

/** Each tick reads the clock and aims at the next whole second, so a late one causes no drift. */
export function createSessionTimer({
  getMonotonicMs,
  playLightHaptic,
  onChange,
}: SessionTimerOptions): SessionTimer {
  let session: BreathingSession | null = null;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  function setSession(nextSession: BreathingSession | null): void {
    clearTimeout(tickTimer);
    session = nextSession;
    if (nextSession?.status === "running") {
      const delayMs = Math.ceil(TICK_MS - (nextSession.elapsedMs % TICK_MS));
      tickTimer = setTimeout(() => tickSession(nextSession), delayMs);
    }
    onChange(nextSession);
  }

  function tickSession(previous: BreathingSession): void {
    const next = advanceSession(previous, getMonotonicMs());
    const isNewPhase = next.status === "running" && getPhaseIndex(next) !== getPhaseIndex(previous);
    if (isNewPhase && next.plan.hasHaptics) {
      playLightHaptic();
    }
    setSession(next);
  }

  function haltSession(status: BreathingSession["status"]): void {
    if (session?.status === "running") {
      const next = advanceSession(session, getMonotonicMs());
      setSession(next.status === "finished" ? next : { ...next, status });
    } else if (session?.status === "paused") {
      setSession({ ...session, status });
    }
  }

  return {
    start: (plan) =>
      setSession({ plan, status: "running", elapsedMs: 0, originMs: getMonotonicMs() }),
    pause: () => haltSession("paused"),
    resume() {
      if (session?.status === "paused") {
        const originMs = getMonotonicMs() - session.elapsedMs;
        setSession({ ...session, status: "running", originMs });
      }
    },
    end: haltSession,
    reset: () => setSession(null),
  };
}
