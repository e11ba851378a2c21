import { createDateFormatter } from "@/utils/dateFormatter";
import { formatFlightTitle } from "@/utils/flightTitle";

const dateFormatter = createDateFormatter({
  languageTag: "en-GB",
  regionCode: "GB",
  uses24HourClock: true,
});

function formatTitle(originLabel, destinationLabel) {
  const flight = { id: "a", startedAtMs: Date.UTC(2027, 0, 9), utcOffsetMin: 0 };
  return formatFlightTitle({ ...flight, originLabel, destinationLabel }, dateFormatter);
}

test.each([
  ["Istanbul", "Oslo", "Istanbul → Oslo"],
  ["Istanbul", null, "From Istanbul"],
  [null, "Oslo", "To Oslo"],
  [null, null, "Flight on 9 Jan"],
])("labels %s and %s give the title %s", (origin, destination, expected) => {
  expect(formatTitle(origin, destination)).toBe(expected);
});

test("placeholder syntax in a label stays text", () => {
  expect(formatTitle("%{destination}", "$&")).toBe("%{destination} → $&");
});
