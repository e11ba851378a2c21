import { listBannerNames } from "@/recording/bannerNames";
import { createSamplePlayer, SAMPLE_FLIGHT } from "@/recording/samplePlayer";
import type { ActiveRecording } from "@/types/recording";
import type { LiveReadings } from "@/types/telemetry";

const { snapshot } = createSamplePlayer().advance(5000);

function createRecording(readings: Partial<LiveReadings>): ActiveRecording {
  return {
    flight: SAMPLE_FLIGHT,
    layout: "focused",
    snapshot: { ...snapshot, readings: { ...snapshot.readings, ...readings } },
    moments: [],
    isForegroundOnly: false,
    isNotificationBlocked: false,
    hasWriteFailure: false,
    suggestedEndMs: null,
  };
}

test("gives no advice for a Poor fix while the readings are current", () => {
  expect(listBannerNames(createRecording({ gpsQuality: "poor" }))).toEqual([]);
});

test("reports a weak signal when only Poor fixes have ever arrived", () => {
  const recording = createRecording({ gpsQuality: "poor", acceptedFixAgeS: null });

  expect(listBannerNames(recording)).toEqual(["weak"]);
});

test("replaces reception advice with a reminder to stop after landing", () => {
  const recording = createRecording({ gpsQuality: "lost", phase: "unknown", landedAtMs: 0 });

  expect(listBannerNames(recording)).toEqual(["landed"]);
});

test("lists the banners that can cost data first", () => {
  const recording = {
    ...createRecording({ gpsQuality: "lost" }),
    isForegroundOnly: true,
    isNotificationBlocked: true,
    hasWriteFailure: true,
  };

  expect(listBannerNames(recording)).toEqual([
    "writeFailure",
    "foregroundOnly",
    "lost",
    "notificationBlocked",
  ]);
});
