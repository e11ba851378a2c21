import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { PhaseStrokes } from "@/components/graphics/PhasePaths";
import { MOMENT_MARKER } from "@/constants/colors";
import { DNA_PALETTE } from "@/constants/dnaColors";
import { buildDnaGeometry, DNA_RADIUS } from "@/graphics/dnaGeometry";
import { translate } from "@/i18n/translate";
import type { FlightDna } from "@/types/graphics";

const VIEW_BOX = `${-DNA_RADIUS} ${-DNA_RADIUS} ${2 * DNA_RADIUS} ${2 * DNA_RADIUS}`;
/** Below this size the ring and core are drawn thicker, so that they stay over a pixel wide. */
const THUMBNAIL_SIZE = 96;
const CORE_OPACITIES = [0.45, 0.6, 0.8, 1];

export function FlightDnaGraphic({ dna, size }: { dna: FlightDna; size: number }): ReactNode {
  const gradientId = useId();
  const { backdrop, rayStyle, ...geometry } = buildDnaGeometry(dna);
  const lineWidth = size < THUMBNAIL_SIZE ? 4.5 : 3.2;
  const colors = DNA_PALETTE.phases;

  return (
    <View
      accessible
      aria-label={translate("graphics.dna.summary", { count: dna.momentCount })}
      role="img"
    >
      <Svg height={size} viewBox={VIEW_BOX} width={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.3} stopColor={backdrop.inner} />
            <Stop offset={1} stopColor={backdrop.outer} />
          </RadialGradient>
        </Defs>
        <Circle fill={`url(#${gradientId})`} r={DNA_RADIUS} />
        <PhaseStrokes
          colors={colors}
          paths={geometry.ringPaths}
          strokeLinecap="butt"
          strokeWidth={lineWidth + 1}
        />
        <PhaseStrokes
          colors={colors}
          paths={geometry.ringGapPaths}
          strokeDasharray={[1.5, 3]}
          strokeLinecap="butt"
          strokeWidth={lineWidth}
        />
        <PhaseStrokes
          colors={colors}
          paths={geometry.rayPaths}
          strokeDasharray={rayStyle.isBeaded ? [0.1, rayStyle.width * 1.6] : undefined}
          strokeWidth={rayStyle.width}
        />
        {geometry.corePaths.map((path, index) => (
          <Path
            d={path}
            fill="none"
            key={path}
            stroke={DNA_PALETTE.text}
            strokeLinecap="round"
            strokeOpacity={CORE_OPACITIES[index]}
            strokeWidth={lineWidth}
          />
        ))}
        {geometry.momentPath ? (
          <Path
            d={geometry.momentPath}
            fill={MOMENT_MARKER}
            stroke={backdrop.outer}
            strokeWidth={1.5}
          />
        ) : null}
      </Svg>
    </View>
  );
}
