import { formatDuration, formatStopwatch } from "@/utils/duration";

test.each([
  [45, "45 s"],
  [59.6, "1 min"],
  [3590, "1 h"],
  [8820, "2 h 27 min"],
])("formatDuration(%d) is %s", (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [-1, "0:00"],
  [127.9, "2:07"],
  [9972, "2:46:12"],
])("formatStopwatch(%d) is %s", (durationS, expected) => {
  expect(formatStopwatch(durationS)).toBe(expected);
});
