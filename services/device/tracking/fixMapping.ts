import type { LocationObject } from "expo-location";
import type { Position } from "expo-location/next";
import { Platform } from "react-native";
import type { Fix } from "@/types/telemetry";

function nullIfNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Replaces the providers' markers for a missing value with null, and stamps the arrival time. */
function normalizeFix(report: Omit<Fix, "receivedMs">): Fix {
  return {
    ...report,
    // iOS reports fractional milliseconds.
    fixTimeMs: Math.round(report.fixTimeMs),
    receivedMs: Date.now(),
    speedMps: nullIfNegative(report.speedMps),
    headingDeg: nullIfNegative(report.headingDeg),
    accuracyM: report.accuracyM !== null && report.accuracyM > 0 ? report.accuracyM : null,
  };
}

/** iOS marks a missing altitude by its accuracy; classic Android reports zero for both. */
function hasAltitude({ altitude, altitudeAccuracy }: LocationObject["coords"]): boolean {
  const hasVerticalAccuracy = (altitudeAccuracy ?? 0) > 0;
  return hasVerticalAccuracy || (Platform.OS === "android" && altitude !== 0);
}

/** Maps a report of the classic API: the iOS task, or the foreground watcher of either platform. */
export function mapClassicLocation({ coords, timestamp }: LocationObject): Fix {
  // Classic Android reports a missing heading as exactly 0, which would show as due north.
  const isHeadingMissing = Platform.OS === "android" && coords.heading === 0;
  return normalizeFix({
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    fixTimeMs: timestamp,
    altitudeM: hasAltitude(coords) ? coords.altitude : null,
    mslAltitudeM: null,
    speedMps: coords.speed,
    headingDeg: isHeadingMissing ? null : coords.heading,
    accuracyM: coords.accuracy,
  });
}

/** Maps a report of `expo-location/next`. */
export function mapNextPosition(position: Position): Fix {
  return normalizeFix({
    latitudeDeg: position.coordinates.latitude,
    longitudeDeg: position.coordinates.longitude,
    fixTimeMs: position.timestamp,
    altitudeM: position.altitude,
    mslAltitudeM: position.mslAltitude,
    speedMps: position.speed,
    headingDeg: position.heading,
    accuracyM: position.horizontalAccuracy,
  });
}
