import { createContext, use } from "react";
import type { DeviceLocale } from "@/types/common";
import type { FlightReference } from "@/types/flight";
import { createDateFormatter, type DateFormatter } from "@/utils/dateFormatter";
import { formatFlightTitle } from "@/utils/flightTitle";
import {
  createMeasurementFormatter,
  type MeasurementFormatter,
  type UnitSettings,
} from "@/utils/measurementFormatter";

export interface Formatter extends DateFormatter, MeasurementFormatter {
  formatFlightTitle: (flight: FlightReference) => string;
}

export function createFormatter(units: UnitSettings, locale: DeviceLocale): Formatter {
  const dateFormatter = createDateFormatter(locale);
  return {
    ...dateFormatter,
    ...createMeasurementFormatter(units, locale.languageTag),
    formatFlightTitle: (flight) => formatFlightTitle(flight, dateFormatter),
  };
}

/** One formatter serves the whole app, because Intl objects are slow to construct on Hermes. */
export const FormatterContext = createContext<Formatter | null>(null);

/** Returns the formatter for the user's units and the device's locale. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) {
    throw new Error("useFormatter was called outside FormatterContext");
  }
  return formatter;
}
