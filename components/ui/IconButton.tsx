import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/layout";
import { createStyleHook, usePalette } from "@/hooks/usePalette";

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon color={color ?? palette.text} name={icon} size={23} />
    </Pressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    alignItems: "center",
    borderRadius: RADIUS.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
  },
  pressed: { backgroundColor: palette.border },
}));
