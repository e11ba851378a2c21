import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { getChoice, getMessageField, openTab, pressRow } from "./support/more";
import { getButton, getReadout } from "./support/recording";

test.describe("settings", () => {
  test("a speed unit changes distances on an open tab at once", async ({ app, page }) => {
    await app.launch();
    await openTab(page, "More");

    await getChoice(page, "Speed", "kn").click();

    await openTab(page, "Home");
    await expect(getReadout(page, "Distance")).toHaveAccessibleName(/0 NM/);
  });

  test("the dark theme overrides a light system", async ({ app, page }) => {
    await app.launch({ path: "/more" });

    await getChoice(page, "Theme", "Dark").click();

    await expect(page.getByRole("heading", { name: "More" })).toHaveCSS(
      "color",
      "rgb(243, 247, 250)"
    );
  });

  test("the default layout is preselected in Setup", async ({ app, page }) => {
    await app.launch({ path: "/more" });
    await getChoice(page, "Layout", "Full").click();

    await openTab(page, "Home");
    await getButton(page, "Start Flight").click();

    await expect(page.getByRole("radio", { name: "Full" })).toBeChecked();
  });

  test("a choice survives a relaunch", async ({ app, page }) => {
    await app.launch({ path: "/more" });
    await getChoice(page, "Altitude", "ft").click();

    await app.relaunch("/more");

    await expect(getChoice(page, "Altitude", "ft")).toBeChecked();
  });
});

test.describe("About Developer", () => {
  test("Send opens the mail composer with the message", async ({ app, device, page }) => {
    await app.launch({ path: "/about" });
    await getMessageField(page).fill("Fish & chips?\nThanks");

    await getButton(page, "Send").click();

    await expect
      .poll(async () => (await device.getActivity()).mailDraft)
      .toEqual({
        recipient: "support@example.com",
        subject: expect.stringMatching(/^Wingtrace [\d.]+ feedback$/),
        body: "Fish & chips?\nThanks",
      });
  });

  test("without a mail app it shows the address and keeps the message", async ({ app, page }) => {
    await app.launch({ path: "/about", conditions: { hasMailApp: false } });
    await getMessageField(page).fill("Hello");

    await getButton(page, "Send").click();

    await expect(page.getByRole("alert")).toContainText("support@example.com");
    await expect(getMessageField(page)).toHaveValue("Hello");
  });

  test("asks before it drops a typed message", async ({ app, page }) => {
    await app.launch({ path: "/more" });
    await pressRow(page, "About Developer");
    await getMessageField(page).fill("Hello");

    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();

    await expect(page).toHaveURL("/more");
  });
});

for (const [rowTitle, text] of [
  ["Disclaimer", "They are not certified instruments"],
  ["Privacy", "The developer and third parties receive nothing"],
]) {
  test(`More links to ${rowTitle}`, async ({ app, page }) => {
    await app.launch({ path: "/more" });

    await pressRow(page, rowTitle);

    await expect(page.getByText(text)).toBeVisible();
  });
}
