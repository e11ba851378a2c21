import { test as base, expect, type Page } from "@playwright/test";
import type { DevControls } from "@/dev/panel/controls";
import type { DeviceConditions } from "@/dev/standIns/deviceStore";
import type { Settings } from "@/types/settings";

/** The dev panel's controls, each forwarded to the page. */
export type Device = {
  [Name in keyof DevControls]: (
    ...parameters: Parameters<DevControls[Name]>
  ) => Promise<Awaited<ReturnType<DevControls[Name]>>>;
};

interface LaunchOptions {
  path?: string;
  /** The disclaimer is accepted unless this says otherwise. */
  settings?: Partial<Settings>;
  /** All permissions are granted unless this says otherwise. */
  conditions?: Partial<DeviceConditions>;
}

interface App {
  /** Installs the app with the given state and opens it. The clock moves only through `device`. */
  launch: (options?: LaunchOptions) => Promise<void>;
  /** Kills the app and opens it again at `path`, with its stored data. */
  relaunch: (path?: string) => Promise<void>;
}

const GRANTED_PERMISSIONS = {
  foregroundLocation: "granted",
  backgroundLocation: "granted",
  notifications: "granted",
};

async function openApp(page: Page, path = "/") {
  await page.goto(path);
  await page.evaluate(() => window.devControls.setRate(0));
  await expect(page.getByRole("heading").first()).toBeVisible({ timeout: 60_000 });
}

function createApp(page: Page): App {
  return {
    async launch({ path, settings, conditions } = {}) {
      const storedValues = {
        "wingtrace.settings.v1": { disclaimerAccepted: true, ...settings },
        "wingtrace-dev.conditions": {
          state: { ...GRANTED_PERMISSIONS, ...conditions },
          version: 0,
        },
      };
      await page.addInitScript((values) => {
        if (!sessionStorage.getItem("isInstalled")) {
          sessionStorage.setItem("isInstalled", "true");
          for (const [key, value] of Object.entries(values)) {
            localStorage.setItem(key, JSON.stringify(value));
          }
        }
      }, storedValues);
      await openApp(page, path);
    },
    relaunch: (path) => openApp(page, path),
  };
}

function createDevice(page: Page) {
  const forwardCall =
    (name: string) =>
    (...parameters: unknown[]) =>
      page.evaluate((call) => window.devControls[call.name](...call.parameters), {
        name,
        parameters,
      });
  // Playwright awaits a fixture's value, so the proxy must not look like a promise.
  return new Proxy({} as Device, {
    get: (_target, name: string) => (name === "then" ? undefined : forwardCall(name)),
  });
}

export const test = base.extend<{ app: App; device: Device }>({
  // Every test fails on a console error, an uncaught error or a request that leaves localhost.
  page: async ({ page }, use) => {
    const violations: string[] = [];
    page.on("console", (message) => {
      if (message.type() === "error") {
        violations.push(`console error: ${message.text()}`);
      }
    });
    page.on("pageerror", (error) => violations.push(`uncaught error: ${error.stack}`));
    page.context().on("request", (request) => {
      const { hostname } = new URL(request.url());
      if (hostname !== "" && hostname !== "localhost") {
        violations.push(`external request: ${request.url()}`);
      }
    });
    // An operating system does not ask before it kills an app.
    page.on("dialog", (dialog) => dialog.accept());
    await use(page);
    expect(violations).toEqual([]);
  },
  app: ({ page }, use) => use(createApp(page)),
  device: ({ page }, use) => use(createDevice(page)),
});
