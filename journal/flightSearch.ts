import type { FlightReference } from "@/types/flight";
import type { DateFormatter } from "@/utils/dateFormatter";
import { foldSearchText } from "@/utils/textFolding";

const WHITE_SPACE_PATTERN = /\s+/;

/**
 * Returns a search for the flights whose labels and date contain every word of the search text.
 * Dates are slow to format on Hermes, so they are formatted once, on the first search.
 */
export function createFlightSearch(
  flights: FlightReference[],
  { formatDate }: DateFormatter
): (searchText: string) => FlightReference[] {
  let foldedTexts: string[] | undefined;

  function getFoldedText(flight: FlightReference): string {
    const date = formatDate(flight.startedAtMs, flight.utcOffsetMin, "dayMonthYear");
    return foldSearchText([flight.originLabel, flight.destinationLabel, date].join(" "));
  }

  return (searchText) => {
    const words = foldSearchText(searchText).split(WHITE_SPACE_PATTERN).filter(Boolean);
    if (words.length === 0) {
      return flights;
    }
    foldedTexts ??= flights.map(getFoldedText);
    return flights.filter((_flight, index) =>
      words.every((word) => foldedTexts?.[index]?.includes(word))
    );
  };
}
