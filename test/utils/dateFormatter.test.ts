import { createDateFormatter, getWallClockYear } from "@/utils/dateFormatter";

const LOS_ANGELES_OFFSET_MIN = -480;
const DEPARTURE_MS = Date.UTC(2027, 0, 10, 6, 30);

const createFormatter = (uses24HourClock) =>
  createDateFormatter({ languageTag: "en-GB", regionCode: "GB", uses24HourClock });

test("a date is shown in the given UTC offset", () => {
  expect(createFormatter(true).formatDate(DEPARTURE_MS, LOS_ANGELES_OFFSET_MIN, "dayMonth")).toBe(
    "9 Jan"
  );
});

test("a time follows the 24-hour setting", () => {
  expect(createFormatter(true).formatTime(DEPARTURE_MS, LOS_ANGELES_OFFSET_MIN)).toBe("22:30");
});

test("a time follows the 12-hour setting", () => {
  expect(createFormatter(false).formatTime(DEPARTURE_MS, LOS_ANGELES_OFFSET_MIN)).toMatch(
    /^10:30\spm$/
  );
});

test("the year is that of the given UTC offset", () => {
  expect(getWallClockYear(Date.UTC(2027, 0, 1, 3), LOS_ANGELES_OFFSET_MIN)).toBe(2026);
});
