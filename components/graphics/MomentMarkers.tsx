import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { MOMENT_MARKER } from "@/constants/colors";
import { buildMarkerPath } from "@/graphics/markers";
import { usePalette } from "@/hooks/usePalette";
import type { Point } from "@/types/graphics";

const MARKER_RADIUS = 5;

export function MomentMarkers({ points }: { points: readonly Point[] }): ReactNode {
  const palette = usePalette();
  if (points.length === 0) {
    return null;
  }
  return (
    <Path
      d={buildMarkerPath(points, MARKER_RADIUS)}
      fill={MOMENT_MARKER}
      stroke={palette.background}
      strokeWidth={1.5}
    />
  );
}
