import { addMinutes } from "date-fns/addMinutes";
import type { DeviceLocale } from "@/types/common";

const DATE_STYLES = {
  dayMonth: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
  weekdayDayMonthYear: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate: (timeMs: number, utcOffsetMin: number, style: DateStyle) => string;
  formatTime: (timeMs: number, utcOffsetMin: number) => string;
}

/** Returns a date whose UTC fields show the wall clock at `utcOffsetMin`. */
function toWallClock(timeMs: number, utcOffsetMin: number): Date {
  return addMinutes(timeMs, utcOffsetMin);
}

export function getWallClockYear(timeMs: number, utcOffsetMin: number): number {
  return toWallClock(timeMs, utcOffsetMin).getUTCFullYear();
}

export function createDateFormatter({ languageTag, uses24HourClock }: DeviceLocale): DateFormatter {
  // Hermes accepts no fixed-offset time zone, so the instant is shifted and formatted as UTC.
  const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(languageTag, { ...options, calendar: "gregory", timeZone: "UTC" });

  const timeFormat = createFormat({
    hour: uses24HourClock ? "2-digit" : "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock ? "h23" : "h12",
  });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  return {
    formatDate(timeMs, utcOffsetMin, style) {
      dateFormats[style] ??= createFormat(DATE_STYLES[style]);
      return dateFormats[style].format(toWallClock(timeMs, utcOffsetMin));
    },
    formatTime: (timeMs, utcOffsetMin) => timeFormat.format(toWallClock(timeMs, utcOffsetMin)),
  };
}
