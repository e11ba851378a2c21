import { getBreathingCycle, getPhasePosition } from "@/breathing/patterns";

test.each([
  ["box", 0, "inhale", 4000],
  ["box", 3999, "inhale", 1],
  ["box", 4000, "hold", 4000],
  ["box", 8000, "exhale", 4000],
  ["box", 12_000, "hold", 4000],
  ["box", 16_000, "inhale", 4000],
  ["f478", 4000, "hold", 7000],
  ["f478", 11_000, "exhale", 8000],
  ["f478", 19_000, "inhale", 4000],
] as const)("%s at %i ms cues %s with %i ms remaining", (pattern, elapsedMs, cue, remainingMs) => {
  expect(getPhasePosition(pattern, elapsedMs)).toMatchObject({ cue, remainingMs });
});

test("phases and completed cycles are counted across cycles", () => {
  expect(getPhasePosition("f478", 42_000)).toMatchObject({ phaseIndex: 7, completedCycleCount: 2 });
});

test("a box cycle fills the lungs, holds, empties them and holds", () => {
  expect(getBreathingCycle("box")).toEqual({
    durationMs: 16_000,
    timesMs: [0, 4000, 8000, 12_000, 16_000],
    fullnesses: [0, 1, 1, 0, 0],
  });
});
