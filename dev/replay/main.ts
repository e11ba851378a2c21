import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import process from "node:process";
import { parseTrackCsv } from "@/dev/replay/parseTrackCsv";
import { replayTrack } from "@/dev/replay/replayTrack";

function reportError(message: string): void {
  process.stderr.write(`${message}\n`);
  process.exitCode = 1;
}

async function readTrackText(file: string): Promise<string> {
  // npm runs scripts in the project root, and gives the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? "", file);
  try {
    return await readFile(path, "utf8");
  } catch (cause) {
    throw new Error(`${file}: cannot be read (${cause})`, { cause });
  }
}

/** A file that fails is reported, and the remaining files still run. */
async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    reportError("Usage: npm run --silent replay -- FILE...");
  }
  for (const file of files) {
    try {
      const result = await replayTrack(parseTrackCsv(await readTrackText(file), file));
      process.stdout.write(`${JSON.stringify({ file, ...result })}\n`);
    } catch (error) {
      reportError(error instanceof Error ? error.message : String(error));
    }
  }
}

replayFiles(process.argv.slice(2));
