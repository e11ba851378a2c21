import { curveBumpX, line } from "d3-shape";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getBreathingCycle } from "@/breathing/patterns";
import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SPACE } from "@/constants/layout";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import { BREATHING_PATTERNS, type BreathingPattern } from "@/types/settings";

const WAVE = { height: 24, padding: 2 };

interface PatternPickerProps {
  selectedPattern: BreathingPattern;
  onChange: (pattern: BreathingPattern) => void;
}

export function PatternPicker({ selectedPattern, onChange }: PatternPickerProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-label={translate("breathe.pattern")} role="radiogroup" style={styles.row}>
      {BREATHING_PATTERNS.map((pattern) => {
        const isSelected = pattern === selectedPattern;
        const color = isSelected ? palette.phases.climb : palette.secondaryText;
        return (
          <PressableCard
            aria-checked={isSelected}
            key={pattern}
            onPress={() => onChange(pattern)}
            role="radio"
            style={[styles.card, isSelected && styles.selected]}
          >
            <View style={styles.nameRow}>
              <AppText variant="button">{translate(`breathe.patterns.${pattern}.name`)}</AppText>
              <Icon color={color} name={isSelected ? "checkmark-circle" : "ellipse-outline"} />
            </View>
            <PatternWave color={color} pattern={pattern} />
            <AppText tone="secondaryText" variant="caption">
              {translate(`breathe.patterns.${pattern}.summary`)}
            </AppText>
          </PressableCard>
        );
      })}
    </View>
  );
}

/** Plots how full the lungs are over one cycle. */
function PatternWave({ pattern, color }: { pattern: BreathingPattern; color: string }): ReactNode {
  const { height, padding } = WAVE;
  const [size, onLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const { durationMs, timesMs, fullnesses } = getBreathingCycle(pattern);
  const drawWave = line<number>()
    .x((timeMs) => padding + ((width - 2 * padding) * timeMs) / durationMs)
    .y((_timeMs, index) => height - padding - (height - 2 * padding) * (fullnesses[index] ?? 0))
    .curve(curveBumpX);
  return (
    <View onLayout={onLayout} style={{ height }}>
      <Svg height={height} width="100%">
        <Path
          d={drawWave(timesMs) ?? ""}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: "row", gap: SPACE.sm },
  card: { flex: 1, gap: SPACE.sm, padding: SPACE.md },
  // The padding gives up the width that the border gains, so the content does not move.
  selected: { borderColor: palette.phases.climb, borderWidth: 2, padding: SPACE.md - 1 },
  nameRow: { alignItems: "center", flexDirection: "row", justifyContent: "space-between" },
}));
