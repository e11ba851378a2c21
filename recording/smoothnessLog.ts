import type { SmoothnessTotals } from "@/types/flight";

/** Also the most accelerometer time that a killed process loses. */
const CHECKPOINT_INTERVAL_S = 30;

/** Accelerometer samples are not stored, so ending at an earlier time needs earlier totals. */
export interface SmoothnessLog {
  isCheckpointDue: (totals: SmoothnessTotals) => boolean;
  addCheckpoint: (timeMs: number, totals: SmoothnessTotals) => void;
  getTotalsAt: (timeMs: number) => SmoothnessTotals;
}

export function createSmoothnessLog(initialTotals: SmoothnessTotals): SmoothnessLog {
  const checkpoints: { timeMs: number; totals: SmoothnessTotals }[] = [];
  return {
    isCheckpointDue({ measuredDurationS }) {
      const latestTotals = checkpoints.at(-1)?.totals ?? initialTotals;
      return measuredDurationS - latestTotals.measuredDurationS >= CHECKPOINT_INTERVAL_S;
    },
    addCheckpoint(timeMs, totals) {
      checkpoints.push({ timeMs, totals });
    },
    getTotalsAt: (timeMs) =>
      checkpoints.findLast((checkpoint) => checkpoint.timeMs <= timeMs)?.totals ?? initialTotals,
  };
}
