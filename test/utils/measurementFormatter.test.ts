import { createMeasurementFormatter, joinMeasurement } from "@/utils/measurementFormatter";

const metric = createMeasurementFormatter({ speedUnit: "kmh", altUnit: "m" }, "en-US");
const aviation = createMeasurementFormatter({ speedUnit: "kn", altUnit: "ft" }, "en-US");

test.each([
  ["kn", "486 kn", "540 NM"],
  ["kmh", "900 km/h", "1,000 km"],
  ["mph", "559 mph", "621 mi"],
])("speed and distance follow the speed unit %s", (speedUnit, expectedSpeed, expectedDistance) => {
  const formatter = createMeasurementFormatter({ speedUnit, altUnit: "m" }, "en-US");
  expect(joinMeasurement(formatter.formatSpeed(250))).toBe(expectedSpeed);
  expect(joinMeasurement(formatter.formatDistance(1_000_000))).toBe(expectedDistance);
});

test("altitude converts to feet", () => {
  expect(joinMeasurement(aviation.formatAltitude(11_582.4))).toBe("38,000 ft");
});

test("vertical rate follows the altitude unit", () => {
  expect(joinMeasurement(aviation.formatVerticalRate(-7.62))).toBe("-1,500 ft/min");
  expect(joinMeasurement(metric.formatVerticalRate(-7.62))).toBe("-7.6 m/s");
});

test("a short distance shows one fraction digit", () => {
  expect(metric.formatDistance(1240).value).toBe("1.2");
});

test("a negative value that rounds to zero has no sign", () => {
  expect(metric.formatAltitude(-0.2).value).toBe("0");
});

test("a missing value is a dash without a unit", () => {
  expect(joinMeasurement(metric.formatSpeed(null))).toBe("–");
});

test("separators follow the device locale", () => {
  const german = createMeasurementFormatter({ speedUnit: "kmh", altUnit: "m" }, "de-DE");
  expect(german.formatNumber(12_345.6, 1)).toBe("12.345,6");
});
