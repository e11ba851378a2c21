import { readFileSync } from "node:fs";
import { join } from "node:path";
import { exportLibrary } from "@/backup/exportLibrary";
import { restoreLibrary } from "@/backup/restoreLibrary";
import { createSqliteDatabase } from "@/database/sqlite/createSqliteDatabase";
import { openNodeSqlDriver } from "@/dev/node/nodeSqlDriver";
import { buildCompletion, buildFlight, buildPoint, START_MS } from "@/test/database/builders";
import { getDefaultSettings } from "@/utils/settingsSchema";

export const SETTINGS = { ...getDefaultSettings(null), disclaimerAccepted: true };
export const FIXTURE_DIRECTORY = join(process.cwd(), "test/fixtures");

export function createDatabase(filePath?: string) {
  return createSqliteDatabase(() => openNodeSqlDriver(filePath));
}

export function readFixtureText() {
  return readFileSync(join(FIXTURE_DIRECTORY, "export-v1.json"), "utf8");
}

/** Returns a fresh copy of the version 1 export, for a test to modify. */
export function readFixture() {
  return JSON.parse(readFixtureText());
}

export function readFixtureLibrary() {
  const { flights, notes } = readFixture();
  return { flights, notes };
}

/** `onWrite` runs before each write and can reject it. */
export function createMemoryFile(onWrite?: (writeCount: number) => unknown) {
  const chunks: Uint8Array[] = [];
  let state = "open";
  return {
    name: "export",
    async write(bytes) {
      await onWrite?.(chunks.length);
      chunks.push(bytes);
    },
    close() {
      state = "closed";
      return Promise.resolve();
    },
    discard() {
      state = "discarded";
      return Promise.resolve();
    },
    getState: () => state,
    getText: () => Buffer.concat(chunks).toString(),
  };
}

/** `content` is bytes, text, or a value to serialize. */
export function openMemoryFile(content, maxChunkBytes = Number.POSITIVE_INFINITY) {
  const isSerialized = typeof content === "string" || Buffer.isBuffer(content);
  const bytes = new Uint8Array(Buffer.from(isSerialized ? content : JSON.stringify(content)));
  let readByteCount = 0;
  return {
    name: "export",
    sizeBytes: bytes.length,
    read(offset, maxByteCount) {
      const chunk = bytes.subarray(offset, offset + Math.min(maxByteCount, maxChunkBytes));
      readByteCount += chunk.length;
      return Promise.resolve(chunk);
    },
    close: jest.fn(() => Promise.resolve()),
    getReadByteCount: () => readByteCount,
  };
}

export async function exportText(database, settings = SETTINGS) {
  const file = createMemoryFile();
  await exportLibrary(database.backup, settings, file);
  return file.getText();
}

export async function exportData(database) {
  return JSON.parse(await exportText(database));
}

export function restoreContent(database, content, options?) {
  return restoreLibrary(database.backup, SETTINGS, openMemoryFile(content), options);
}

export function buildPoints(pointCount) {
  return Array.from({ length: pointCount }, (_item, index) => buildPoint(index));
}

export async function storeFlight(database, { points = [], moments = [], ...overrides } = {}) {
  const flight = buildFlight(overrides);
  const endedAtMs = Math.max(START_MS + 3_600_000, points.at(-1)?.timeMs ?? 0);
  await database.recording.createFlight(flight);
  await database.recording.appendPoints(flight.id, points);
  await database.recording.completeFlight(flight.id, buildCompletion({ endedAtMs, moments }));
}

export function buildNote(overrides = {}) {
  return {
    id: "note",
    title: "Sunset",
    body: "Over the Baltic",
    timing: "during",
    flightId: null,
    createdAtMs: START_MS,
    updatedAtMs: START_MS,
    ...overrides,
  };
}
