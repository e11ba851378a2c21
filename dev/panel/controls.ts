import type { SqlValue } from "@/database/sqlDriver";
import { parseTrackCsv } from "@/dev/replay/parseTrackCsv";
import { type LibraryOptions, seedLibrary } from "@/dev/seed/seedLibrary";
import { pressBackButton } from "@/dev/standIns/backButton";
import { clock, setClockMs } from "@/dev/standIns/clock";
import {
  type DeviceActivity,
  type DeviceConditions,
  useDeviceActivity,
  useDeviceConditions,
} from "@/dev/standIns/deviceStore";
import { getDatabaseWriteCount, queryDatabase } from "@/dev/standIns/faultySqlDriver";
import {
  advanceClock,
  injectPoorFix,
  loadTrack,
  playToEnd,
  usePlayer,
} from "@/dev/standIns/trackPlayer";
import type { AppServices } from "@/recording/appServices";
import { createSampleFixes, createSampleMotionSamples } from "@/telemetry/sampleFlight";
import type { NoteContent } from "@/types/note";
import type { FlightSetup } from "@/types/recording";
import type { Fix } from "@/types/telemetry";

export interface PlannedMoment {
  elapsedS: number;
  label: string | null;
}

/** Everything that the dev panel can do. Playwright calls the same functions. */
export interface DevControls {
  loadSampleTrack: () => void;
  loadCsvTrack: (text: string, fileName: string) => void;
  loadFixes: (fixes: Fix[]) => void;
  setRate: (rate: number) => void;
  advanceSeconds: (durationS: number) => Promise<void>;
  playToEnd: () => Promise<void>;
  injectPoorFix: () => Promise<void>;
  getNowMs: () => number;
  setNowMs: (timeMs: number) => void;
  setConditions: (changes: Partial<DeviceConditions>) => void;
  setForeground: (isForeground: boolean) => void;
  pressBackButton: () => void;
  /** Ends the JavaScript runtime without warning, as the operating system does, and starts anew. */
  killAndRelaunch: () => void;
  /** Records `fixes`, or the sample track, from Begin to Stop and returns the flight's id. */
  recordFlight: (
    setup?: Partial<FlightSetup>,
    fixes?: Fix[],
    moments?: PlannedMoment[]
  ) => Promise<string | null>;
  addNote: (content: NoteContent) => Promise<void>;
  /** Adds completed flights and notes that end at the current time. */
  seedLibrary: (options?: Partial<LibraryOptions>) => Promise<void>;
  getActivity: () => DeviceActivity;
  getDatabaseWriteCount: () => number;
  queryDatabase: (sql: string) => Promise<Record<string, SqlValue>[]>;
}

export const SMALL_LIBRARY = { flightCount: 14, noteCount: 18 };
export const LARGE_LIBRARY = { flightCount: 1000, noteCount: 5000 };

declare global {
  interface Window {
    devControls: DevControls;
  }
}

function loadSampleTrack(): void {
  const fixes = createSampleFixes(clock.getNowMs());
  loadTrack({ name: "Sample flight", fixes, getMotionSamples: createSampleMotionSamples });
}

function loadFixes(fixes: Fix[]): void {
  loadTrack({ name: "Generated track", fixes });
}

export function createDevControls({ database, recorder }: AppServices): DevControls {
  return {
    loadSampleTrack,
    loadFixes,
    loadCsvTrack: (text, name) => loadTrack({ name, fixes: parseTrackCsv(text, name) }),
    setRate: (rate) => usePlayer.setState({ rate }),
    advanceSeconds: (durationS) => advanceClock(durationS * 1000),
    playToEnd,
    injectPoorFix,
    getNowMs: clock.getNowMs,
    setNowMs: setClockMs,
    setConditions: (changes) => useDeviceConditions.setState(changes),
    setForeground: (isForeground) => useDeviceActivity.setState({ isForeground }),
    pressBackButton,
    killAndRelaunch: () => window.location.assign("/"),
    async recordFlight(setup, fixes, moments = []) {
      const startedAtMs = clock.getNowMs();
      await recorder.begin({ originLabel: null, destinationLabel: null, layout: "full", ...setup });
      if (fixes) {
        loadFixes(fixes);
      } else {
        loadSampleTrack();
      }
      for (const { elapsedS, label } of moments) {
        await advanceClock(startedAtMs + elapsedS * 1000 - clock.getNowMs());
        const moment = recorder.captureMoment();
        if (moment) {
          await recorder.saveMoment({ ...moment, label });
        }
      }
      await playToEnd();
      return recorder.stop();
    },
    addNote(content) {
      const nowMs = clock.getNowMs();
      const id = crypto.randomUUID();
      return database.notes.saveNote({ ...content, id, createdAtMs: nowMs, updatedAtMs: nowMs });
    },
    seedLibrary: (options) =>
      seedLibrary(database, { ...SMALL_LIBRARY, nowMs: clock.getNowMs(), seed: 1, ...options }),
    getActivity: useDeviceActivity.getState,
    getDatabaseWriteCount,
    queryDatabase,
  };
}
