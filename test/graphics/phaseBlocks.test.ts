import { layOutPhaseBar } from "@/graphics/phaseBlocks";
import { listKnownPhaseSpans } from "@/graphics/phaseSpans";
import { createSegments, HOUR_MS, MINUTE_MS } from "./fixtures";

const INTERMITTENT_CRUISE = Array.from({ length: 1000 }, () => [
  ["cruise", 0.5],
  ["unknown", 0.5],
]).flat();

function layOut(durations) {
  const segments = createSegments(durations);
  return layOutPhaseBar(segments, { startMs: 0, endMs: segments.at(-1).endMs });
}

test("a phase that gaps interrupt is listed once, with the gaps in its duration", () => {
  const segments = createSegments([
    ["climb", 20],
    ...INTERMITTENT_CRUISE,
    ["cruise", 1],
    ["descent", 20],
  ]);
  expect(listKnownPhaseSpans(segments, segments.at(-1).endMs)).toEqual(
    createSegments([
      ["climb", 20],
      ["cruise", 1001],
      ["descent", 20],
    ])
  );
});

test("1,000 short gaps become one hatched range within their phase", () => {
  const { blocks, intermittentRanges } = layOut([["climb", 1000], ...INTERMITTENT_CRUISE]);
  expect(blocks.map(({ phase }) => phase)).toEqual(["climb", "cruise"]);
  expect(intermittentRanges).toMatchObject([{ startRatio: expect.closeTo(0.5), endRatio: 1 }]);
});

test("a long gap is a block of its own", () => {
  const { blocks } = layOut([
    ["cruise", 40],
    ["unknown", 20],
    ["cruise", 40],
  ]);
  expect(blocks[1]).toMatchObject({
    phase: "unknown",
    startRatio: expect.closeTo(0.4),
    endRatio: expect.closeTo(0.6),
  });
});

test("a one-minute takeoff stays visible on a 19-hour bar", () => {
  const [takeoff] = layOut([
    ["takeoff", 1],
    ["cruise", 1140],
  ]).blocks;
  expect(takeoff.endRatio).toBeGreaterThan(0.015);
});

test("the time before the first movement has no phase", () => {
  const segments = createSegments([["taxi", 30]], 30 * MINUTE_MS);
  const { blocks } = layOutPhaseBar(segments, { startMs: 0, endMs: HOUR_MS });
  expect(blocks.map(({ phase, endRatio }) => [phase, endRatio])).toEqual([
    [null, 0.5],
    ["taxi", 1],
  ]);
});

test("the open segment of a recording reaches the end of the bar", () => {
  const segments = [{ phase: "taxi", startMs: 0, endMs: null }];
  expect(layOutPhaseBar(segments, { startMs: 0, endMs: HOUR_MS }).blocks).toMatchObject([
    { phase: "taxi", startRatio: 0, endRatio: 1 },
  ]);
});

test("a range of no duration has no blocks", () => {
  expect(layOutPhaseBar([], { startMs: 0, endMs: 0 }).blocks).toEqual([]);
});

test("a phase does not last through a gap that never ends", () => {
  const segments = createSegments([
    ["takeoff", 1],
    ["unknown", 59],
  ]);
  expect(listKnownPhaseSpans(segments, HOUR_MS)).toEqual(segments.slice(0, 1));
});
