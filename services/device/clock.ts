import { getCalendars } from "expo-localization";
import type { Clock } from "@/services/clock";

const MS_PER_MINUTE = 60_000;
const HOURS_PER_DAY = 24;
const DIGIT_GROUPS = /\d+/g;

// Hermes creates a format through the platform's date library, which is too slow for each list row.
const formatsByZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hourCycle: "h23",
    });
  formatsByZone.set(timeZone, format);
  return format;
}

function getZoneOffsetMin(timeZone: string, timeMs: number): number {
  const wallClockText = getWallClockFormat(timeZone).format(timeMs);
  const [month, day, year, hour, minute] = wallClockText.match(DIGIT_GROUPS) ?? [];
  const wallClockMs = Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(hour) % HOURS_PER_DAY,
    Number(minute)
  );
  if (Number.isNaN(wallClockMs)) {
    throw new RangeError(`wallClockText "${wallClockText}" does not have five numeric fields`);
  }
  return wallClockMs / MS_PER_MINUTE - Math.floor(timeMs / MS_PER_MINUTE);
}

/**
 * Hermes caches the time zone of `Date` for the life of the process, and a recording keeps the
 * process alive while the phone changes zones. The zone therefore comes from the system.
 */
function getUtcOffsetMin(timeMs: number): number {
  try {
    return getZoneOffsetMin(getCalendars()[0].timeZone ?? "", timeMs);
  } catch {
    // The system can name a zone that Intl rejects, such as "GMT+02:00".
    return -new Date(timeMs).getTimezoneOffset();
  }
}

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getUtcOffsetMin,
};
