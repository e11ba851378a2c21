import { AIRPORTS, type Airport } from "@/dev/flights/airports";
import type { Random } from "@/dev/flights/random";
import { type AircraftState, type ScriptLeg, simulateLeg } from "@/telemetry/flightScript";
import { computeBearingDeg, computeDistanceM, projectPosition } from "@/telemetry/geodesy";

const TYPICAL_CRUISE_SPEED_MPS = 235;
const MIN_CRUISE_SPEED_MPS = 150;
const MAX_CRUISE_SPEED_MPS = 300;
/** What taxiing, climbing and descending add to the time of a route flown at cruise speed. */
const ROUTE_OVERHEAD_S = 1700;
const ROUTE_CANDIDATE_COUNT = 12;
const EN_ROUTE_LEG_S = 300;
const STEP_CLIMB_INTERVAL_LEGS = 36;
const STEP_CLIMB_M = 600;
const MAX_CRUISE_ALTITUDE_M = 12_500;
const TERMINAL_HEIGHT_M = 900;
const FINAL_APPROACH_S = 220;
const FINAL_APPROACH_M = 18_000;
const CLIMB_RATE_MPS = 8.5;
const DESCENT_RATE_MPS = 7;

export interface Route {
  origin: Airport;
  destination: Airport;
}

/** Seconds from the start of the recording. */
export interface FlightEvents {
  liftoffS: number;
  topOfClimbS: number;
  topOfDescentS: number;
  touchdownS: number;
}

/** Draws one of the airport pairs whose distance best fits `durationS`. */
export function drawRoute(durationS: number, random: Random): Route {
  const targetDistanceM = (durationS - ROUTE_OVERHEAD_S) * TYPICAL_CRUISE_SPEED_MPS;
  const routes = AIRPORTS.flatMap((origin) =>
    AIRPORTS.filter((destination) => destination !== origin).map((destination) => ({
      route: { origin, destination },
      errorM: Math.abs(computeDistanceM(origin, destination) - targetDistanceM),
    }))
  ).sort((first, second) => first.errorM - second.errorM);
  return random.drawItem(routes.slice(0, ROUTE_CANDIDATE_COUNT)).route;
}

/** Returns the true state at each second from 0 to `durationS`, from stand to stand. */
export function simulateFlight(
  { origin, destination }: Route,
  durationS: number,
  random: Random
): { states: AircraftState[]; events: FlightEvents } {
  const { latitudeDeg, longitudeDeg, elevationM } = origin;
  const departureHeadingDeg = random.drawUniform(0, 360);
  const arrivalHeadingDeg =
    computeBearingDeg(destination, origin) + 180 + random.drawUniform(-80, 80);
  const approachFix = projectPosition(destination, arrivalHeadingDeg + 180, FINAL_APPROACH_M);
  const taxiS = Math.round(Math.min(durationS * 0.05, 500) * random.drawUniform(0.7, 1.3));
  let state: AircraftState = {
    latitudeDeg,
    longitudeDeg,
    altitudeM: elevationM,
    speedMps: 0,
    headingDeg: departureHeadingDeg + 180,
  };
  const states = [state];

  /** Values that `leg` omits stay as they are. Returns the elapsed seconds at its end. */
  function addLeg(legDurationS: number, leg: Partial<ScriptLeg>): number {
    states.push(...simulateLeg(state, { ...state, ...leg, durationS: legDurationS }));
    state = states.at(-1) ?? state;
    return states.length - 1;
  }

  /** Flies toward the approach fix in legs of varying heading, ending at the given values. */
  function addEnRouteLegs(totalS: number, speedMps: number, altitudeM: number): number {
    for (let remainingS = totalS; remainingS > 0; remainingS -= EN_ROUTE_LEG_S) {
      const legS = Math.min(EN_ROUTE_LEG_S, remainingS);
      addLeg(legS, {
        speedMps: state.speedMps + ((speedMps - state.speedMps) * legS) / remainingS,
        altitudeM: state.altitudeM + ((altitudeM - state.altitudeM) * legS) / remainingS,
        headingDeg: computeBearingDeg(state, approachFix) + random.drawNormal(7),
      });
    }
    return states.length - 1;
  }

  addLeg(60, {});
  addLeg(20, { speedMps: 9 });
  addLeg(taxiS, { speedMps: random.drawUniform(6, 11) });
  addLeg(40, { speedMps: 4, headingDeg: departureHeadingDeg });
  const liftoffS = addLeg(36, { speedMps: random.drawUniform(72, 86) });
  const departureEndS = addLeg(80, { speedMps: 115, altitudeM: elevationM + TERMINAL_HEIGHT_M });

  const touchdownS = durationS - taxiS - 100;
  const enRouteS = touchdownS - FINAL_APPROACH_S - departureEndS;
  const cruiseAltitudeM = Math.min(random.drawInteger(32, 38) * 305, 2000 + enRouteS * 2.8);
  const climbS = Math.round((cruiseAltitudeM - state.altitudeM) / CLIMB_RATE_MPS);
  const approachAltitudeM = destination.elevationM + TERMINAL_HEIGHT_M;
  const descentS = Math.round((cruiseAltitudeM - approachAltitudeM) / DESCENT_RATE_MPS);
  const topOfDescentS = touchdownS - FINAL_APPROACH_S - descentS;
  const topOfClimbS = addEnRouteLegs(climbS, 150 + cruiseAltitudeM / 140, cruiseAltitudeM);

  for (let legCount = 1; states.length <= topOfDescentS; legCount += 1) {
    const remainingS = topOfDescentS - states.length + 1;
    // The descent is flown at about 70% of the cruise speed.
    const requiredSpeedMps = computeDistanceM(state, approachFix) / (remainingS + 0.7 * descentS);
    const speedMps = Math.max(MIN_CRUISE_SPEED_MPS, requiredSpeedMps + random.drawNormal(5));
    const isStepClimb =
      legCount % STEP_CLIMB_INTERVAL_LEGS === 0 &&
      remainingS > 3600 &&
      state.altitudeM + STEP_CLIMB_M <= MAX_CRUISE_ALTITUDE_M;
    addEnRouteLegs(
      Math.min(EN_ROUTE_LEG_S, remainingS),
      remainingS < EN_ROUTE_LEG_S ? state.speedMps : Math.min(MAX_CRUISE_SPEED_MPS, speedMps),
      state.altitudeM + (isStepClimb ? STEP_CLIMB_M : 0)
    );
  }

  addEnRouteLegs(descentS, 95, approachAltitudeM);
  addLeg(FINAL_APPROACH_S, {
    speedMps: 70,
    altitudeM: destination.elevationM,
    headingDeg: computeBearingDeg(state, destination),
  });
  addLeg(40, { speedMps: 9 });
  addLeg(taxiS, { speedMps: 7, headingDeg: state.headingDeg + 150 });
  addLeg(20, { speedMps: 0 });
  addLeg(40, {});
  return { states, events: { liftoffS, topOfClimbS, topOfDescentS, touchdownS } };
}
