import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createSqliteDatabase } from "@/database/sqlite/createSqliteDatabase";
import { generateFlight } from "@/dev/flights/generateFlight";
import { createRandom } from "@/dev/flights/random";
import {
  createHeadlessRecorder,
  deliverEachFix,
  UNLABELLED_SETUP,
} from "@/dev/node/headlessRecorder";
import { openNodeSqlDriver } from "@/dev/node/nodeSqlDriver";
import { observeStatements } from "@/dev/node/observeStatements";
import { START_MS } from "@/test/database/builders";
import { ALL_POINTS, relaunchRecorder } from "@/test/recording/setup";

const SEED = 4;
const KILL_COUNT = 200;
const MOMENT_INTERVAL_FIX_COUNT = 40;
const RESUMED_FIX_COUNT = 5;

const { fixes } = generateFlight({
  seed: SEED,
  startMs: START_MS,
  durationS: 3000,
  fixIntervalS: 10,
  gapCount: 2,
});

/**
 * Records the flight into `filePath`. `onKillPoint` runs before and after each SQL statement that
 * follows Begin, with what the recorder has reported as stored so far.
 */
async function recordWithKillPoints(filePath, onKillPoint) {
  const progress = { flightId: "", fixCount: 0, momentIds: [], isStopping: false };
  let visitKillPoint = () => undefined;
  const fileDriver = await openNodeSqlDriver(filePath);
  const driver = observeStatements(fileDriver, async (runStatement) => {
    await visitKillPoint();
    const result = await runStatement();
    await visitKillPoint();
    return result;
  });
  const database = createSqliteDatabase(() => Promise.resolve(driver));
  const { recorder, device } = createHeadlessRecorder(START_MS, database);

  await recorder.begin(UNLABELLED_SETUP);
  progress.flightId = recorder.getState().recording.flight.id;
  visitKillPoint = () => onKillPoint(progress);
  for (const fix of fixes) {
    await device.deliverFixes([fix]);
    progress.fixCount += 1;
    if (progress.fixCount % MOMENT_INTERVAL_FIX_COUNT === 0) {
      const moment = recorder.captureMoment();
      await recorder.saveMoment(moment);
      progress.momentIds.push(moment.id);
    }
  }
  progress.isStopping = true;
  await recorder.stop();
  await fileDriver.close();
}

/** Chooses every kill point inside Stop, and random earlier ones up to `KILL_COUNT`. */
async function chooseKillIndexes(filePath) {
  const stoppingFlags: boolean[] = [];
  await recordWithKillPoints(filePath, ({ isStopping }) => stoppingFlags.push(isStopping));
  const killIndexes = new Set([...stoppingFlags.keys()].filter((index) => stoppingFlags[index]));
  const random = createRandom(SEED);
  while (killIndexes.size < KILL_COUNT) {
    killIndexes.add(random.drawInteger(0, stoppingFlags.length - 1));
  }
  return killIndexes;
}

/** Opens a copy of the files as they are now, which is what a killed process leaves on disk. */
async function recoverCopy(filePath, copyPath, { flightId, fixCount, momentIds }, action) {
  copyFileSync(filePath, copyPath);
  copyFileSync(`${filePath}-wal`, `${copyPath}-wal`);
  const driver = await openNodeSqlDriver(copyPath);
  const database = createSqliteDatabase(() => Promise.resolve(driver));
  const laterFixes = fixes.slice(fixCount + 1, fixCount + 1 + RESUMED_FIX_COUNT);
  const { recorder, device } = await relaunchRecorder(
    database,
    (laterFixes[0] ?? fixes.at(-1)).receivedMs
  );
  const launchStatus = recorder.getState().status;

  if (action === "resume") {
    await recorder.resume();
    await deliverEachFix(device, laterFixes);
    await recorder.stop();
  } else {
    await recorder.finish();
  }

  const storedTimesMs = (await database.recording.listPoints(flightId, ALL_POINTS)).map(
    ({ fixTimeMs }) => fixTimeMs
  );
  const detail = await database.flights.getDetail(flightId);
  await driver.close();
  const expectedFixes = [...fixes.slice(0, fixCount), ...(action === "resume" ? laterFixes : [])];
  return {
    launchStatus,
    finalStatus: detail?.flight.status,
    lostFixes: expectedFixes.filter(({ fixTimeMs }) => !storedTimesMs.includes(fixTimeMs)),
    duplicateCount: storedTimesMs.length - new Set(storedTimesMs).size,
    lostMomentIds: momentIds.filter((id) => !detail?.moments.some((moment) => moment.id === id)),
  };
}

test("every committed fix and moment survives 200 kills, and Resume or Finish succeeds", async () => {
  const directory = mkdtempSync(join(tmpdir(), "wingtrace-"));
  const filePath = join(directory, "recording.db");
  const killIndexes = await chooseKillIndexes(join(directory, "count.db"));
  const random = createRandom(SEED);
  const outcomes: object[] = [];
  let killPointIndex = 0;

  await recordWithKillPoints(filePath, async (progress) => {
    if (killIndexes.has(killPointIndex)) {
      const action = random.drawItem(["resume", "finish"]);
      outcomes.push(await recoverCopy(filePath, join(directory, "copy.db"), progress, action));
    }
    killPointIndex += 1;
  });
  rmSync(directory, { recursive: true });

  const intact = { finalStatus: "completed", lostFixes: [], duplicateCount: 0, lostMomentIds: [] };
  // Only the last kill follows the commit of Stop.
  expect(outcomes).toEqual([
    ...new Array(KILL_COUNT - 1).fill({ ...intact, launchStatus: "interrupted" }),
    { ...intact, launchStatus: "idle" },
  ]);
}, 180_000);
