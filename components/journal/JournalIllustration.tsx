import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "@/hooks/usePalette";

/** Two note cards, the upper one with a sketched flight path. */
export function JournalIllustration(): ReactNode {
  const { background, border, card, phases } = usePalette();
  return (
    <Svg height={132} viewBox="0 0 160 132" width={160}>
      <G stroke={border} strokeWidth={1.5}>
        <Rect
          fill={background}
          height={104}
          rx={14}
          transform="rotate(-10 66 68)"
          width={84}
          x={24}
          y={16}
        />
      </G>
      <G strokeLinecap="round" transform="rotate(6 90 66)">
        <Rect
          fill={card}
          height={112}
          rx={14}
          stroke={border}
          strokeWidth={1.5}
          width={92}
          x={44}
          y={10}
        />
        <Path
          d="M60 58Q76 22 118 32"
          fill="none"
          stroke={phases.descent}
          strokeDasharray="0.1 7"
          strokeWidth={3}
        />
        <Circle cx={60} cy={58} fill={card} r={4} stroke={phases.descent} strokeWidth={2.5} />
        <Circle cx={118} cy={32} fill={phases.descent} r={5} />
        <Path d="M60 78h60M60 91h60M60 104h34" stroke={border} strokeWidth={5} />
      </G>
    </Svg>
  );
}
