import { replayTrack } from "@/dev/replay/replayTrack";
import {
  buildFixes,
  changeFixes,
  END_S,
  FULL_SEQUENCE,
  listPhases,
  MID_CRUISE_S,
} from "@/test/telemetry/builders";

test("reports the flight that the recorder stored", async () => {
  const fixes = changeFixes(buildFixes(), MID_CRUISE_S, 10, { accuracyM: 120 }).filter(
    (_fix, index) => index % 10 === 0
  );
  const result = await replayTrack(fixes);
  expect(result).toMatchObject({
    pointCount: 326,
    acceptedCount: 325,
    durationS: END_S,
    maxSpeedMps: 230,
    maxAltitudeM: 8500,
  });
  expect(listPhases(result.segments)).toEqual(FULL_SEQUENCE);
});
