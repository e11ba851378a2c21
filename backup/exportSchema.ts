import { z } from "zod";
import {
  MAX_MOMENT_LABEL_LENGTH,
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  MAX_ROUTE_LABEL_LENGTH,
} from "@/constants/limits";
import { POINT_SCALES } from "@/database/pointCodec";
import { FLIGHT_STATUSES, LIVE_LAYOUTS, PHASES } from "@/types/flight";
import { NOTE_TIMINGS } from "@/types/note";

export const SCHEMA_VERSION = 1;

const MAX_UTC_OFFSET_MIN = 24 * 60;
/** A quotient of floating-point sums can pass its exact bound by a rounding error. */
const ROUNDING_TOLERANCE = 1e-6;
/** Points are stored as scaled integers, which must be safe integers. */
const MAX_READING = Number.MAX_SAFE_INTEGER / POINT_SCALES.altitude;
const MAX_ACCURACY = Math.floor(Number.MAX_SAFE_INTEGER / POINT_SCALES.accuracy);

/** Reads an absent member as null. */
function allowMissing<Schema extends z.ZodType>(
  schema: Schema
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** An id becomes a path segment of a route. */
const id = z.string().regex(/^[\w-]{1,64}$/);
const time = z.iso.datetime({ offset: true });
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const amount = z.number().min(0);
const reading = allowMissing(z.number().min(-MAX_READING).max(MAX_READING));
/** The parser passes on each element of such an array by itself, and leaves the array empty. */
const streamedArray = z.array(z.never());

export const pointSchema = z.object({
  t: time,
  lat: latitude,
  lon: longitude,
  accuracyM: amount.max(MAX_ACCURACY),
  altM: reading,
  mslAltM: reading,
  speedMps: reading,
  headingDeg: reading,
  verticalRateMps: reading,
  afterResume: z.boolean().default(false),
  /** Never written, because only accepted points are. */
  accepted: z.literal(true).optional(),
});

const phaseSchema = z.object({ phase: z.enum(PHASES), startT: time, endT: allowMissing(time) });

const momentSchema = z.object({
  id,
  t: time,
  lat: allowMissing(latitude),
  lon: allowMissing(longitude),
  label: allowMissing(z.string().max(MAX_MOMENT_LABEL_LENGTH)),
});

export const flightSchema = z.object({
  id,
  originLabel: allowMissing(z.string().max(MAX_ROUTE_LABEL_LENGTH)),
  destinationLabel: allowMissing(z.string().max(MAX_ROUTE_LABEL_LENGTH)),
  status: z.enum(FLIGHT_STATUSES),
  startedAt: time,
  endedAt: allowMissing(time),
  utcOffsetMin: z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  durationS: amount,
  airTimeS: allowMissing(amount),
  distanceM: amount,
  maxSpeedMps: allowMissing(amount),
  maxAltitudeM: reading,
  avgSmoothness: allowMissing(amount.max(100 + ROUNDING_TOLERANCE)),
  gpsCoverageRatio: amount.max(1 + ROUNDING_TOLERANCE),
  smoothnessTotals: z.object({ measuredDurationS: amount, weightedScoreSum: amount }),
  layout: z.enum(LIVE_LAYOUTS),
  dnaSeed: z.string(),
  isSample: z.literal(false).optional(),
  phases: z.array(phaseSchema),
  moments: z.array(momentSchema),
  points: streamedArray,
});

export const noteSchema = z.object({
  id,
  title: z.string().max(MAX_NOTE_TITLE_LENGTH),
  body: z.string().max(MAX_NOTE_BODY_LENGTH),
  timing: z.enum(NOTE_TIMINGS),
  flightId: allowMissing(id),
  createdAt: time,
  updatedAt: time,
});

export const rootSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** Read field by field, like stored settings. */
  settings: z.unknown().optional(),
  flights: streamedArray,
  notes: streamedArray,
});

export type ExportedPoint = z.infer<typeof pointSchema>;
export type ExportedFlight = Omit<z.infer<typeof flightSchema>, "points">;
export type ExportedNote = z.infer<typeof noteSchema>;
