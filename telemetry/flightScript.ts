import { normalizeHeadingDeg, projectPosition, wrapAngleDeg } from "@/telemetry/geodesy";
import type { Position } from "@/types/flight";

/** The lateral acceleration of a turn at about 20° of bank. */
const TURN_ACCELERATION_MPS2 = 3.5;
const MAX_TURN_RATE_DEG_PER_S = 8;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export interface AircraftState extends Position {
  altitudeM: number;
  speedMps: number;
  headingDeg: number;
}

/** Speed and altitude reach their values linearly; the heading is reached by the shorter turn. */
export interface ScriptLeg {
  durationS: number;
  speedMps: number;
  altitudeM: number;
  headingDeg: number;
}

function computeTurnDeg(state: AircraftState, targetHeadingDeg: number): number {
  const maxTurnDeg = Math.min(
    MAX_TURN_RATE_DEG_PER_S,
    (TURN_ACCELERATION_MPS2 / state.speedMps) * DEGREES_PER_RADIAN
  );
  const remainingDeg = wrapAngleDeg(targetHeadingDeg - state.headingDeg);
  return Math.max(-maxTurnDeg, Math.min(maxTurnDeg, remainingDeg));
}

/** Returns the state after each second of `leg`. */
export function simulateLeg(start: AircraftState, leg: ScriptLeg): AircraftState[] {
  const states: AircraftState[] = [];
  let state = start;
  for (let second = 1; second <= leg.durationS; second += 1) {
    const ratio = second / leg.durationS;
    const speedMps = start.speedMps + (leg.speedMps - start.speedMps) * ratio;
    const altitudeM = start.altitudeM + (leg.altitudeM - start.altitudeM) * ratio;
    const headingDeg = normalizeHeadingDeg(
      state.headingDeg + computeTurnDeg(state, leg.headingDeg)
    );
    const { latitudeDeg, longitudeDeg } = projectPosition(state, headingDeg, speedMps);
    state = { latitudeDeg, longitudeDeg, altitudeM, speedMps, headingDeg };
    states.push(state);
  }
  return states;
}

/** Returns `start` and the state after each second of `legs`. */
export function simulateScript(start: AircraftState, legs: readonly ScriptLeg[]): AircraftState[] {
  const states = [start];
  for (const leg of legs) {
    states.push(...simulateLeg(states.at(-1) ?? start, leg));
  }
  return states;
}
