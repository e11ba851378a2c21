/** @jest-environment node */
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

const PROJECT_ROOT = dirname(require.resolve("@/package.json"));
const PREBUILD_INPUTS = ["app.json", "assets", "modules", "package.json", "plugins"];
const PREBUILD_TIMEOUT_MS = 180_000;

const outputDirectory = mkdtempSync(join(tmpdir(), "wingtrace-prebuild-"));

function runExpoScript(scriptName, args, workingDirectory) {
  return execFileSync(
    process.execPath,
    [join(PROJECT_ROOT, "node_modules/expo/bin", scriptName), ...args],
    {
      cwd: workingDirectory,
      encoding: "utf8",
      env: { ...process.env, CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
      stdio: "pipe",
    }
  );
}

function runAutolinking(command, platform) {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(runExpoScript("autolinking", args, PROJECT_ROOT));
}

function readOutput(path) {
  return readFileSync(join(outputDirectory, path), "utf8");
}

async function readManifest(sourceSet) {
  const path = join(outputDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

/** Applies the `uses-permission` elements of each manifest in turn, as the manifest merger does. */
async function mergePermissions(...sourceSets) {
  const permissions = new Set();
  for (const sourceSet of sourceSets) {
    for (const { $: attributes } of (await readManifest(sourceSet))["uses-permission"]) {
      const name = attributes["android:name"].replace("android.permission.", "");
      if (attributes["tools:node"] === "remove") {
        permissions.delete(name);
      } else {
        permissions.add(name);
      }
    }
  }
  return [...permissions].sort();
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, name), join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    join(PROJECT_ROOT, "node_modules"),
    join(outputDirectory, "node_modules"),
    "junction"
  );
  runExpoScript("cli", ["prebuild", "--no-install"], outputDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe("Android", () => {
  test("a release build has only the permissions in use, and no INTERNET", async () => {
    expect(await mergePermissions("main", "release")).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "POST_NOTIFICATIONS",
      "VIBRATE",
    ]);
  });

  test("a development build can reach Metro", async () => {
    expect(await mergePermissions("main")).toContain("INTERNET");
  });

  test("the permission that expo-sensors declares is removed", async () => {
    expect((await readManifest("main"))["uses-permission"]).toContainEqual({
      $: { "android:name": "android.permission.ACTIVITY_RECOGNITION", "tools:node": "remove" },
    });
  });

  test("cloud backup is off", async () => {
    const [application] = (await readManifest("main")).application;
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("the service notification has its own icon", async () => {
    const [application] = (await readManifest("main")).application;
    expect(application["meta-data"].map(({ $ }) => $["android:name"])).toContain(
      "expo.modules.location.foreground_service_icon"
    );
  });

  test("the minimum is API 26, where the foreground service starts", () => {
    expect(readOutput("android/gradle.properties")).toMatch(/^android\.minSdkVersion=26$/m);
  });

  test("notifee is not linked", () => {
    const { dependencies } = runAutolinking("react-native-config", "android");
    expect(Object.keys(dependencies)).not.toContain("@notifee/react-native");
  });
});

describe("iOS", () => {
  const readInfoPlist = () => plist.parse(readOutput("ios/Wingtrace/Info.plist"));

  test("location is the only background mode", () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(["location"]);
  });

  test("only the permissions in use have a usage string, each in the app's own words", () => {
    // expo-dev-client removes its local network key from release builds.
    const usageEntries = Object.entries(readInfoPlist()).filter(
      ([key]) => key.includes("UsageDescription") && !key.includes("LocalNetwork")
    );
    expect(Object.fromEntries(usageEntries)).toEqual({
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/^Wingtrace /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Wingtrace /),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Wingtrace /),
    });
  });

  test("no data protection entitlement blocks writes while the phone is locked", () => {
    expect(readOutput("ios/Wingtrace/Wingtrace.entitlements")).not.toContain("data-protection");
  });

  test("the backup exclusion runs at launch", () => {
    const { modules } = runAutolinking("resolve", "apple");
    expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain(
      "BackupExclusionSubscriber"
    );
  });

  test("notifee is linked", () => {
    const { dependencies } = runAutolinking("react-native-config", "ios");
    expect(Object.keys(dependencies)).toContain("@notifee/react-native");
  });
});
