import { createSamplePlayer } from "@/recording/samplePlayer";

const PLAYBACK_DURATION_MS = 3 * 60_000;

test("plays 30 seconds of flight per second", () => {
  const frame = createSamplePlayer().advance(90_000);

  expect(frame.snapshot.readings.elapsedS).toBe(45 * 60);
  expect(frame).toMatchObject({ progressRatio: 0.5, completion: null });
});

test("passes through each phase once, in order", () => {
  const { snapshot } = createSamplePlayer().advance(PLAYBACK_DURATION_MS);

  expect(snapshot.segments.map(({ phase }) => phase)).toEqual([
    "taxi",
    "takeoff",
    "climb",
    "cruise",
    "descent",
    "landing",
  ]);
});

test("stops at 90 minutes however long it is played", () => {
  const frame = createSamplePlayer().advance(10 * PLAYBACK_DURATION_MS);

  expect(frame.progressRatio).toBe(1);
  expect(frame.completion?.summary.durationS).toBe(90 * 60);
});

test("gives the same flight at any frame interval", () => {
  const frameIntervalMs = 225;
  const player = createSamplePlayer();
  for (let playedMs = 0; playedMs < PLAYBACK_DURATION_MS; playedMs += frameIntervalMs) {
    player.advance(frameIntervalMs);
  }

  expect(player.advance(0)).toEqual(createSamplePlayer().advance(PLAYBACK_DURATION_MS));
});

test("varies the smoothness within cruise", () => {
  const player = createSamplePlayer();

  const calmReadings = player.advance(65_000).snapshot.readings;
  const turbulentReadings = player.advance(11_000).snapshot.readings;

  expect([calmReadings.phase, turbulentReadings.phase]).toEqual(["cruise", "cruise"]);
  expect(calmReadings.smoothness).toBeGreaterThan(90);
  expect(turbulentReadings.smoothness).toBeLessThan(80);
});
