import {
  GPS_LOST_MS,
  MAX_DERIVATION_SPAN_MS,
  MIN_DERIVATION_SPAN_RATIO,
} from "@/telemetry/thresholds";

/** Bounds the window's length when fixes arrive faster than this. */
const MIN_ENTRY_INTERVAL_MS = 400;

/** An entry from before a signal gap gives way as soon as a later one spans enough time. */
function isSuperseded(ageMs: number, nextAgeMs: number, windowMs: number): boolean {
  const isBeforeGap = ageMs - nextAgeMs > windowMs + GPS_LOST_MS;
  return nextAgeMs >= windowMs * (isBeforeGap ? MIN_DERIVATION_SPAN_RATIO : 1);
}

/**
 * Appends `entry` to `entries` and returns the baseline to derive a rate from: the latest entry
 * that is `windowMs` old, else the oldest. Null when that is too recent or too old.
 */
export function advanceWindow<Entry extends { timeMs: number }>(
  entries: Entry[],
  entry: Entry,
  windowMs: number
): Entry | null {
  const { timeMs } = entry;
  const newest = entries.at(-1);
  if (!newest || timeMs - newest.timeMs >= MIN_ENTRY_INTERVAL_MS) {
    entries.push(entry);
  }
  let baseline = entries[0] ?? entry;
  while (
    entries[1] &&
    isSuperseded(timeMs - baseline.timeMs, timeMs - entries[1].timeMs, windowMs)
  ) {
    entries.shift();
    baseline = entries[0] ?? entry;
  }
  const spanMs = timeMs - baseline.timeMs;
  const isUsable =
    spanMs >= windowMs * MIN_DERIVATION_SPAN_RATIO && spanMs <= MAX_DERIVATION_SPAN_MS;
  return isUsable ? baseline : null;
}
