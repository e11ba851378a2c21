import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { getButton } from "./recording";

export const FIXTURE_EXPORT = readFileSync("test/fixtures/export-v1.json", "utf8");

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

/** A row's accessible name is its title followed by its subtitle. */
export async function pressRow(page: Page, title: string) {
  await page.getByRole("button", { name: title }).click();
}

export function getChoice(page: Page, groupName: string, name: string) {
  return page
    .getByRole("radiogroup", { name: groupName })
    .getByRole("radio", { name, exact: true });
}

/** Presses the row that saves a file, and returns that file. */
export async function saveFile(page: Page, rowTitle: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressRow(page, rowTitle)]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), "utf8") };
}

export async function restoreFile(page: Page, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressRow(page, "Restore from an export"),
  ]);
  await chooser.setFiles({
    name: "export.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });
}

export function getConfirmationField(page: Page) {
  return page.getByRole("textbox", { name: "Type “DELETE” to confirm" });
}

export async function clearAllData(page: Page) {
  await pressRow(page, "Clear all data");
  await getConfirmationField(page).fill("DELETE");
  await getButton(page, "Clear everything").click();
}

export function getMessageField(page: Page) {
  return page.getByRole("textbox", { name: "Message (optional)" });
}
