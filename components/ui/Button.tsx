import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View, type ViewProps } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { HUES, type Hue, ON_HUE } from "@/constants/colors";
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACE,
} from "@/constants/layout";
import { createStyleHook, usePalette } from "@/hooks/usePalette";

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** "filled" is a screen's main action, "tonal" a secondary one, and "plain" is text only. */
  variant?: "filled" | "tonal" | "plain";
  /** The fill of a "filled" button. */
  hue?: Hue;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: ViewProps["style"];
}

const BUTTON_HEIGHT = 52;
const EDGE_HEIGHT = 4;

export function Button({
  label,
  onPress,
  icon,
  variant = "filled",
  hue = "blue",
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isFilled = variant === "filled";
  const { fill, edge } = HUES[isDestructive ? "red" : hue];
  const contentColor = {
    filled: ON_HUE,
    tonal: isDestructive ? palette.danger : palette.text,
    plain: isDestructive ? palette.danger : palette.accent,
  }[variant];

  return (
    <Pressable
      aria-busy={isBusy}
      aria-label={label}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      role="button"
      style={[isDisabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <>
          {isFilled ? <View style={[styles.edge, { backgroundColor: edge }]} /> : null}
          <View
            style={[
              styles.face,
              styles[variant],
              isFilled && { backgroundColor: fill },
              pressed && (isFilled ? styles.sunken : styles.dimmed),
            ]}
          >
            {isBusy ? <ActivityIndicator aria-hidden color={contentColor} /> : null}
            {icon && !isBusy ? <Icon color={contentColor} name={icon} size={18} /> : null}
            <AppText color={contentColor} isCentered style={styles.label} variant="button">
              {label}
            </AppText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  face: {
    alignItems: "center",
    borderRadius: RADIUS.card,
    flexDirection: "row",
    flexGrow: 1,
    gap: SPACE.sm,
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  edge: {
    borderRadius: RADIUS.card,
    bottom: 0,
    left: 0,
    position: "absolute",
    right: 0,
    top: EDGE_HEIGHT,
  },
  filled: { marginBottom: EDGE_HEIGHT, minHeight: BUTTON_HEIGHT - EDGE_HEIGHT },
  tonal: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    minHeight: BUTTON_HEIGHT,
  },
  plain: { minHeight: MIN_TOUCH_SIZE },
  sunken: { transform: [{ translateY: EDGE_HEIGHT - 1 }] },
  dimmed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
