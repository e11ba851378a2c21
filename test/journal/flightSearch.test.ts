import { createFlightSearch } from "@/journal/flightSearch";
import { createDateFormatter } from "@/utils/dateFormatter";

const FORMATTER = createDateFormatter({
  languageTag: "en-IE",
  regionCode: "IE",
  uses24HourClock: true,
});

const FLIGHTS = [
  ["january", "Zürich", "Oslo", "2027-01-09"],
  ["december", "Oslo", null, "2026-12-20"],
  ["unlabelled", null, null, "2026-10-18"],
].map(([id, originLabel, destinationLabel, date]) => ({
  id,
  originLabel,
  destinationLabel,
  startedAtMs: Date.parse(date),
  utcOffsetMin: 0,
}));

test.each([
  ["", ["january", "december", "unlabelled"]],
  ["zurich", ["january"]],
  ["oslo", ["january", "december"]],
  ["dec oslo", ["december"]],
  ["2026", ["december", "unlabelled"]],
  ["null", []],
])("searching for %j finds %j", (searchText, expectedIds) => {
  const searchFlights = createFlightSearch(FLIGHTS, FORMATTER);

  expect(searchFlights(searchText).map(({ id }) => id)).toEqual(expectedIds);
});
