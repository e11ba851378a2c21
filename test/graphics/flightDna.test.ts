import { buildDnaGeometry } from "@/graphics/dnaGeometry";
import { replaceDnaMoments } from "@/graphics/flightDna";
import { buildGraphics, createSamples, createSegments, HOUR_MS, MINUTE_MS } from "./fixtures";

function buildDna({ climbMinutes = 20, altitudeM = 9000, speedMps = 220, moments = [] } = {}) {
  const samples = createSamples(3600, (second) => ({
    altitudeM: Math.min(altitudeM, second * 8),
    speedMps,
  }));
  const segments = createSegments([
    ["climb", climbMinutes],
    ["cruise", 60 - climbMinutes],
  ]);
  return buildGraphics(samples, { segments, moments }).dna;
}

test("the same data gives the same geometry", () => {
  expect(buildDnaGeometry(buildDna())).toEqual(buildDnaGeometry(buildDna()));
});

test.each([
  ["phase durations", { climbMinutes: 21 }, "ringPaths"],
  ["speeds", { speedMps: 225 }, "corePaths"],
  ["altitude profile", { altitudeM: 8500 }, "rayPaths"],
  ["moments", { moments: [{ timeMs: MINUTE_MS }] }, "momentPath"],
])("a change of the %s changes the seed and its layer", (_input, changes, layerName) => {
  const [original, changed] = [buildDna(), buildDna(changes)];
  expect(changed.seed).not.toBe(original.seed);
  expect(buildDnaGeometry(changed)[layerName]).not.toEqual(buildDnaGeometry(original)[layerName]);
});

test("a second moment at the same instant changes the geometry", () => {
  const moment = { timeMs: MINUTE_MS };
  expect(buildDnaGeometry(buildDna({ moments: [moment, moment] }))).not.toEqual(
    buildDnaGeometry(buildDna({ moments: [moment] }))
  );
});

test("replacing the moments equals building the DNA with them", () => {
  const moments = [{ timeMs: 5 * MINUTE_MS }, { timeMs: 40 * MINUTE_MS }];
  const storedDna = JSON.parse(JSON.stringify(buildDna({ moments })));
  expect(replaceDnaMoments(storedDna, 0, moments.slice(1))).toEqual(
    buildDna({ moments: moments.slice(1) })
  );
});

test("deleting a moment keeps the backdrop and the rays", () => {
  const { backdrop, rayPaths } = buildDnaGeometry(buildDna({ moments: [{ timeMs: MINUTE_MS }] }));
  expect(buildDnaGeometry(buildDna())).toMatchObject({ backdrop, rayPaths });
});

test("nearly identical flights differ in backdrop and ray style", () => {
  const styles = Array.from({ length: 20 }, (_value, index) => {
    const { backdrop, rayStyle } = buildDnaGeometry(buildDna({ altitudeM: 9000 + index }));
    return JSON.stringify([backdrop, rayStyle]);
  });
  expect(new Set(styles).size).toBeGreaterThanOrEqual(13);
});

test("the speed quartiles weigh each speed by its duration", () => {
  const samples = createSamples(4000, (second) => ({ speedMps: second / 20 }));
  const roundedQuartiles = buildGraphics(samples).dna.speedQuartilesMps.map(
    (speedMps) => Math.round(speedMps / 5) * 5
  );
  expect(roundedQuartiles).toEqual([50, 100, 150, 200]);
});

test.each([0, HOUR_MS])("a flight of %i ms without fixes has rays and a ring", (endedAtMs) => {
  const geometry = buildDnaGeometry(buildGraphics([], { endedAtMs }).dna);
  expect(geometry.rayPaths).toHaveLength(1);
  expect(geometry.ringGapPaths).toHaveLength(1);
  expect(JSON.stringify(geometry)).not.toContain("NaN");
});
