import { getCalendars } from "expo-localization";
import { deviceClock } from "@/services/device/clock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

const JANUARY_MS = Date.UTC(2027, 0, 9, 23, 0, 42, 500);
const JULY_MS = Date.UTC(2027, 6, 9, 12);

function setTimeZone(timeZone) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
}

test.each([
  ["UTC", JANUARY_MS, 0],
  ["Europe/Oslo", JANUARY_MS, 60],
  ["Europe/Oslo", JULY_MS, 120],
  ["America/St_Johns", JANUARY_MS, -210],
  ["Asia/Kathmandu", JANUARY_MS, 345],
  ["Pacific/Kiritimati", JULY_MS, 840],
])("the offset follows the system zone %s at %d", (timeZone, timeMs, expectedOffsetMin) => {
  setTimeZone(timeZone);

  expect(deviceClock.getUtcOffsetMin(timeMs)).toBe(expectedOffsetMin);
});

test.each(["GMT+02:00", null])("the zone %s falls back to the offset of Date", (timeZone) => {
  setTimeZone(timeZone);
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(-120);

  expect(deviceClock.getUtcOffsetMin(JANUARY_MS)).toBe(120);
});
