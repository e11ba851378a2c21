import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { ProfileCard } from "@/components/detail/ProfileCard";
import { RouteMap } from "@/components/graphics/RouteMap";
import { MOMENT_MARKER } from "@/constants/colors";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import type { FlightDetail } from "@/database/flightRepository";
import { getPositionAt } from "@/graphics/map/route";
import { getCursor, getInitialCursorMs } from "@/graphics/profileCursor";
import { usePalette } from "@/hooks/usePalette";
import type { TimeRange } from "@/types/graphics";

const MAP_ASPECT_RATIO = 4 / 3;
/** Leaves room for the profile under the map on a short screen. */
const MAX_MAP_WINDOW_RATIO = 0.37;

interface RouteExplorerProps {
  detail: FlightDetail;
  range: TimeRange;
  /** Null until the user picks an instant. */
  selectedMs: number | null;
  onSelect: (timeMs: number) => void;
}

/** The map and the profile, which share one cursor. */
export function RouteExplorer({
  detail,
  range,
  selectedMs,
  onSelect,
}: RouteExplorerProps): ReactNode {
  const { flight, segments, moments, graphics } = detail;
  const { trace, profile } = graphics;
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const mapHeight = Math.round(
    Math.min(Math.min(width, MAX_CONTENT_WIDTH) / MAP_ASPECT_RATIO, height * MAX_MAP_WINDOW_RATIO)
  );
  const hasProfile =
    profile.filter((point) => point.altitudeM !== null || point.speedMps !== null).length > 1;
  const cursorMs = selectedMs ?? getInitialCursorMs(profile, moments, range);
  const cursor = getCursor(cursorMs, profile, segments, moments);
  const color = cursor.moment ? MOMENT_MARKER : palette.phases[cursor.phase ?? "unknown"];
  const position = hasProfile || selectedMs !== null ? getPositionAt(trace, cursorMs) : null;

  return (
    <>
      <View>
        <RouteMap
          height={mapHeight}
          isComplete
          labels={flight}
          marker={position && { position, headingDeg: null, color }}
          moments={moments}
          segments={segments}
          trace={trace}
        />
      </View>
      {hasProfile ? (
        <ProfileCard
          cursor={cursor}
          cursorColor={color}
          detail={detail}
          onSelect={onSelect}
          range={range}
        />
      ) : null}
    </>
  );
}
