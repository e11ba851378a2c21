import { act, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { createStore } from "zustand";
import { RouteMap } from "@/components/graphics/RouteMap";
import { LiveDashboard } from "@/components/live/LiveDashboard";
import { AppText } from "@/components/ui/AppText";
import { createFormatter, FormatterContext } from "@/hooks/useFormatter";
import { LiveSnapshotContext } from "@/hooks/useLiveSnapshot";
import { createSamplePlayer, SAMPLE_FLIGHT } from "@/recording/samplePlayer";
import type { LiveLayout } from "@/types/flight";
import type { LiveReadings } from "@/types/telemetry";

jest.mock("@/components/graphics/RouteMap", () => ({ RouteMap: jest.fn(() => null) }));
jest.mock("@/components/ui/AppText", () => ({
  AppText: jest.fn(jest.requireActual("@/components/ui/AppText").AppText),
}));
jest.mock("@/components/ui/Icon", () => ({ Icon: () => null }));

const formatter = createFormatter(
  { speedUnit: "kmh", altUnit: "m" },
  { languageTag: "en-GB", regionCode: "GB", uses24HourClock: true }
);
const cruiseSnapshot = createSamplePlayer().advance(90_000).snapshot;

/** Renders the sample's cruise, clears the mocks and returns a function that changes readings. */
async function renderDashboard(layout: LiveLayout, initialReadings: Partial<LiveReadings> = {}) {
  const store = createStore(() => ({
    snapshot: { ...cruiseSnapshot, readings: { ...cruiseSnapshot.readings, ...initialReadings } },
  }));
  await render(
    <FormatterContext value={formatter}>
      <LiveSnapshotContext value={store}>
        <LiveDashboard flight={SAMPLE_FLIGHT} layout={layout} onLayoutChange={jest.fn()} />
      </LiveSnapshotContext>
    </FormatterContext>
  );
  jest.clearAllMocks();
  return (changes: Partial<LiveReadings>) =>
    act(() =>
      store.setState(({ snapshot }) => ({
        snapshot: { ...snapshot, readings: { ...snapshot.readings, ...changes } },
      }))
    );
}

function listRenderedTexts() {
  return jest.mocked(AppText).mock.calls.map(([props]) => props.children);
}

beforeEach(() => jest.useFakeTimers());

describe.each(["focused", "full"] as const)("the %s layout", (layout) => {
  test("re-renders only the readout whose value changed", async () => {
    const updateReadings = await renderDashboard(layout);

    await updateReadings({ speedMps: 250 });

    expect(listRenderedTexts()).toEqual(["Ground speed", "900", "km/h"]);
    expect(RouteMap).not.toHaveBeenCalled();
  });

  test("re-renders nothing for a change below the displayed precision", async () => {
    const updateReadings = await renderDashboard(layout, { speedMps: 250, altitudeM: 11_000 });

    await updateReadings({ speedMps: 250.05, altitudeM: 11_000.2 });

    expect(listRenderedTexts()).toEqual([]);
  });
});

test("announces a new phase once", async () => {
  const updateReadings = await renderDashboard("focused");

  await updateReadings({ phase: "descent", lastKnownPhase: "descent" });
  await updateReadings({ speedMps: 200, altitudeM: 9000 });

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ["Flight phase: Descent"],
  ]);
});

test("announces nothing for a signal gap within a phase", async () => {
  const updateReadings = await renderDashboard("focused");

  await updateReadings({ phase: "unknown" });
  await updateReadings({ phase: "cruise" });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test.each([
  { fromDeg: 350, toDeg: 10, expectedRotation: "-370deg" },
  { fromDeg: 10, toDeg: 350, expectedRotation: "10deg" },
])(
  "the compass turns through north from $fromDeg° to $toDeg°",
  async ({ fromDeg, toDeg, expectedRotation }) => {
    const updateReadings = await renderDashboard("full", { headingDeg: fromDeg });

    await updateReadings({ headingDeg: toDeg });
    await act(() => jest.advanceTimersByTime(1000));

    expect(getAnimatedStyle(screen.getByTestId("compass-dial"))).toMatchObject({
      transform: [{ rotate: expectedRotation }],
    });
  }
);
