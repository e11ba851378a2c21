import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { CrashBoundary } from "@/components/root/CrashBoundary";

let shouldThrow: boolean;

function Content() {
  if (shouldThrow) {
    throw new Error("render failed");
  }
  return <Text>Content</Text>;
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  shouldThrow = true;
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <CrashBoundary>
        <Content />
      </CrashBoundary>
    </SafeAreaInsetsContext>
  );
});

afterEach(() => jest.restoreAllMocks());

test("a render error shows the failure screen with its cause", () => {
  expect(screen.getByText("Technical detail: render failed")).toBeOnTheScreen();
});

test("Retry renders the content again", async () => {
  shouldThrow = false;

  await fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Content")).toBeOnTheScreen();
});
