import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { HUES, type Hue, ON_HUE } from "@/constants/colors";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/constants/layout";
import { createStyleHook, usePalette } from "@/hooks/usePalette";

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  /** Replaces the accent color of the selected segment. */
  hue?: Hue;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getValueLabel,
  onChange,
  hue,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const selectedStyle = { backgroundColor: hue ? HUES[hue].fill : palette.accent };
  const selectedTextColor = hue ? ON_HUE : palette.onAccent;
  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            aria-checked={isSelected}
            key={value}
            onPress={() => onChange(value)}
            role="radio"
            style={styles.segment}
          >
            {({ pressed }) => (
              <View style={[styles.pill, pressed && styles.pressed, isSelected && selectedStyle]}>
                <AppText
                  color={isSelected ? selectedTextColor : palette.secondaryText}
                  isCentered
                  variant="segment"
                >
                  {getValueLabel(value)}
                </AppText>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: "row",
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  pill: {
    borderRadius: RADIUS.pill,
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: SPACE.xs,
  },
  pressed: { backgroundColor: palette.border },
}));
