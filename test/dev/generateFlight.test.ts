import { generateFlight } from "@/dev/flights/generateFlight";
import { computeDistanceM } from "@/telemetry/geodesy";
import {
  FULL_SEQUENCE,
  getPhaseStartS,
  matchWithin,
  recordFixes,
  START_MS,
} from "@/test/telemetry/builders";

const OPTIONS = { seed: 1, startMs: START_MS, durationS: 3600 };

test("the same seed gives the same flight, and another seed another", () => {
  expect(generateFlight(OPTIONS)).toEqual(generateFlight(OPTIONS));
  expect(generateFlight({ ...OPTIONS, seed: 2 }).fixes[0]).not.toEqual(
    generateFlight(OPTIONS).fixes[0]
  );
});

test("signal gaps lower the GPS coverage", () => {
  const { fixes } = generateFlight({ ...OPTIONS, gapCount: 3 });
  expect(recordFixes(fixes).summary.gpsCoverageRatio).toBeLessThan(0.99);
});

test("a duration over 19 hours is refused", () => {
  expect(() => generateFlight({ ...OPTIONS, durationS: 70_000 })).toThrow("durationS");
});

describe.each([
  [40, 1],
  [120, 1],
  [400, 5],
  [1140, 20],
])("a flight of %i minutes with a fix every %i s", (durationMin, fixIntervalS) => {
  const { fixes, events, destination } = generateFlight({
    ...OPTIONS,
    seed: durationMin,
    durationS: durationMin * 60,
    fixIntervalS,
  });

  test("ends near its destination", () => {
    expect(computeDistanceM(fixes.at(-1), destination)).toBeLessThan(40_000);
  });

  test("has its phases detected through the noise", () => {
    const { phases, segments } = recordFixes(fixes);
    expect(phases).toEqual(FULL_SEQUENCE);
    expect(getPhaseStartS(segments, "cruise")).toEqual(matchWithin(events.topOfClimbS, 30));
    expect(getPhaseStartS(segments, "descent")).toEqual(matchWithin(events.topOfDescentS, 30));
  });
});
