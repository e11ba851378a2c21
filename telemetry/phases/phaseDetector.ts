import { findAirTransition } from "@/telemetry/phases/airRules";
import type { ConditionRun, Observation } from "@/telemetry/phases/condition";
import { createEvidence, updateEvidence } from "@/telemetry/phases/evidence";
import { estimateAirTimeMs } from "@/telemetry/phases/gapFlight";
import {
  findFirstTaxiStartMs,
  findTaxiInStartMs,
  followsHiddenTakeoff,
  getLandingStartMs,
  hasLanded,
  isFlying,
} from "@/telemetry/phases/groundRules";
import type { PhaseChange } from "@/telemetry/phases/phaseChange";
import { MIN_FLIGHT_DURATION_MS } from "@/telemetry/thresholds";

/** One period in the air. Its times are estimates where a signal gap hides them. */
interface AirbornePeriod {
  liftoffMs: number;
  /** False in a recording started in the air. */
  isTakeoffSeen: boolean;
  /** The length of `changes` before the takeoff, for retracting it. */
  changeCount: number;
  landing: { touchdownMs: number; startMs: number; changeCount: number } | null;
}

export interface PhaseDetector {
  addObservation: (observation: Observation) => void;
  /** Keeps its identity until it changes. */
  getChanges: () => readonly PhaseChange[];
  isAirborne: () => boolean;
  getLandedAtMs: () => number | null;
  /** Null when no flight was detected. A flight without a landing lasts until `endTimeMs`. */
  getAirTimeMs: (endTimeMs: number) => number | null;
}

export function createPhaseDetector(): PhaseDetector {
  const evidence = createEvidence();
  const periods: AirbornePeriod[] = [];
  let changes: readonly PhaseChange[] = [];
  /** The last element of `periods`. */
  let period: AirbornePeriod | undefined;

  function getLandedAtMs(): number | null {
    return period?.landing?.startMs ?? null;
  }

  function addChange(phase: PhaseChange["phase"], startMs: number, observation: Observation): void {
    const { timeMs, altitudeM } = observation;
    changes = [...changes, { phase, startMs, detectedMs: timeMs, altitudeM }];
  }

  function beginPeriod({ before, first }: ConditionRun): AirbornePeriod {
    period = {
      liftoffMs: first.timeMs - (before ? estimateAirTimeMs(before, first) : 0),
      isTakeoffSeen: evidence.hasBeenOnGround,
      changeCount: changes.length,
      landing: null,
    };
    periods.push(period);
    return period;
  }

  function recordTakeoff(fast: ConditionRun, observation: Observation): void {
    const startMs = fast.first.timeMs;
    if (period?.landing && startMs - period.landing.startMs < MIN_FLIGHT_DURATION_MS) {
      changes = changes.slice(0, period.landing.changeCount);
      period.landing = null;
    } else if (beginPeriod(fast).isTakeoffSeen) {
      addChange("takeoff", startMs, observation);
    }
  }

  function recordLanding(
    airborne: AirbornePeriod,
    slow: ConditionRun,
    observation: Observation
  ): void {
    const { before, first } = slow;
    // A recording started on final approach is short too, but shows a descent.
    const isStartedOnApproach = !airborne.isTakeoffSeen && changes.length > airborne.changeCount;
    if (first.timeMs - airborne.liftoffMs < MIN_FLIGHT_DURATION_MS && !isStartedOnApproach) {
      changes = changes.slice(0, airborne.changeCount);
      periods.pop();
      period = periods.at(-1);
      return;
    }
    const startMs = getLandingStartMs(slow);
    const isAfterGap = before !== null && startMs === first.timeMs;
    const touchdownMs = isAfterGap ? before.timeMs + estimateAirTimeMs(before, first) : startMs;
    // When a gap hides the whole flight, the estimate of liftoff is for the same interval.
    if (before && airborne.liftoffMs >= before.timeMs) {
      airborne.liftoffMs = before.timeMs;
    }
    airborne.landing = { touchdownMs, startMs, changeCount: changes.length };
    addChange("landing", startMs, observation);
  }

  function detectOnGround(observation: Observation): void {
    const { fast, slow } = evidence;
    const phase = changes.at(-1)?.phase;
    if (fast && isFlying(evidence, getLandedAtMs())) {
      recordTakeoff(fast, observation);
    } else if (slow && followsHiddenTakeoff(slow, getLandedAtMs())) {
      recordLanding(beginPeriod(slow), slow, observation);
    } else if (phase !== "taxi") {
      const startMs = phase
        ? findTaxiInStartMs(evidence, observation)
        : findFirstTaxiStartMs(evidence);
      if (startMs !== null) {
        addChange("taxi", startMs, observation);
      }
    }
  }

  function detectInAir(airborne: AirbornePeriod, observation: Observation): void {
    if (evidence.slow && hasLanded(changes.at(-1)?.phase ?? null, evidence.slow, observation)) {
      recordLanding(airborne, evidence.slow, observation);
      return;
    }
    const transition = findAirTransition(changes, evidence, observation);
    if (transition) {
      changes = [...changes, { ...transition, detectedMs: observation.timeMs }];
    }
  }

  return {
    getLandedAtMs,
    getChanges: () => changes,
    isAirborne: () => period?.landing === null,

    addObservation(observation) {
      updateEvidence(evidence, observation);
      if (period?.landing === null) {
        detectInAir(period, observation);
      } else {
        detectOnGround(observation);
      }
    },

    getAirTimeMs(endTimeMs) {
      const durationsMs = periods.map(({ liftoffMs, landing }) =>
        Math.max(0, Math.min(landing?.touchdownMs ?? endTimeMs, endTimeMs) - liftoffMs)
      );
      return period ? durationsMs.reduce((totalMs, durationMs) => totalMs + durationMs) : null;
    },
  };
}
