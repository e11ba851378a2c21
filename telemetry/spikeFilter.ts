import { NEW_REFERENCE_COUNT } from "@/telemetry/thresholds";

interface SpikeLimits {
  maxChangePerS: number;
  tolerance: number;
  /** How long outliers must agree with each other to become the new reference. */
  confirmationMs: number;
}

export interface SpikeFilter {
  /** The latest value that was not a spike. */
  value: number | null;
  timeMs: number;
  outliers: { value: number; timeMs: number; startMs: number; count: number } | null;
  limits: SpikeLimits;
}

/** "step" is a confirmed change that is too fast to be real, so no rate may be taken across it. */
export type SpikeVerdict = "missing" | "valid" | "spike" | "step";

export function createSpikeFilter(limits: SpikeLimits): SpikeFilter {
  return { value: null, timeMs: 0, outliers: null, limits };
}

function isWithinLimits(limits: SpikeLimits, change: number, intervalMs: number): boolean {
  return Math.abs(change) <= limits.tolerance + (limits.maxChangePerS * intervalMs) / 1000;
}

/** Returns true once the outliers are confirmed. */
function addOutlier(filter: SpikeFilter, value: number, timeMs: number): boolean {
  const { limits, outliers } = filter;
  const isSameRun =
    outliers !== null && isWithinLimits(limits, value - outliers.value, timeMs - outliers.timeMs);
  const startMs = isSameRun ? outliers.startMs : timeMs;
  const count = isSameRun ? outliers.count + 1 : 1;
  filter.outliers = { value, timeMs, startMs, count };
  return count >= NEW_REFERENCE_COUNT && timeMs - startMs >= limits.confirmationMs;
}

export function updateSpikeFilter(
  filter: SpikeFilter,
  value: number | null,
  timeMs: number
): SpikeVerdict {
  if (value === null) {
    return "missing";
  }
  const isValid =
    filter.value === null ||
    isWithinLimits(filter.limits, value - filter.value, timeMs - filter.timeMs);
  if (!(isValid || addOutlier(filter, value, timeMs))) {
    return "spike";
  }
  const verdict = isValid && (filter.outliers?.count ?? 0) < 2 ? "valid" : "step";
  filter.value = value;
  filter.timeMs = timeMs;
  filter.outliers = null;
  return verdict;
}
