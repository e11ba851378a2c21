import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  double,
  integer,
  nat,
  option,
  record,
  string,
} from "fast-check";
import { restoreLibrary } from "@/backup/restoreLibrary";
import { createHeadlessRecorder } from "@/dev/node/headlessRecorder";
import { exportText, openMemoryFile, SETTINGS } from "@/test/backup/support";
import { START_MS } from "@/test/database/builders";
import { LIVE_LAYOUTS } from "@/types/flight";
import { NOTE_TIMINGS } from "@/types/note";
import { SPEED_UNITS, THEME_PREFERENCES } from "@/types/settings";

const CHARACTERS = [..."aZ9 é漢😀שע\"\\/{}[],:%'<&\n\r\t\u0001\u2028\u200f"];

const text = (maxLength) => string({ unit: constantFrom(...CHARACTERS), maxLength });
const number = (min, max) => double({ min, max, noNaN: true });

/** A step from the previous fix. Some steps yield a fix that the recorder rejects. */
const step = record({
  intervalMs: constantFrom(0, 999.5, 1000, 5000, 45_000),
  northDeg: number(-0.002, 0.002),
  eastDeg: number(-0.002, 0.002),
  readings: record({
    altitudeM: option(number(-400, 13_000)),
    mslAltitudeM: option(number(-400, 13_000)),
    speedMps: option(number(-1, 350)),
    headingDeg: option(number(-1, 360)),
    accuracyM: constantFrom(3.25, 12, 49.999, 120, null),
  }),
  moment: option(record({ label: option(text(60)) }), { freq: 2 }),
});

const flight = record({
  setup: record({
    originLabel: option(text(40)),
    destinationLabel: option(text(40)),
    layout: constantFrom(...LIVE_LAYOUTS),
  }),
  latitudeDeg: number(-89, 89),
  longitudeDeg: number(-180, 180),
  hasMotion: boolean(),
  steps: array(step, { maxLength: 60, size: "max" }),
});

const note = record({
  title: text(80),
  body: text(5000),
  timing: constantFrom(...NOTE_TIMINGS),
  flightIndex: nat(3),
  createdAtMs: integer({ min: 0, max: 4e12 }),
  updatedAtMs: integer({ min: 0, max: 4e12 }),
});

const library = record({
  flights: array(flight, { maxLength: 3 }),
  notes: array(note, { maxLength: 5 }),
  preferences: record({
    speedUnit: constantFrom(...SPEED_UNITS),
    theme: constantFrom(...THEME_PREFERENCES),
  }),
  chunkBytes: integer({ min: 50, max: 5000 }),
});

async function recordSteps({ recorder, device }, { setup, steps, hasMotion, ...start }) {
  let { latitudeDeg, longitudeDeg } = start;
  let timeMs = device.services.clock.getNowMs();
  await recorder.begin(setup);
  for (const { intervalMs, northDeg, eastDeg, readings, moment } of steps) {
    timeMs += intervalMs;
    latitudeDeg += northDeg;
    longitudeDeg += eastDeg;
    const times = { fixTimeMs: timeMs, receivedMs: Math.round(timeMs) };
    await device.deliverFixes([{ ...readings, ...times, latitudeDeg, longitudeDeg }]);
    for (let offsetMs = 0; hasMotion && offsetMs < intervalMs; offsetMs += 100) {
      device.deliverMotionSample({
        sensorTimeMs: timeMs - intervalMs + offsetMs,
        magnitudeMps2: 9.81 + 100 * northDeg,
      });
    }
    if (moment) {
      await recorder.saveMoment({ ...recorder.captureMoment(), ...moment });
    }
  }
  return recorder.stop();
}

test("export, clear, restore, export gives the same file", async () => {
  const property = asyncProperty(library, async ({ flights, notes, preferences, chunkBytes }) => {
    const headless = createHeadlessRecorder(START_MS);
    const { database } = headless;
    const flightIds: string[] = [];
    for (const generatedFlight of flights) {
      flightIds.push(await recordSteps(headless, generatedFlight));
    }
    for (const [index, { flightIndex, ...fields }] of notes.entries()) {
      await database.notes.saveNote({
        ...fields,
        id: `note-${index}`,
        flightId: flightIds[flightIndex] ?? null,
      });
    }
    const firstExport = await exportText(database, { ...SETTINGS, ...preferences });

    await database.backup.eraseAll();
    const file = openMemoryFile(firstExport, chunkBytes);
    const { settings } = await restoreLibrary(database.backup, SETTINGS, file);

    expect(await exportText(database, settings ?? SETTINGS)).toBe(firstExport);
  });

  await assert(property, { seed: 20_270_111, numRuns: 40 });
});
