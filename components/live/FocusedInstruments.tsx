import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PhaseCard } from "@/components/live/PhaseCard";
import { AppText } from "@/components/ui/AppText";
import { describeReadout } from "@/components/ui/Readout";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import { NUMERAL_SPACING_EM } from "@/constants/typography";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { type ReadoutName, useLiveReadout } from "@/hooks/useLiveReadout";
import { MISSING_VALUE } from "@/utils/measurementFormatter";

const MIN_NUMERAL_HEIGHT = 50;
const LINE_HEIGHT_EM = 1.2;
/** The width of "38,000" with the screen's margins. */
const NUMERAL_WIDTH_EM = 4.3;

/** Takes the height that banners leave, so that the phase below stays in view. */
function FittedNumeral({ value, isDimmed }: { value: string; isDimmed: boolean }): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const columnWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const maxHeight = (columnWidth / NUMERAL_WIDTH_EM) * LINE_HEIGHT_EM;
  const lineHeight = size?.height ?? MIN_NUMERAL_HEIGHT;
  const fontSize = lineHeight / LINE_HEIGHT_EM;
  return (
    <View onLayout={handleLayout} style={[styles.numeralBox, { maxHeight }]}>
      <AppText
        isCentered
        style={[
          styles.numeral,
          {
            fontSize,
            letterSpacing: NUMERAL_SPACING_EM * fontSize,
            lineHeight,
            opacity: size ? 1 : 0,
          },
        ]}
        tone={isDimmed || value === MISSING_VALUE ? "secondaryText" : "text"}
        variant="numeralHuge"
      >
        {value}
      </AppText>
    </View>
  );
}

function HeroReadout({ name }: { name: ReadoutName }): ReactNode {
  const { label, value, unit, note, isDimmed } = useLiveReadout(name);
  return (
    <View
      accessible
      aria-label={describeReadout(label, { value, unit }, note)}
      style={styles.readout}
    >
      <AppText isCentered tone="secondaryText" variant="label">
        {label}
      </AppText>
      <FittedNumeral isDimmed={isDimmed} value={value} />
      <AppText isCentered tone="secondaryText" variant="smallStrong">
        {[unit, note].filter(Boolean).join(" · ")}
      </AppText>
    </View>
  );
}

export function FocusedInstruments(): ReactNode {
  return (
    <>
      <HeroReadout name="speed" />
      <HeroReadout name="altitude" />
      <PhaseCard />
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, justifyContent: "center" },
  // A factor below 1 leaves the rest of the free height as space between the readouts.
  numeralBox: { flexGrow: 0.7, minHeight: MIN_NUMERAL_HEIGHT },
  // Out of the flow, so that the font size cannot feed back into the measured height.
  numeral: { left: 0, position: "absolute", right: 0 },
});
