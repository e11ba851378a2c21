import { type AircraftState, type ScriptLeg, simulateScript } from "@/telemetry/flightScript";
import { MAX_SMOOTHNESS, SMOOTHNESS_VARIANCE_FACTOR } from "@/telemetry/thresholds";
import type { FlightLabels } from "@/types/flight";
import type { Fix, MotionSample } from "@/types/telemetry";

export const SAMPLE_DURATION_S = 90 * 60;
export const SAMPLE_ROUTE: FlightLabels = { originLabel: "Barcelona", destinationLabel: "Rome" };

const GRAVITY_MPS2 = 9.81;
const MOTION_SAMPLES_PER_S = 10;
const VIBRATION_PERIOD_S = 0.7;

const STAND: AircraftState = {
  latitudeDeg: 41.2905,
  longitudeDeg: 2.078,
  altitudeM: 4,
  speedMps: 0,
  headingDeg: 65,
};

type ScriptRow = [
  durationS: number,
  speedMps: number,
  altitudeM: number,
  headingDeg: number,
  smoothness: number,
];

const SCRIPT_ROWS: ScriptRow[] = [
  // Taxi to runway 24L.
  [30, 0, 4, 65, 100],
  [30, 8, 4, 65, 92],
  [200, 9, 4, 65, 88],
  [140, 4, 4, 155, 90],
  [30, 2, 4, 245, 96],
  // Take off, then turn left over the sea and follow the Costa Brava.
  [35, 78, 4, 245, 45],
  [45, 92, 520, 245, 72],
  [70, 125, 1250, 160, 78],
  [170, 160, 3100, 80, 84],
  [420, 210, 7400, 58, 91],
  [520, 226, 11_000, 72, 94],
  // Cruise, through a patch of turbulence, to the strait between Corsica and Sardinia.
  [480, 228, 11_000, 96, 97],
  [240, 221, 11_000, 110, 68],
  [470, 226, 11_000, 107, 95],
  [400, 222, 11_000, 94, 97],
  [380, 219, 11_000, 70, 96],
  // Descend to the Italian coast and follow it to runway 16R.
  [520, 196, 6700, 60, 92],
  [380, 150, 3600, 78, 85],
  [330, 115, 1700, 104, 80],
  [200, 85, 900, 128, 82],
  [235, 70, 4, 163, 76],
  // The script stops on the runway, so that no second taxi follows the landing.
  [45, 12, 4, 163, 40],
  [30, 0, 4, 163, 90],
];

const SCRIPT: (ScriptLeg & { smoothness: number })[] = SCRIPT_ROWS.map(
  ([durationS, speedMps, altitudeM, headingDeg, smoothness]) => ({
    durationS,
    speedMps,
    altitudeM,
    headingDeg,
    smoothness,
  })
);

/** A deterministic stand-in for slowly drifting noise, from -1 to 1. */
function computeDrift(elapsedS: number, periodS: number): number {
  const angleRad = (2 * Math.PI * elapsedS) / periodS;
  return (Math.sin(angleRad) + Math.sin(angleRad * Math.E)) / 2;
}

function getScriptedSmoothness(elapsedS: number): number {
  let legEndS = 0;
  for (const leg of SCRIPT) {
    legEndS += leg.durationS;
    if (elapsedS < legEndS) {
      return leg.smoothness;
    }
  }
  return MAX_SMOOTHNESS;
}

/** Returns one fix per second, from `startMs` to `SAMPLE_DURATION_S` later inclusive. */
export function createSampleFixes(startMs: number): Fix[] {
  return simulateScript(STAND, SCRIPT).map((state, elapsedS) => ({
    fixTimeMs: startMs + elapsedS * 1000,
    receivedMs: startMs + elapsedS * 1000,
    latitudeDeg: state.latitudeDeg,
    longitudeDeg: state.longitudeDeg,
    altitudeM: state.altitudeM + 3 * computeDrift(elapsedS, 170),
    mslAltitudeM: null,
    speedMps: state.speedMps * (1 + 0.006 * computeDrift(elapsedS, 260)),
    headingDeg: state.headingDeg,
    accuracyM: Math.round(11 + 7 * computeDrift(elapsedS, 1900)),
  }));
}

/** Returns the accelerometer samples of the second that starts at `elapsedS`. */
export function createSampleMotionSamples(elapsedS: number): MotionSample[] {
  const variance = (MAX_SMOOTHNESS - getScriptedSmoothness(elapsedS)) / SMOOTHNESS_VARIANCE_FACTOR;
  // A sine wave's variance is half its squared amplitude.
  const amplitudeMps2 = Math.sqrt(2 * variance) * (1 + 0.2 * computeDrift(elapsedS, 140));
  return Array.from({ length: MOTION_SAMPLES_PER_S }, (_, index) => {
    const timeS = elapsedS + index / MOTION_SAMPLES_PER_S;
    const vibrationMps2 = amplitudeMps2 * Math.sin((2 * Math.PI * timeS) / VIBRATION_PERIOD_S);
    return { sensorTimeMs: Math.round(timeS * 1000), magnitudeMps2: GRAVITY_MPS2 + vibrationMps2 };
  });
}
