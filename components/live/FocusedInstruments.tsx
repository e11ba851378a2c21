import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PhaseCard } from "@/components/live/PhaseCard";
import { AppText } from "@/components/ui/AppText";
import { describeReadout } from "@/components/ui/Readout";
import { MAX_CONTENT_WIDTH, SPACE } from "@/constants/layout";
import { type ReadoutName, useLiveReadout } from "@/hooks/useLiveReadout";
import { MISSING_VALUE } from "@/utils/measurementFormatter";

/** Font size per unit of window size at which "38,000" fits across, and both readouts fit down. */
const FONT_SIZE_PER_WIDTH = 0.225;
const FONT_SIZE_PER_HEIGHT = 0.15;
/** The height taken by everything but the two numerals, on a phone. */
const RESERVED_HEIGHT = 260;
const MIN_FONT_SIZE = 44;

function useNumeralFontSize(): number {
  const { width, height } = useWindowDimensions();
  const fittingSize = Math.min(
    Math.min(width, MAX_CONTENT_WIDTH) * FONT_SIZE_PER_WIDTH,
    (height - RESERVED_HEIGHT) * FONT_SIZE_PER_HEIGHT
  );
  return Math.round(Math.max(MIN_FONT_SIZE, fittingSize));
}

function HeroReadout({ name }: { name: ReadoutName }): ReactNode {
  const { label, value, unit, isDimmed } = useLiveReadout(name);
  const fontSize = useNumeralFontSize();
  return (
    <View accessible aria-label={describeReadout(label, { value, unit })} style={styles.readout}>
      <AppText tone="secondaryText" variant="label">
        {label}
      </AppText>
      <AppText
        style={{ fontSize, letterSpacing: -0.03 * fontSize, lineHeight: 1.1 * fontSize }}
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

export function FocusedInstruments(): ReactNode {
  return (
    <>
      <View style={styles.readouts}>
        <HeroReadout name="speed" />
        <HeroReadout name="altitude" />
      </View>
      <PhaseCard />
    </>
  );
}

const styles = StyleSheet.create({
  readouts: { flexGrow: 1, gap: SPACE.sm, justifyContent: "space-evenly" },
  readout: { alignItems: "center" },
});
