import { useFormatter } from "@/hooks/useFormatter";
import { useRecordingFlightId } from "@/hooks/useRecordingFlightId";
import { translate } from "@/i18n/translate";
import type { FlightReference } from "@/types/flight";

interface FlightOptionText {
  title: string;
  subtitle: string;
}

/** Returns the function that describes a flight, or no flight, as a note's link. */
export function useFlightOptionText(): (flight: FlightReference | null) => FlightOptionText {
  const formatter = useFormatter();
  const recordingFlightId = useRecordingFlightId();
  return (flight) => {
    if (!flight) {
      return {
        title: translate("journal.flightPicker.none"),
        subtitle: translate("journal.flightPicker.noneHint"),
      };
    }
    const { id, startedAtMs, utcOffsetMin } = flight;
    const day =
      id === recordingFlightId
        ? translate("journal.flightPicker.recording")
        : formatter.formatDate(startedAtMs, utcOffsetMin, "weekdayDayMonthYear");
    return {
      title: formatter.formatFlightTitle(flight),
      subtitle: `${day} · ${formatter.formatTime(startedAtMs, utcOffsetMin)}`,
    };
  };
}
