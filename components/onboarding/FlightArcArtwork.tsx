import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";
import { Aircraft } from "@/components/illustration/Aircraft";
import { Cloud } from "@/components/illustration/Cloud";
import { HUES, ON_HUE, PALETTES } from "@/constants/colors";

const { phases } = PALETTES.dark;

/** An aircraft above the globe, trailing its route in the phase colors. */
export function FlightArcArtwork(): ReactNode {
  return (
    <>
      <Circle cx={180} cy={560} fill={ON_HUE} fillOpacity={0.05} r={500} />
      <Circle cx={180} cy={560} fill={ON_HUE} fillOpacity={0.07} r={440} />
      <Circle cx={180} cy={560} fill={HUES.blue.edge} r={384} />
      <Path
        d="M-20 240C4 218 30 206 62 197C84 192 104 190 112 198S96 212 116 217S150 226 140 240ZM214 240C204 226 232 222 226 208S250 190 276 193C316 203 350 218 380 240ZM150 196C158 186 184 184 192 191S176 206 164 205S146 202 150 196Z"
        fill={HUES.teal.fill}
      />
      <Cloud opacity={0.3} scale={0.9} x={60} y={62} />
      <Cloud opacity={0.22} scale={0.7} x={312} y={44} />
      <G fill="none" strokeLinecap="round" strokeWidth={7}>
        <Path d="M48 200Q52 180 60 162" stroke={phases.takeoff} />
        <Path d="M65 152Q84 114 114 94" stroke={phases.climb} />
        <Path d="M124 88Q150 73 180 71" stroke={phases.cruise} />
        <Path
          d="M258 96Q302 134 312 200"
          stroke={ON_HUE}
          strokeDasharray="0.1 12"
          strokeOpacity={0.7}
          strokeWidth={5}
        />
      </G>
      <Circle cx={48} cy={202} fill={phases.taxi} r={8} stroke={ON_HUE} strokeWidth={3} />
      <Circle cx={312} cy={202} fill={phases.landing} r={8} stroke={ON_HUE} strokeWidth={3} />
      <Aircraft headingDeg={101} size={66} x={220} y={77} />
      <Cloud scale={1.15} x={172} y={160} />
      <Cloud opacity={0.55} scale={0.65} x={226} y={146} />
    </>
  );
}
