import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS } from "@/constants/layout";
import { createStyleHook } from "@/hooks/usePalette";

interface ProgressBarProps {
  /** Spoken by screen readers. */
  label: string;
  progressRatio: number;
  /** Replaces the palette colors, for a bar on a hue. */
  colors?: { fill: string; track: string };
}

export function ProgressBar({ label, progressRatio, colors }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * progressRatio);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.track, colors && { backgroundColor: colors.track }]}
    >
      <View
        style={[styles.fill, { width: `${percent}%` }, colors && { backgroundColor: colors.fill }]}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    backgroundColor: palette.border,
    borderRadius: RADIUS.pill,
    height: 8,
    overflow: "hidden",
  },
  fill: { backgroundColor: palette.accent, borderRadius: RADIUS.pill, flex: 1 },
}));
