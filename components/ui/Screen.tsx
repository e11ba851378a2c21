import type { ComponentProps, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, SPACE } from "@/constants/layout";
import { createStyleHook } from "@/hooks/usePalette";

interface ScreenProps {
  children: ReactNode;
  /** True for a tab, where the tab bar already clears the bottom inset. */
  isTab?: boolean;
}

export function Screen({ children, isTab = false }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetPadding = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return <View style={[styles.screen, insetPadding]}>{children}</View>;
}

export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStyleHook((palette) => ({
  screen: { backgroundColor: palette.background, flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACE.md, paddingBottom: SPACE.lg },
  footer: { ...CONTENT_COLUMN, gap: SPACE.sm, paddingBottom: SPACE.md, paddingTop: SPACE.sm },
}));
