import { translate } from "@/i18n/translate";
import type { FlightReference } from "@/types/flight";
import type { DateFormatter } from "@/utils/dateFormatter";

/** Returns "Istanbul → Oslo", "From Istanbul", "To Oslo" or "Flight on 9 Jan". */
export function formatFlightTitle(flight: FlightReference, dateFormatter: DateFormatter): string {
  const { originLabel: origin, destinationLabel: destination } = flight;
  if (origin && destination) {
    return translate("common.flightTitle.route", { origin, destination });
  }
  if (origin) {
    return translate("common.flightTitle.fromOrigin", { origin });
  }
  if (destination) {
    return translate("common.flightTitle.toDestination", { destination });
  }
  const date = dateFormatter.formatDate(flight.startedAtMs, flight.utcOffsetMin, "dayMonth");
  return translate("common.flightTitle.onDate", { date });
}

/** Returns the label without surrounding white space, or null when nothing remains. */
export function normalizeLabel(text: string): string | null {
  return text.trim() || null;
}
