import { groupFlightsByYear } from "@/utils/historyItems";

const YEAR_TOTALS = [2027, 2026].map((year) => ({ year }));

function createFlight(id, isoTime, utcOffsetMin = 0) {
  return { id, startedAtMs: Date.parse(isoTime), utcOffsetMin };
}

function listKeys(flights) {
  return groupFlightsByYear(flights, YEAR_TOTALS).map(({ key }) => key);
}

test("a flight belongs to the year on the clock at its departure", () => {
  const flights = [
    createFlight("london", "2027-01-01T09:00Z"),
    createFlight("losAngeles", "2027-01-01T06:30Z", -480),
    createFlight("tokyo", "2026-12-31T16:00Z", 540),
  ];
  expect(listKeys(flights)).toEqual(["2027", "london", "tokyo", "2026", "losAngeles"]);
});

test("a year whose flights have not loaded has no header", () => {
  expect(listKeys([createFlight("only", "2027-03-01T09:00Z")])).toEqual(["2027", "only"]);
});
