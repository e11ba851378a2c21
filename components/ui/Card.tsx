import type { ReactNode } from "react";
import { Pressable, type PressableProps, View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { createStyleHook } from "@/hooks/usePalette";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface PressableCardProps extends Omit<PressableProps, "style"> {
  style?: ViewProps["style"];
}

export function PressableCard({ style, ...pressableProps }: PressableCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    padding: SPACE.lg,
  },
  pressed: { backgroundColor: palette.border },
}));
