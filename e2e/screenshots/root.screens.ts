import { test } from "../support/fixtures";
import { captureScreen } from "./capture";

test("not found", async ({ app, page }) => {
  await app.launch({ path: "/no-such-route" });
  await captureScreen(page, "root-not-found");
});

test("storage failure", async ({ app, page }) => {
  await app.launch({ conditions: { failsDatabaseOpen: true } });
  await captureScreen(page, "root-storage-failure");
});
