import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { Aircraft } from "@/components/illustration/Aircraft";
import { Cloud } from "@/components/illustration/Cloud";
import { HUES, ON_HUE, PALETTES } from "@/constants/colors";

const { dark, light } = PALETTES;

function Satellite(): ReactNode {
  return (
    <G transform="translate(72 66) rotate(-52)">
      <Path d="M-22 0H22" stroke={ON_HUE} strokeWidth={3} />
      <Rect fill={dark.accent} height={24} rx={3} width={34} x={-52} y={-12} />
      <Rect fill={dark.accent} height={24} rx={3} width={34} x={18} y={-12} />
      <Path d="M-52 0H-18M-41-12V12M-29-12V12M18 0H52M29-12V12M41-12V12" stroke={HUES.blue.fill} />
      <Rect fill={ON_HUE} height={34} rx={6} width={22} x={-11} y={-19} />
      <Path d="M-12 28A12 12 0 0 1 12 28Z" fill={dark.caution} />
      <G fill="none" stroke={ON_HUE} strokeLinecap="round" strokeWidth={3.5}>
        <Path d="M-10 40Q0 46 10 40" />
        <Path d="M-17 52Q0 62 17 52" strokeOpacity={0.65} />
        <Path d="M-24 64Q0 78 24 64" strokeOpacity={0.35} />
      </G>
    </G>
  );
}

/** A satellite signals to a phone, which shows the route and the recording notification. */
export function SatelliteArtwork(): ReactNode {
  return (
    <>
      <Circle cx={226} cy={200} fill={ON_HUE} fillOpacity={0.05} r={210} />
      <Circle cx={226} cy={200} fill={ON_HUE} fillOpacity={0.07} r={140} />
      <Cloud opacity={0.3} x={64} y={206} />
      <Cloud opacity={0.22} scale={0.7} x={322} y={48} />
      <Satellite />
      <Rect fill={HUES.teal.edge} height={240} rx={26} width={128} x={162} y={40} />
      <Rect fill={light.sea} height={240} rx={19} width={114} x={169} y={47} />
      <Path d="M169 176C196 164 198 196 224 200S262 226 254 240H169Z" fill={light.land} />
      <Rect fill={HUES.teal.edge} height={9} rx={4.5} width={34} x={209} y={53} />
      <Path
        d="M192 218Q204 180 240 162"
        fill="none"
        stroke={light.phases.cruise}
        strokeLinecap="round"
        strokeWidth={4}
      />
      <Circle cx={192} cy={218} fill={ON_HUE} r={5} stroke={light.text} strokeWidth={2.5} />
      <Circle cx={246} cy={159} fill={light.accent} fillOpacity={0.2} r={21} />
      <Circle cx={246} cy={159} fill={light.accent} r={9} stroke={ON_HUE} strokeWidth={3.5} />
      <Rect
        fill={HUES.teal.edge}
        fillOpacity={0.3}
        height={46}
        rx={13}
        width={142}
        x={186}
        y={80}
      />
      <Rect fill={ON_HUE} height={46} rx={13} width={142} x={186} y={76} />
      <Rect fill={HUES.blue.fill} height={28} rx={8} width={28} x={195} y={85} />
      <Aircraft headingDeg={45} size={19} x={209} y={99} />
      <Path d="M235 93H290" stroke={light.secondaryText} strokeLinecap="round" strokeWidth={6} />
      <Path d="M235 106H312" stroke={light.border} strokeLinecap="round" strokeWidth={6} />
    </>
  );
}
