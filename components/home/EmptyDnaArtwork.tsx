import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { Aircraft } from "@/components/illustration/Aircraft";
import { usePalette } from "@/hooks/usePalette";

const SIZE = 104;
const RAY_COUNT = 44;
const INNER_RADIUS = 26;
const MAX_RAY_LENGTH = 23;

/** The rays rise and fall around the circle, like the altitude of a flight. */
const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angleRad = (2 * Math.PI * index) / RAY_COUNT;
  const length = MAX_RAY_LENGTH * Math.min(1, 0.15 + 1.3 * Math.sin(angleRad / 2));
  const [x, y] = [Math.sin(angleRad), -Math.cos(angleRad)];
  return `M${x * INNER_RADIUS} ${y * INNER_RADIUS}l${x * length} ${y * length}`;
}).join("");

export function EmptyDnaArtwork(): ReactNode {
  const palette = usePalette();
  return (
    <Svg height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} width={SIZE}>
      <Path d={RAYS_PATH} stroke={palette.border} strokeLinecap="round" strokeWidth={2.5} />
      <Aircraft color={palette.accent} headingDeg={45} size={26} x={0} y={0} />
    </Svg>
  );
}
