import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { SessionDial } from "@/components/breathe/SessionDial";
import { ServicesContext } from "@/hooks/useServices";

const SERVICES = { clock: { getMonotonicMs: () => 0 } };
const PLAN = { pattern: "f478", minutes: 1, hasHaptics: false } as const;

function createDial(elapsedMs: number) {
  return (
    <ServicesContext value={SERVICES}>
      <SessionDial session={{ plan: PLAN, status: "running", elapsedMs, originMs: 0 }} size={300} />
    </ServicesContext>
  );
}

test("each cue is announced once, not on every tick", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const { rerender } = await render(createDial(0));

  for (let elapsedS = 1; elapsedS <= 19; elapsedS += 1) {
    await rerender(createDial(elapsedS * 1000));
  }

  expect(announce.mock.calls.flat()).toEqual(["Breathe in", "Hold", "Breathe out", "Breathe in"]);
});
