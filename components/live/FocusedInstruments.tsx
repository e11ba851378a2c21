import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PhaseCard } from "@/components/live/PhaseCard";
import { AppText } from "@/components/ui/AppText";
import { describeReadout } from "@/components/ui/Readout";
import { SPACE } from "@/constants/layout";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { type ReadoutName, useLiveReadout } from "@/hooks/useLiveReadout";
import type { Size } from "@/types/graphics";
import { MISSING_VALUE } from "@/utils/measurementFormatter";

const MIN_FONT_SIZE = 44;
const LINE_HEIGHT_EM = 1.1;
/** The width of "38,000", with a margin. */
const NUMERAL_WIDTH_EM = 3.8;
/** The label and the unit of one readout, at the default font size. */
const CAPTIONS_HEIGHT = 34;
/** The share of its half of the panel that a readout fills. */
const FILL_RATIO = 0.85;

function fitFontSize({ width, height }: Size, captionsHeight: number): number {
  const numeralHeight = (height / 2) * FILL_RATIO - captionsHeight;
  const fontSize = Math.min(width / NUMERAL_WIDTH_EM, numeralHeight / LINE_HEIGHT_EM);
  return Math.round(Math.max(MIN_FONT_SIZE, fontSize));
}

function HeroReadout({ name, fontSize }: { name: ReadoutName; fontSize: number }): ReactNode {
  const { label, value, unit, isDimmed } = useLiveReadout(name);
  return (
    <View accessible aria-label={describeReadout(label, { value, unit })} style={styles.readout}>
      <AppText tone="secondaryText" variant="label">
        {label}
      </AppText>
      <AppText
        style={{ fontSize, letterSpacing: -0.03 * fontSize, lineHeight: LINE_HEIGHT_EM * fontSize }}
        tone={isDimmed || value === MISSING_VALUE ? "secondaryText" : "text"}
        variant="numeralHuge"
      >
        {value}
      </AppText>
      <AppText isCentered tone="secondaryText" variant="smallStrong">
        {unit}
      </AppText>
    </View>
  );
}

/** The numerals take the room that the banners leave, so the phase stays in view. */
export function FocusedInstruments(): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const captionsHeight = CAPTIONS_HEIGHT * useWindowDimensions().fontScale;
  const minHeight = 2 * (MIN_FONT_SIZE * LINE_HEIGHT_EM + captionsHeight + SPACE.sm);
  const fontSize = size ? fitFontSize(size, captionsHeight) : MIN_FONT_SIZE;
  return (
    <>
      <View onLayout={handleLayout} style={[styles.panel, { minHeight }]}>
        <View style={[styles.readouts, !size && styles.unmeasured]}>
          <HeroReadout fontSize={fontSize} name="speed" />
          <HeroReadout fontSize={fontSize} name="altitude" />
        </View>
      </View>
      <PhaseCard />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  // Out of the flow, so that the font size cannot feed back into the measured height.
  readouts: { inset: 0, justifyContent: "space-evenly", position: "absolute" },
  unmeasured: { opacity: 0 },
  readout: { alignItems: "center" },
});
