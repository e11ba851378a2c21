import type { Clock } from "@/services/clock";

const OFFSET_STORAGE_KEY = "wingtrace-dev.clockOffsetMs";

// A fast replay leaves data in the future, so a relaunch must not move the clock back.
let nowMs = Date.now() + Number(localStorage.getItem(OFFSET_STORAGE_KEY));

/** Epoch time moves only through `setClockMs`, so it never runs ahead of the delivered fixes. */
export const clock: Clock = {
  getNowMs: () => nowMs,
  getMonotonicMs: () => performance.now(),
  getUtcOffsetMin: (timeMs) => -new Date(timeMs).getTimezoneOffset(),
};

export function setClockMs(timeMs: number): void {
  nowMs = Math.round(timeMs);
  localStorage.setItem(OFFSET_STORAGE_KEY, String(nowMs - Date.now()));
}
