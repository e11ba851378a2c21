import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import { formatDuration, formatStopwatch } from "@/utils/duration";

export type LiveSource = "recording" | "sample";

interface ElapsedStatusProps {
  source: LiveSource;
  elapsedS: number;
  /** Replaces the colors of both the dot and the text, for use on a hue. */
  color?: string;
}

export function ElapsedStatus({ source, elapsedS, color }: ElapsedStatusProps): ReactNode {
  const palette = usePalette();
  const status = translate(`live.sources.${source}`);
  // A screen reader repeats a focused label whenever it changes, so the label has no seconds.
  const spokenElapsed = formatDuration(60 * Math.floor(elapsedS / 60));
  return (
    <View accessible aria-label={`${status}, ${spokenElapsed}`} style={styles.row}>
      {source === "recording" ? (
        <View style={[styles.dot, { backgroundColor: color ?? palette.danger }]} />
      ) : null}
      <AppText
        color={color}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
        tone="secondaryText"
        variant="caption"
      >
        {translate("live.elapsed", { status, elapsed: formatStopwatch(elapsedS) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: 5 },
  dot: { borderRadius: RADIUS.pill, height: 8, width: 8 },
  text: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
