import { MIN_DERIVATION_SPAN_MS } from "@/telemetry/thresholds";

/** Bounds the window's length when fixes arrive faster than this. */
const MIN_ENTRY_INTERVAL_MS = 400;

/**
 * Appends `entry` to `entries` and returns the baseline to derive a rate from: the latest entry
 * that is `windowMs` old, else the oldest, or null while that is too recent.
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
  while (entries[1] && timeMs - entries[1].timeMs >= windowMs) {
    entries.shift();
  }
  const baseline = entries[0] ?? entry;
  return timeMs - baseline.timeMs >= MIN_DERIVATION_SPAN_MS ? baseline : null;
}
