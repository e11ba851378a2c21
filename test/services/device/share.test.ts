import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import { deviceShare } from "@/services/device/share";
import { storedFiles } from "@/test/services/device/mocks/expoFileSystem";
import { createDeferred, setPlatform } from "@/test/services/device/mocks/platform";

jest.mock("expo-file-system", () => require("@/test/services/device/mocks/expoFileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const VIEW = {};
const MESSAGE = "Istanbul → Oslo · 2,540 km";
const PNG_BYTES = Buffer.from([0x89, 0x50, 0x4e, 0x47]);

function getImageUri() {
  return [...storedFiles.keys()][0];
}

beforeEach(() => {
  jest.useFakeTimers();
  storedFiles.clear();
  jest.mocked(captureRef).mockResolvedValue(PNG_BYTES.toString("base64"));
  jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction", activityType: null });
});

test("writes the capture to a PNG file in the app's cache", async () => {
  await deviceShare.shareView(VIEW, MESSAGE);

  expect(getImageUri()).toMatch(/^file:\/\/\/app\/Library\/Caches\/share\/.+\.png$/);
  expect(storedFiles.get(getImageUri())).toEqual(PNG_BYTES);
});

test("iOS shares the image with the message", async () => {
  setPlatform("ios");
  await deviceShare.shareView(VIEW, MESSAGE);

  expect(Share.share).toHaveBeenLastCalledWith({ message: MESSAGE, url: getImageUri() });
});

test("iOS resolves even if the share sheet never reports an outcome", async () => {
  setPlatform("ios");
  jest.mocked(Share.share).mockReturnValue(createDeferred().promise);

  await expect(deviceShare.shareView(VIEW, MESSAGE)).resolves.toBeUndefined();
});

test("Android shares the image through expo-sharing", async () => {
  setPlatform("android");
  await deviceShare.shareView(VIEW, MESSAGE);

  expect(shareAsync).toHaveBeenLastCalledWith(getImageUri(), {
    mimeType: "image/png",
    dialogTitle: MESSAGE,
  });
});

test("a second share replaces the first image under a new name", async () => {
  await deviceShare.shareView(VIEW, MESSAGE);
  const firstUri = getImageUri();
  jest.advanceTimersByTime(1000);
  await deviceShare.shareView(VIEW, MESSAGE);

  expect(storedFiles.size).toBe(1);
  expect(getImageUri()).not.toBe(firstUri);
});

test("a failed capture rejects", async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error("Failed to snapshot view tag 12"));

  await expect(deviceShare.shareView(VIEW, MESSAGE)).rejects.toThrow("Failed to snapshot");
});
