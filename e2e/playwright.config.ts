import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./support/chromium";

const PORT = Number(process.env.E2E_PORT ?? 8471);

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  expect: { timeout: 15_000 },
  timeout: 120_000,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: "list",
  retries: 0,
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
    locale: "en-IE",
    timezoneId: "Europe/Dublin",
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --port ${PORT}`,
    cwd: "..",
    port: PORT,
  },
});
