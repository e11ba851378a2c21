import type { Phase, Position } from "@/types/flight";

/** One report of the location provider, not yet validated. Missing values are null. */
export interface Fix extends Position {
  /** The provider's time of the fix, in epoch milliseconds. */
  fixTimeMs: number;
  /** The device clock at arrival, in epoch milliseconds. */
  receivedMs: number;
  /** In the location source's own datum. Vertical rate uses only this altitude. */
  altitudeM: number | null;
  /** Above mean sea level, where the source reports it separately. Preferred for display. */
  mslAltitudeM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

/** A fix as the engine receives it and the database stores it. */
export interface RecordedFix extends Fix {
  /** True for the first fix after Resume, when the source and its altitude datum can change. */
  isAfterResume: boolean;
}

export interface TrackPoint extends RecordedFix {
  /** Time on the flight's timeline: corrected for clock faults, and never decreasing. */
  timeMs: number;
  isAccepted: boolean;
  verticalRateMps: number | null;
}

/** An accepted point after filtering: spikes are removed and a missing speed is derived. */
export interface TrackSample extends Position {
  timeMs: number;
  /** The displayed altitude: above mean sea level where known. */
  altitudeM: number | null;
  speedMps: number | null;
  /** True when the positions of all earlier samples turned out to be wrong. */
  isRelocation?: boolean;
}

export interface MotionSample {
  /** The sensor's own clock, which is unrelated to epoch time. */
  sensorTimeMs: number;
  /** Magnitude of the acceleration, gravity included. */
  magnitudeMps2: number;
}

export type GpsQuality = "searching" | "good" | "fair" | "poor" | "lost";

/** The readouts at one instant. Values of the last accepted fix remain while the signal is lost. */
export interface LiveReadings {
  /** The instant on the flight's timeline. */
  timeMs: number;
  elapsedS: number;
  gpsQuality: GpsQuality;
  /** Accuracy of the latest fix, accepted or not. */
  accuracyM: number | null;
  /** Seconds since the last accepted fix, or null before the first. */
  acceptedFixAgeS: number | null;
  /** True when the last accepted fix is too old to describe the present. */
  isStale: boolean;
  position: Position | null;
  speedMps: number | null;
  altitudeM: number | null;
  headingDeg: number | null;
  verticalRateMps: number | null;
  distanceM: number;
  smoothness: number | null;
  /** Null before the first movement. */
  phase: Phase | null;
  phaseStartMs: number | null;
  /** The latest phase other than "unknown". */
  lastKnownPhase: Phase | null;
  /** Start of the latest landing, or null while no landing follows the latest takeoff. */
  landedAtMs: number | null;
  /** When the aircraft reached its stand after `landedAtMs`, as far as the track shows it. */
  arrivedAtMs: number | null;
}
