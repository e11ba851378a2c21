import type { ReactNode } from "react";
import { Circle, ClipPath, Defs, G, Path, Rect } from "react-native-svg";
import { Cloud } from "@/components/illustration/Cloud";
import { HUES, ON_HUE, PALETTES } from "@/constants/colors";

const { dark, light } = PALETTES;
const GLASS = { x: 102, y: 36, width: 116, height: 168, rx: 52 };
const GLASS_CLIP_ID = "cabinWindowGlass";

/** The wing through a cabin window, beside a phone whose gauge reads "approximately". */
export function CabinWindowArtwork(): ReactNode {
  return (
    <>
      <Defs>
        <ClipPath id={GLASS_CLIP_ID}>
          <Rect {...GLASS} />
        </ClipPath>
      </Defs>
      <Rect fill={ON_HUE} fillOpacity={0.08} height={200} rx={68} width={148} x={-94} y={20} />
      <Rect fill={ON_HUE} fillOpacity={0.08} height={200} rx={68} width={148} x={266} y={20} />
      <Rect fill={HUES.violet.edge} height={200} rx={68} width={148} x={86} y={25} />
      <Rect fill={light.card} height={200} rx={68} width={148} x={86} y={20} />
      <G clipPath={`url(#${GLASS_CLIP_ID})`}>
        <Rect {...GLASS} fill={dark.accent} />
        <Circle cx={138} cy={104} fill={ON_HUE} fillOpacity={0.3} r={28} />
        <Circle cx={138} cy={104} fill={dark.caution} r={17} />
        <Cloud opacity={0.7} scale={1.5} x={190} y={186} />
        <Cloud scale={2} x={136} y={210} />
        <Cloud opacity={0.85} scale={0.55} x={196} y={92} />
        <Path d="M100 152L188 124L197 104H203L199 131L100 190Z" fill={HUES.blue.edge} />
        <Path d="M100 152L188 124L195 129L100 176Z" fill={HUES.blue.fill} />
        <Rect fill={light.border} height={26} width={116} x={102} y={36} />
        <Path d="M150 55H170" stroke={dark.secondaryText} strokeLinecap="round" strokeWidth={3.5} />
      </G>
      <G transform="translate(256 172) rotate(10)">
        <Rect fill={HUES.violet.edge} height={150} rx={17} width={84} x={-42} y={-62} />
        <Rect fill={ON_HUE} height={140} rx={12} width={74} x={-37} y={-57} />
        <G fill="none" strokeLinecap="round">
          <Path d="M-20 2A25 25 0 1 1 20 2" stroke={light.border} strokeWidth={7} />
          <Path d="M-20 2A25 25 0 0 1 14-34" stroke={HUES.violet.fill} strokeWidth={7} />
          <Path d="M-9-16Q-4-21 0-17T9-18M-9-7Q-4-12 0-8T9-9" stroke={light.text} strokeWidth={3} />
          <Path d="M-20 26H20M-12 40H12" stroke={light.border} strokeWidth={6} />
        </G>
      </G>
    </>
  );
}
