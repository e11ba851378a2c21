// docs/telemetry.md gives the reason for each value that the specification does not set.

const MINUTE_MS = 60_000;

// GPS quality
export const GOOD_ACCURACY_M = 15;
export const MAX_ACCURACY_M = 50;
export const GPS_LOST_MS = 30_000;

// Acceptance
export const MAX_IMPLIED_SPEED_MPS = 350;
export const MIN_JET_STREAM_SPEED_MPS = 300;
/** No airliner is faster over the ground. */
export const MAX_GROUND_SPEED_MPS = 450;
export const JET_STREAM_TOLERANCE_RATIO = 1.2;
/** How far a fix time may precede the recording's start or follow the fix's arrival. */
export const FIX_TIME_TOLERANCE_MS = 30_000;
/** This many outliers in a row that agree with each other become the new reference. */
export const NEW_REFERENCE_COUNT = 5;

// Clock
/** A smaller difference between the two clocks is delivery latency or a routine correction. */
export const CLOCK_TOLERANCE_MS = 5000;
export const MIN_FORWARD_CLOCK_CHANGE_MS = 10 * MINUTE_MS;

// Filtering
export const MIN_ALTITUDE_M = -500;
export const MAX_ALTITUDE_M = 20_000;
export const ALTITUDE_SPIKE_LIMITS = { maxChangePerS: 50, tolerance: 20, confirmationMs: 30_000 };
export const SPEED_SPIKE_LIMITS = { maxChangePerS: 5, tolerance: 10, confirmationMs: 8000 };

// Derived values
export const DERIVATION_WINDOW_MS = 10_000;
/** The share of its window that a derived value must span. */
export const MIN_DERIVATION_SPAN_RATIO = 0.4;
/** An average over a longer span says little about the present. */
export const MAX_DERIVATION_SPAN_MS = 15 * MINUTE_MS;
/** Movement within this multiple of the accuracy is noise. */
export const NOISE_ACCURACY_RATIO = 2;
export const MIN_LEG_M = 50;
/** How long the track may stay at a wrong position and still be recognized on its return. */
export const MAX_EXCURSION_MS = 10 * MINUTE_MS;
/** How long a counted leg, when abrupt or across a signal gap, can still prove an excursion. */
export const PROVISIONAL_LEG_MS = MINUTE_MS;
/** A leg is abrupt when `MIN_EXCURSION_M` of it remains after this gain on the previous speed. */
export const MAX_SPEED_GAIN_MPS = 50;
export const MIN_EXCURSION_M = 700;
/** A jump before this distance shows that the earlier positions were wrong. */
export const MAX_RELOCATION_DISTANCE_M = 1000;

// Records
export const RECORD_WINDOW_MS = MINUTE_MS;
export const RECORD_DERIVATION_WINDOW_MS = 5 * MINUTE_MS;
export const RECORD_INTERVAL_MS = 7000;
/** With sparse fixes the window grows until it holds this many values. */
export const MIN_SPEED_RECORD_COUNT = 5;
export const MIN_ALTITUDE_RECORD_COUNT = 3;

// Phases, as specified
export const MIN_TAXI_SPEED_MPS = 3;
export const MAX_TAXI_SPEED_MPS = 25;
export const FLYING_SPEED_MPS = 40;
export const TAKEOFF_RATE_MPS = 2;
export const CLIMB_RATE_MPS = 2.5;
export const CLIMB_DURATION_MS = 30_000;
export const LEVEL_RATE_MPS = 1.5;
export const CRUISE_DURATION_MS = MINUTE_MS;
export const MIN_CRUISE_ALTITUDE_M = 3000;
export const DESCENT_RATE_MPS = -2.5;
export const DESCENT_DURATION_MS = 30_000;

// Phases, beyond the specification
/** A sustained condition survives an interruption of this length. */
export const CONDITION_GRACE_MS = 10_000;
/** Long enough to need a second fix. */
export const CONFIRMATION_MS = 2000;
export const TAXI_DURATION_MS = 5000;
/** Above the speed of any train. */
export const AIRCRAFT_ONLY_SPEED_MPS = 105;
/** Above the elevation of any airport. */
export const MAX_AIRPORT_ALTITUDE_M = 4500;
export const MIN_LIFTOFF_SPEED_MPS = 55;
export const MIN_LIFTOFF_HEIGHT_M = 50;
export const FIRST_FLIGHT_EVIDENCE = { speedDurationMs: 15_000, heightM: 300 };
export const LATER_FLIGHT_EVIDENCE = { speedDurationMs: 3 * MINUTE_MS, heightM: 1000 };
export const MAX_TAKEOFF_DURATION_MS = 2 * MINUTE_MS;
export const MAX_CLIMB_WITHOUT_ALTITUDE_MS = 20 * MINUTE_MS;
export const LOW_CRUISE_DURATION_MS = 5 * MINUTE_MS;
export const CRUISE_EXIT_HEIGHT_M = 750;
/** The altitude change that turns a climb into a descent, or a descent into a climb. */
export const REVERSAL_HEIGHT_M = 150;
export const LANDING_WITHOUT_DESCENT_MS = 30_000;
/** Ages the last known altitude while the receiver reports none. */
export const ASSUMED_DESCENT_RATE_MPS = 10;
export const LANDING_DURATION_MS = MINUTE_MS;
/** A shorter flight, or a shorter stop between two flights, was a receiver fault. */
export const MIN_FLIGHT_DURATION_MS = 5 * MINUTE_MS;

// Saved timeline
/** Typical time from touchdown until the speed falls below `FLYING_SPEED_MPS`. */
export const ROLLOUT_MS = 20_000;
export const MIN_SEGMENT_MS = 10_000;
export const MAX_LEVEL_OFF_MS = 10 * MINUTE_MS;
export const MIN_STEP_LEVEL_MS = 4 * MINUTE_MS;
/** The lower level of a step between cruising levels is at least this share of the higher. */
export const MIN_STEP_ALTITUDE_RATIO = 0.8;

// Air time within a signal gap
export const TERMINAL_SPEED_MPS = 120;
export const EN_ROUTE_SPEED_MPS = 230;
export const TERMINAL_OVERHEAD_MS = 10 * MINUTE_MS;

// Arrival
export const MIN_STAND_STOP_MS = 2 * MINUTE_MS;
export const FINAL_STOP_MS = 10 * MINUTE_MS;
export const MAX_TAXI_RADIUS_M = 8000;
export const ROAD_SPEED_DURATION_MS = 20_000;

// Smoothness
export const MAX_SMOOTHNESS = 100;
export const SMOOTHNESS_VARIANCE_FACTOR = 100;
export const SMOOTHNESS_WINDOW_MS = 5000;
export const MIN_SMOOTHNESS_SPAN_MS = 1000;
/** A longer interval between samples means that the sensor was paused. */
export const MAX_MOTION_INTERVAL_MS = 2000;
/** Beyond the 16 g per axis that a phone's accelerometer measures. */
export const MAX_ACCELERATION_MPS2 = 300;
