import { fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ProfileScrubber } from "@/components/detail/ProfileScrubber";

test.each([
  ["increment", 550],
  ["decrement", 450],
])("a screen reader's %s moves the cursor to %i ms", async (actionName, expectedMs) => {
  const onSelect = jest.fn();
  await render(
    <GestureHandlerRootView>
      <ProfileScrubber
        cursorMs={500}
        moments={[]}
        onLayout={jest.fn()}
        onSelect={onSelect}
        plotWidth={300}
        range={{ startMs: 0, endMs: 1000 }}
        valueText="Cruise"
      >
        {null}
      </ProfileScrubber>
    </GestureHandlerRootView>
  );
  await fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  expect(onSelect).toHaveBeenCalledWith(expectedMs);
});
